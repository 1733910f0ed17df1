import { Passkey, type PasskeyError as NativePasskeyError } from 'react-native-passkey';
import { PasskeyError, type PasskeyFailure, type Passkeys } from '../ports/passkeys';

const FAILURES_BY_CODE: Record<string, PasskeyFailure> = {
  CredentialAlreadyExists: 'alreadyRegistered',
  NoCredentials: 'noCredential',
  NoCreateOption: 'noProvider',
};

/** The library rejects with plain objects, not with instances of Error. */
function handleRejection({ error: code, message }: NativePasskeyError): undefined {
  if (code === 'UserCancelled') return undefined;
  throw new PasskeyError(
    FAILURES_BY_CODE[code] ?? 'failed',
    `The passkey request failed with "${code}": ${message}`,
  );
}

export const nativePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options => Passkey.createPlatformKey(options).catch(handleRejection),
  getAssertion: options => Passkey.getPlatformKey(options).catch(handleRejection),
};
