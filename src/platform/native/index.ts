import Speech from '@mhpdev/react-native-speech';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';

import type { PlatformAdapters } from '../adapters.interface';
import { createBrightnessAdapter } from './brightness.adapter';
import { filePicker } from './file-picker.adapter';
import { layoutDirection } from './layout-direction.adapter';
import { createLocationAdapter } from './location.adapter';
import { GoogleMapView } from './map/map-view.component';
import { GoogleMarker, GooglePolyline } from './map/overlays.component';
import { createNetworkAdapter } from './network.adapter';
import { createNotificationsAdapter } from './notifications.adapter';
import { createPermissionsAdapter } from './permissions.adapter';
import { secureStorage } from './secure-storage.adapter';

const SPEECH_LOCALES = { en: 'en-GB', ar: 'ar-SA' };
const HAPTIC_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

const storage = createAsyncStorage('wardiya');
const permissions = createPermissionsAdapter(storage);
const deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale;

export const nativeAdapters: PlatformAdapters = {
  map: { View: GoogleMapView, Marker: GoogleMarker, Polyline: GooglePolyline },
  location: createLocationAdapter(),
  secureStorage,
  storage,
  permissions,
  // No push vendor is connected: a token goes nowhere and no message arrives.
  push: {
    register: async () => {},
    onMessage: () => () => {},
    permission: () => permissions.check('notifications'),
  },
  notifications: createNotificationsAdapter(),
  network: createNetworkAdapter(),
  filePicker,
  brightness: createBrightnessAdapter(),
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  speech: {
    async speak(text, language) {
      // Ducking lowers other audio, and on iOS it also overrides the silent switch.
      await Speech.speak(text, {
        language: SPEECH_LOCALES[language],
        ducking: true,
      });
    },
    stop: () => Speech.stop(),
  },
  haptics: { trigger: type => trigger(HAPTIC_TYPES[type]) },
  device: {
    appVersion: getVersion(),
    language: deviceLocale.startsWith('ar') ? 'ar' : 'en',
  },
  layoutDirection,
};
