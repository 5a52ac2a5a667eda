import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapAdapter,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from '../../src/platform';

function MapView({
  ref,
  accessibilityLabel,
  children,
  onReady,
  onTilesLoaded,
}: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ moveCamera() {}, fitCoordinates() {} }));
  useEffect(() => {
    onReady?.();
    onTilesLoaded?.();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A map reports these once.
  }, []);
  return <View aria-label={accessibilityLabel}>{children}</View>;
}

function Marker({
  accessibilityLabel,
  children,
  onPress,
}: MapMarkerProps): ReactElement {
  return (
    <Pressable aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

function Polyline(props: MapPolylineProps): ReactElement {
  return <View testID="map-polyline" {...props} />;
}

export const testMap: MapAdapter = { View: MapView, Marker, Polyline };
