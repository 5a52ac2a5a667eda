import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import basemap from 'virtual:basemap';

import { App } from '../../src/app';
import { createAppServices } from '../../src/app-services';
import { selectLanguage, type AppServices } from '../../src/core';
import { signIn, signOut } from '../../src/modules/auth';
import { createFakeAdapters } from '../fakes/adapters.fake';
import { createPreviewMap } from '../fakes/map';
import { isAirplaneModeOn, setAirplaneMode } from './airplane-mode';
import { ControlPanel } from './controls/control-panel';
import { browserFilePicker } from './file-picker';
import type { Preview } from './preview.interface';

const PERMISSIONS_KEY = 'preview/permissions';

function createPreview(): Preview {
  const serverUrl =
    new URLSearchParams(window.location.search).get('server') ??
    `http://127.0.0.1:${import.meta.env.API_PORT}`;
  const map = createPreviewMap(basemap);
  const adapters = {
    ...createFakeAdapters(AsyncStorage, map),
    filePicker: browserFilePicker,
  };
  const { permissions } = adapters.state;
  Object.assign(
    permissions,
    JSON.parse(localStorage.getItem(PERMISSIONS_KEY) ?? '{}'),
  );
  adapters.setConnected(!isAirplaneModeOn());
  const services = createAppServices(adapters, { serverUrl });

  return {
    services,
    adapters,
    serverUrl,
    setHasTiles: map.setHasTiles,
    setAirplaneMode(isOn) {
      setAirplaneMode(isOn);
      adapters.setConnected(!isOn);
    },
    setPermission(name, status) {
      permissions[name] = status;
      localStorage.setItem(PERMISSIONS_KEY, JSON.stringify(permissions));
      // On a phone, the user returns to the app from the system settings.
      focusManager.onFocus();
    },
    async signIn(staffId, password) {
      if (services.store.getState().session.user) {
        await signOut(services);
      }
      await signIn(services, { staffId, password });
    },
  };
}

/** Stands in for the native layout direction, which a phone applies through a restart. */
function DirectedApp({ services }: { services: AppServices }): ReactElement {
  const { store } = services;
  const language = useSyncExternalStore(store.subscribe, () =>
    selectLanguage(store.getState()),
  );
  const directionProps = { dir: language === 'ar' ? 'rtl' : 'ltr' };
  return (
    <View {...directionProps} style={styles.root}>
      <App services={services} />
    </View>
  );
}

export function startPreview(
  root: HTMLElement,
  panel: HTMLElement | null,
): void {
  const preview = createPreview();
  window.preview = preview;
  createRoot(root).render(<DirectedApp services={preview.services} />);
  if (panel) {
    const container = panel.ownerDocument.createElement('div');
    panel.replaceChildren(container);
    createRoot(container).render(<ControlPanel preview={preview} />);
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });
