import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import type { PlatformAdapters } from '../adapters.interface';

export const layoutDirection: PlatformAdapters['layoutDirection'] = {
  apply(direction) {
    const isRtl = direction === 'rtl';
    // Without allowRTL(false), a phone set to Arabic stays right-to-left in English.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) {
      RNRestart.restart();
    }
  },
};
