import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app';
import { createAppServices } from './src/app-services';
import { releaseConfig } from './src/config/release.config';
import { nativeAdapters } from './src/platform/native';

// Created outside React, so tracking and sync continue after Android destroys the activity.
const services = createAppServices(nativeAdapters, releaseConfig);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
