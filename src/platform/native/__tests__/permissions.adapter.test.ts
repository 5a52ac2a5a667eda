import {
  createAsyncStorage,
  clearAllMockStorages,
} from '@react-native-async-storage/async-storage/jest';
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import { createPermissionsAdapter } from '../permissions.adapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createAdapter(
  platform: 'android' | 'ios',
  locationStatus: 'granted' | 'denied' | 'blocked',
) {
  clearAllMockStorages();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(check).mockResolvedValue(locationStatus);
  return createPermissionsAdapter(createAsyncStorage('permissions'));
}

it.each([
  ['android', 'granted', 'granted'],
  ['android', 'denied', 'undetermined'],
  ['ios', 'granted', 'granted'],
  ['ios', 'denied', 'undetermined'],
  ['ios', 'blocked', 'denied'],
] as const)(
  'on %s, maps the location status %s to %s',
  async (platform, systemStatus, expectedStatus) => {
    expect(await createAdapter(platform, systemStatus).check('location')).toBe(
      expectedStatus,
    );
  },
);

it('reports denied on Android after the user has refused', async () => {
  const adapter = createAdapter('android', 'denied');

  await adapter.request('location');

  expect(await adapter.check('location')).toBe('denied');
});

it('requests the fine and coarse location together on Android', async () => {
  await createAdapter('android', 'granted').request('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ]);
});

it('reports an approximate location as denied on iOS', async () => {
  jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');

  expect(await createAdapter('ios', 'granted').check('location')).toBe(
    'denied',
  );
});

it('reports blocked notifications as denied', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await createAdapter('ios', 'granted').check('notifications')).toBe(
    'denied',
  );
});
