import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { PasskeyError, type Passkeys } from '../../src/shared/ports/passkeys';

function handleRejection({ name, message }: Error): undefined {
  // WebAuthn reports a cancellation, a timeout and an absent credential alike.
  if (name === 'NotAllowedError' || name === 'AbortError') return undefined;
  throw new PasskeyError(
    name === 'InvalidStateError' ? 'alreadyRegistered' : 'failed',
    `The WebAuthn request failed with "${name}": ${message}`,
  );
}

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  createCredential: optionsJSON => startRegistration({ optionsJSON }).catch(handleRejection),
  getAssertion: optionsJSON => startAuthentication({ optionsJSON }).catch(handleRejection),
};
