import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { pick } from '@react-native-documents/picker';
import { I18nManager, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import RNRestart from 'react-native-restart';
import ScreenBrightness from 'react-native-screen-brightness';

import { createBrightnessAdapter } from '../brightness.adapter';
import { filePicker } from '../file-picker.adapter';
import { layoutDirection } from '../layout-direction.adapter';
import { createNetworkAdapter } from '../network.adapter';
import { secureStorage } from '../secure-storage.adapter';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { zip: 'application/zip' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));
jest.mock('react-native-screen-brightness', () => ({
  getBrightness: jest.fn(async () => 0.4),
  setBrightness: jest.fn(),
  setAppBrightness: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('secureStorage', () => {
  it('reads null when nothing is stored', async () => {
    jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

    expect(await secureStorage.read()).toBeNull();
  });

  it('keeps the secret readable while the phone is locked', async () => {
    await secureStorage.write('tokens');

    expect(
      jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible,
    ).toMatch(/AfterFirstUnlock/);
  });

  it('rejects when the keychain refuses a write', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(secureStorage.write('tokens')).rejects.toThrow(
      'setGenericPassword failed',
    );
  });
});

describe('network', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected=%s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createNetworkAdapter().onChange(listener);

    jest
      .mocked(NetInfo.addEventListener)
      .mock.calls[0][0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

describe('brightness', () => {
  it('returns the window to the system brightness on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const brightness = createBrightnessAdapter();

    await brightness.raise();
    await brightness.restore();

    expect(jest.mocked(ScreenBrightness.setAppBrightness).mock.calls).toEqual([
      [1],
      [-1],
    ]);
  });

  it('ends at the original level on iOS when restore follows raise at once', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const brightness = createBrightnessAdapter();

    await Promise.all([brightness.raise(), brightness.restore()]);

    expect(jest.mocked(ScreenBrightness.setBrightness).mock.calls).toEqual([
      [1],
      [0.4],
    ]);
  });
});

describe('layoutDirection', () => {
  it('restarts right-to-left when the direction changes', () => {
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

    layoutDirection.apply('rtl');

    expect(forceRtl).toHaveBeenCalledWith(true);
    expect(RNRestart.restart).toHaveBeenCalled();
  });

  it('does not restart when the direction is unchanged', () => {
    layoutDirection.apply('ltr');

    expect(RNRestart.restart).not.toHaveBeenCalled();
  });
});

describe('filePicker', () => {
  it('appends a picked image as a file part', async () => {
    const asset = {
      uri: 'file:///cache/1.jpg',
      fileName: '1.jpg',
      type: 'image/jpeg',
    };
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [asset] });
    const append = jest.fn();

    (await filePicker.pickImage())?.appendTo(
      { append } as unknown as FormData,
      'file',
    );

    expect(append).toHaveBeenCalledWith('file', {
      uri: asset.uri,
      name: '1.jpg',
      type: 'image/jpeg',
    });
  });

  it('resolves to null when the user cancels the image picker', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });

    expect(await filePicker.pickImage()).toBeNull();
  });

  it('rejects when the image picker fails', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ errorCode: 'permission' });

    await expect(filePicker.pickImage()).rejects.toThrow(
      'errorCode=permission',
    );
  });

  it('resolves to null when the user cancels the document picker', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickZipFile()).toBeNull();
  });
});
