// Entry of debug builds on a phone: the native adapters, fake push and the dev server.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/app';
import { createAppServices } from '../src/app-services';
import { nativeAdapters } from '../src/platform/native';
import { createFakePush } from './fakes/push.fake';

const push = createFakePush(nativeAdapters.push.permission);
// Android reaches this address after `adb reverse tcp:8000 tcp:8000`.
const services = createAppServices(
  { ...nativeAdapters, push },
  { serverUrl: 'http://localhost:8000' },
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
