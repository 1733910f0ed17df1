import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Config } from '../../../config.js';
import { getTimestamp, MINUTE_MS, type Context } from '../../../context.js';
import { passkeyChallenges, type PasskeyRow } from '../../../database/tables/auth.js';
import { createUnauthorizedError, createValidationError } from '../../../http/errors.js';
import { generateToken, hashToken } from '../../../tokens.js';
import type { Assertion, Attestation } from './schemas.js';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
/** COSE identifiers of ES256 and RS256. */
export const SIGNATURE_ALGORITHMS = [-7, -257];

export function getRelyingPartyId({ publicUrl }: Config): string {
  return new URL(publicUrl).hostname;
}

/** iOS reports the relying party's HTTPS origin, and Android its signing certificate's hash. */
function listAllowedOrigins(config: Config): string[] {
  const androidOrigins = config.androidCertificateFingerprints.map(fingerprint => {
    const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
  });
  return [
    new URL(config.publicUrl).origin,
    `https://${getRelyingPartyId(config)}`,
    ...androidOrigins,
  ];
}

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
export function issueChallenge(context: Context, userId: string | null): string {
  const challenge = generateToken();
  const expiresAt = getTimestamp(context, CHALLENGE_LIFETIME_MS);
  context.database
    .insert(passkeyChallenges)
    .values({ challengeHash: hashToken(challenge), userId, expiresAt })
    .run();
  return challenge;
}

/** Deletes a challenge and returns whether it was valid for `userId`. */
function consumeChallenge(context: Context, userId: string | null, challenge: string): boolean {
  const { changes } = context.database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challengeHash, hashToken(challenge)),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, getTimestamp(context)),
      ),
    )
    .run();
  return changes > 0;
}

function createExpectations(context: Context, userId: string | null) {
  return {
    expectedChallenge: (challenge: string) => consumeChallenge(context, userId, challenge),
    expectedOrigin: listAllowedOrigins(context.config),
    expectedRPID: getRelyingPartyId(context.config),
    requireUserVerification: true,
  };
}

function toCredentialJson<Response>({ id, response }: { id: string; response: Response }) {
  return { id, rawId: id, type: 'public-key' as const, response, clientExtensionResults: {} };
}

/** Returns the new credential's columns, or throws 400. */
export async function verifyAttestation(
  context: Context,
  userId: string,
  attestation: Attestation,
) {
  try {
    const { registrationInfo } = await verifyRegistrationResponse({
      ...createExpectations(context, userId),
      response: toCredentialJson(attestation),
      supportedAlgorithmIDs: SIGNATURE_ALGORITHMS,
    });
    if (!registrationInfo) throw new Error('The attestation statement is invalid');
    const { credential, aaguid } = registrationInfo;
    return {
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      signatureCount: credential.counter,
      aaguid,
    };
  } catch (error) {
    throw createValidationError(
      'response',
      `response failed verification: ${String(error)}`,
      "The passkey couldn't be added. Please try again.",
    );
  }
}

/** Returns the authenticator's new signature count, or throws 401. */
export async function verifyAssertion(
  context: Context,
  passkey: PasskeyRow,
  assertion: Assertion,
): Promise<number> {
  try {
    const result = await verifyAuthenticationResponse({
      ...createExpectations(context, null),
      response: toCredentialJson(assertion),
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    });
    if (!result.verified) throw new Error('The signature is invalid');
    return result.authenticationInfo.newCounter;
  } catch (error) {
    throw createUnauthorizedError(
      `response failed verification: ${String(error)}`,
      "That passkey didn't work. Try again, or use your password.",
    );
  }
}
