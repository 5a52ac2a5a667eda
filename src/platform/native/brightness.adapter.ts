import { Platform } from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';

import type { PlatformAdapters } from '../adapters.interface';

const FULL_BRIGHTNESS = 1;
/** WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE */
const ANDROID_SYSTEM_BRIGHTNESS = -1;

export function createBrightnessAdapter(): PlatformAdapters['brightness'] {
  if (Platform.OS === 'android') {
    // The window's own brightness needs no WRITE_SETTINGS permission.
    return {
      raise: () => ScreenBrightness.setAppBrightness(FULL_BRIGHTNESS),
      restore: () =>
        ScreenBrightness.setAppBrightness(ANDROID_SYSTEM_BRIGHTNESS),
    };
  }

  // A promise, so that a restore() during raise() still applies last.
  let originalLevel: Promise<number> | null = null;
  return {
    async raise() {
      originalLevel ??= ScreenBrightness.getBrightness();
      await originalLevel;
      await ScreenBrightness.setBrightness(FULL_BRIGHTNESS);
    },
    async restore() {
      const level = originalLevel;
      originalLevel = null;
      if (level) {
        await ScreenBrightness.setBrightness(await level);
      }
    },
  };
}
