import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychainSecretStore } from '../secretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.kingpost.session';

test('read resolves the stored password', async () => {
  getGenericPassword.mockResolvedValue({ service, username: 'session', password: 'secret' });
  expect(await keychainSecretStore.read()).toBe('secret');
});

test('read resolves null for an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychainSecretStore.read()).toBeNull();
});

test('read rejects when the keychain is unavailable', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(keychainSecretStore.read()).rejects.toThrow('not allowed');
});

test('write stores the secret for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service, storage: 'keychain' });
  await keychainSecretStore.write('secret');
  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'secret', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('write rejects when the library resolves false', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychainSecretStore.write('secret')).rejects.toThrow(service);
});

test("clear resets the app's service", async () => {
  await keychainSecretStore.clear();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
