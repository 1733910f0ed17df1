import { UserFacingError } from '../api/errors';
import type { Schemas } from '../api/types';

const userMessages = {
  alreadyRegistered: 'This phone already has a passkey for your account.',
  noCredential:
    'This phone has no Kingpost passkey yet. Sign in with your password, then add one in Account.',
  noProvider: "Turn on a screen lock and a password manager in your phone's settings first.",
  failed: "Passkeys aren't working on this phone right now. You can still use your password.",
};

export type PasskeyFailure = keyof typeof userMessages;

export class PasskeyError extends UserFacingError {
  constructor(
    readonly failure: PasskeyFailure,
    message: string,
  ) {
    super(message, userMessages[failure]);
  }
}

/** The system's passkey prompts. Each resolves undefined on cancel, or throws PasskeyError. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(
    options: Schemas['PasskeyCreationOptions'],
  ): Promise<Schemas['PasskeyAttestation'] | undefined>;
  getAssertion(
    options: Schemas['PasskeyRequestOptions'],
  ): Promise<Schemas['PasskeyAssertion'] | undefined>;
}
