import type {
  KeyValueStorage,
  Language,
  MapAdapter,
  PermissionName,
  PermissionStatus,
  PlatformAdapters,
} from '../../src/platform';
import { createEmitter } from './emitter';
import { createFakeLocation } from './location.fake';
import { createFakeNotifications } from './notifications.fake';
import { createFakePush } from './push.fake';

const KEYCHAIN_KEY = 'fake-keychain';

/** What the fake phone reports, and what the app has done to it. */
export interface FakeDeviceState {
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to a system permission prompt. */
  promptAnswer: PermissionStatus;
  isConnected: boolean;
  isBrightnessRaised: boolean;
  isKeptAwake: boolean;
  direction: 'ltr' | 'rtl';
  settingsOpenCount: number;
  utterances: { text: string; language: Language }[];
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters(storage: KeyValueStorage, map: MapAdapter) {
  const connectionChanges = createEmitter<boolean>();
  const state: FakeDeviceState = {
    permissions: { location: 'granted', notifications: 'granted' },
    promptAnswer: 'granted',
    isConnected: true,
    isBrightnessRaised: false,
    isKeptAwake: false,
    direction: 'ltr',
    settingsOpenCount: 0,
    utterances: [],
  };
  const updateState = async (changes: Partial<FakeDeviceState>) => {
    Object.assign(state, changes);
  };

  const deviceAdapters: Omit<
    PlatformAdapters,
    'location' | 'notifications' | 'push'
  > = {
    map,
    storage,
    secureStorage: {
      read: () => storage.getItem(KEYCHAIN_KEY),
      write: value => storage.setItem(KEYCHAIN_KEY, value),
      clear: () => storage.removeItem(KEYCHAIN_KEY),
    },
    permissions: {
      check: async name => state.permissions[name],
      async request(name) {
        if (state.permissions[name] === 'undetermined') {
          state.permissions[name] = state.promptAnswer;
        }
        return state.permissions[name];
      },
      openSettings: () =>
        updateState({ settingsOpenCount: state.settingsOpenCount + 1 }),
    },
    network: {
      onChange(listener) {
        listener(state.isConnected);
        return connectionChanges.subscribe(listener);
      },
    },
    filePicker: { pickImage: async () => null, pickZipFile: async () => null },
    brightness: {
      raise: () => updateState({ isBrightnessRaised: true }),
      restore: () => updateState({ isBrightnessRaised: false }),
    },
    keepAwake: {
      activate: () => updateState({ isKeptAwake: true }),
      deactivate: () => updateState({ isKeptAwake: false }),
    },
    speech: {
      async speak(text, language) {
        state.utterances.push({ text, language });
      },
      stop: async () => {},
    },
    haptics: { trigger: () => {} },
    device: { appVersion: '1.0.0', language: 'en' },
    layoutDirection: { apply: direction => updateState({ direction }) },
  };

  return {
    ...deviceAdapters,
    state,
    location: createFakeLocation(
      () => state.permissions.location === 'granted',
    ),
    notifications: createFakeNotifications(
      () => state.permissions.notifications === 'granted',
    ),
    push: createFakePush(async () => state.permissions.notifications),
    setConnected(isConnected: boolean): void {
      state.isConnected = isConnected;
      connectionChanges.emit(isConnected);
    },
  };
}
