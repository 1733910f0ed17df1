import { createNativeError, keychainModule } from './nativeModules';
import { keychainSecretStore } from '../secretStore';

const service = 'app.kingpost.session';

test('read resolves the stored password', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue({ service, password: 'secret' });
  expect(await keychainSecretStore.read()).toBe('secret');
});

test('read resolves null for an empty keychain', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await keychainSecretStore.read()).toBeNull();
});

test('read rejects when the keychain is unavailable', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(
    createNativeError('-25308', 'User interaction is not allowed.'),
  );
  await expect(keychainSecretStore.read()).rejects.toThrow('not allowed');
});

test('write stores the secret for this device only, without a biometric prompt', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue({ service, storage: 'keychain' });
  await keychainSecretStore.write('secret');
  const [options, , password] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(password).toBe('secret');
  expect(options).toMatchObject({
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options.accessControl).toBeUndefined();
});

test('write rejects when the keychain resolves false', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(keychainSecretStore.write('secret')).rejects.toThrow(service);
});

test("clear resets the app's service", async () => {
  await keychainSecretStore.clear();
  expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service });
});
