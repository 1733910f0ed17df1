import { createNativeError, isAndroid, passkeyModule } from './nativeModules';
import { Platform } from 'react-native';
import { nativePasskeys } from '../passkeys';

const options = { challenge: 'Y2hhbGxlbmdl' };
const credential = { id: 'aWQ', rawId: 'aWQ', response: { clientDataJSON: 'e30' } };

const setSystemVersion = version => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => setSystemVersion(isAndroid ? 36 : '18.0'));

describe.each([
  ['createCredential', passkeyModule.create],
  ['getAssertion', passkeyModule.get],
])('%s', (methodName, nativeMethod) => {
  test("resolves the platform's result for the server's options", async () => {
    nativeMethod.mockResolvedValue(isAndroid ? JSON.stringify(credential) : credential);
    expect(await nativePasskeys[methodName](options)).toEqual(credential);
    expect(JSON.parse(nativeMethod.mock.lastCall[0])).toEqual(options);
  });

  test('resolves undefined when the user cancels', async () => {
    nativeMethod.mockRejectedValue(createNativeError('UserCancelled'));
    expect(await nativePasskeys[methodName](options)).toBeUndefined();
  });

  test.each([
    ['CredentialAlreadyExists', 'alreadyRegistered'],
    ['NoCredentials', 'noCredential'],
    ['NoCreateOption', 'noProvider'],
    ['BadConfiguration', 'failed'],
    ['EUNSPECIFIED', 'failed'],
  ])('reports %s as %s', async (code, failure) => {
    nativeMethod.mockRejectedValue(createNativeError(code));
    await expect(nativePasskeys[methodName](options)).rejects.toMatchObject({ failure });
  });
});

test('isSupported is false on a system without passkeys', () => {
  setSystemVersion(isAndroid ? 27 : '14.8');
  expect(nativePasskeys.isSupported()).toBe(false);
});
