declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    getBrightness(): Promise<number>;
    setBrightness(level: number): Promise<void>;
    /** Android only. */
    setAppBrightness(level: number): Promise<void>;
  };
  export default ScreenBrightness;
}
