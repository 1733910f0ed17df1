import { Passkey } from 'react-native-passkey';
import { nativePasskeys } from '../passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: jest.fn(), createPlatformKey: jest.fn(), getPlatformKey: jest.fn() },
}));

const options = { challenge: 'Y2hhbGxlbmdl' };
const credential = { id: 'aWQ', rawId: 'aWQ', response: { clientDataJSON: 'e30' } };

describe.each([
  ['createCredential', Passkey.createPlatformKey],
  ['getAssertion', Passkey.getPlatformKey],
])('%s', (methodName, libraryMethod) => {
  test("resolves the platform's result for the server's options", async () => {
    libraryMethod.mockResolvedValue(credential);
    expect(await nativePasskeys[methodName](options)).toEqual(credential);
    expect(libraryMethod).toHaveBeenLastCalledWith(options);
  });

  test('resolves undefined when the user cancels', async () => {
    libraryMethod.mockRejectedValue({ error: 'UserCancelled', message: 'Cancelled' });
    expect(await nativePasskeys[methodName](options)).toBeUndefined();
  });

  test.each([
    ['CredentialAlreadyExists', 'alreadyRegistered'],
    ['NoCredentials', 'noCredential'],
    ['NoCreateOption', 'noProvider'],
    ['BadConfiguration', 'failed'],
    ['Native error', 'failed'],
  ])('reports %s as %s', async (code, failure) => {
    libraryMethod.mockRejectedValue({ error: code, message: 'Details' });
    await expect(nativePasskeys[methodName](options)).rejects.toMatchObject({ failure });
  });
});

test('isSupported is false on a system without passkeys', () => {
  Passkey.isSupported.mockReturnValue(false);
  expect(nativePasskeys.isSupported()).toBe(false);
});
