import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type {
  KeyValueStorage,
  PermissionName,
  PermissionsAdapter,
} from '../adapters.interface';

async function checkLocation(): Promise<SystemStatus> {
  if (Platform.OS === 'android') {
    return check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION);
  }
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  // An approximate location cannot detect a stop, and only system settings can change it.
  const isApproximate =
    status === RESULTS.GRANTED && (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? RESULTS.BLOCKED : status;
}

async function checkSystemStatus(name: PermissionName): Promise<SystemStatus> {
  return name === 'location'
    ? checkLocation()
    : (await checkNotifications()).status;
}

async function showSystemPrompt(name: PermissionName): Promise<void> {
  if (name === 'notifications') {
    await requestNotifications(['alert', 'sound']);
  } else if (Platform.OS === 'android') {
    // Android 12 and later ignore a request for the fine location alone.
    await requestMultiple([
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ]);
  } else {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
}

function buildRefusalKey(name: PermissionName): string {
  return `permission-refused:${name}`;
}

/** Android reports "never asked" and "refused" as one status, so `storage` records refusals. */
export function createPermissionsAdapter(
  storage: KeyValueStorage,
): PermissionsAdapter {
  return {
    async check(name) {
      const status = await checkSystemStatus(name);
      if (status === RESULTS.GRANTED) {
        return 'granted';
      }
      const isRequestable = status === RESULTS.DENIED;
      const wasRefused =
        Platform.OS === 'android' &&
        (await storage.getItem(buildRefusalKey(name))) !== null;
      return isRequestable && !wasRefused ? 'undetermined' : 'denied';
    },
    async request(name) {
      await showSystemPrompt(name);
      if ((await checkSystemStatus(name)) === RESULTS.GRANTED) {
        await storage.removeItem(buildRefusalKey(name));
        return 'granted';
      }
      await storage.setItem(buildRefusalKey(name), 'true');
      return 'denied';
    },
    openSettings: () => openSettings('application'),
  };
}
