/** Members that the app and its libraries use and react-native-web lacks. */
import { BackHandler, Platform, TextInput } from 'react-native';

import { installAirplaneMode } from './airplane-mode';

// gifted-charts asks for a gradient package unless it sees a recent React Native version.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 89, patch: 0 } },
});
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});
Object.assign(BackHandler, { addEventListener: () => ({ remove() {} }) });
installAirplaneMode();
