import { act, render } from '@testing-library/react-native';

import { App } from '../../src/app';
import { APP_MODULES } from '../../src/modules';
import type { AppModule, AppNavigation } from '../../src/shared';
import { useAppNavigation } from '../../src/shared';
import {
  launchApp,
  stopLaunchedApps,
  type LaunchedApp,
  type LaunchOptions,
} from './launch-app';

let navigation: AppNavigation;

function NavigationProbe(): null {
  navigation = useAppNavigation();
  return null;
}

const probeModule: AppModule = {
  name: 'probe' as AppModule['name'],
  translations: { en: {}, ar: {} },
  overlays: { driver: NavigationProbe, dispatcher: NavigationProbe },
};
APP_MODULES.push(probeModule);

afterEach(stopLaunchedApps);

export interface RenderedApp extends LaunchedApp {
  /** Runs `action` with the root navigation, to open a screen or a tab directly. */
  navigateWith(action: (navigation: AppNavigation) => void): Promise<void>;
}

/** Renders the whole app, signed in as a driver unless `options.user` says otherwise. */
export async function renderApp(options?: LaunchOptions): Promise<RenderedApp> {
  const app = await launchApp(options);
  render(<App services={app.services} />);
  await act(async () => {});
  return {
    ...app,
    navigateWith: action => act(async () => action(navigation)),
  };
}
