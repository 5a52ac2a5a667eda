<!-- The mark of assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1.2" android:scaleY="1.2">
        <path
            android:pathData="M24.4,41.1L34,67L48,42L62,67L75,32"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M14.5,31a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path android:fillColor="#FFFFFF" android:pathData="M66,31a9,9 0,1 0,18 0a9,9 0,1 0,-18 0" />
    </group>
</vector>
