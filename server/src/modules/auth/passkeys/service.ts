import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { passkeys, type PasskeyRow } from '../../../database/tables/auth.js';
import { runWrite } from '../../../database/write.js';
import {
  createConflictError,
  createNotFoundError,
  createUnauthorizedError,
} from '../../../http/errors.js';
import type { Caller } from '../../../http/route.js';
import { assertSessionActive, insertSession } from '../sessions.js';
import { getUser } from '../users.js';
import type {
  Assertion,
  Attestation,
  CreationOptions,
  Passkey,
  RequestOptions,
} from './schemas.js';
import {
  CHALLENGE_LIFETIME_MS,
  getRelyingPartyId,
  issueChallenge,
  SIGNATURE_ALGORITHMS,
  verifyAssertion,
  verifyAttestation,
} from './webAuthn.js';

const MAX_PASSKEY_COUNT = 20;

const PROVIDER_NAMES_BY_AAGUID = new Map([
  ['fbfc3007-154e-4ecc-8c0b-6e020557d7bd', 'Apple Passwords'],
  ['ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4', 'Google Password Manager'],
  ['53414d53-554e-4700-0000-000000000000', 'Samsung Pass'],
  ['bada5566-a7aa-401f-bd96-45619a55120d', '1Password'],
  ['d548826e-79b4-db40-a3d8-11116f7e8349', 'Bitwarden'],
]);

function serializePasskey({ id, aaguid, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return { id, providerName: PROVIDER_NAMES_BY_AAGUID.get(aaguid) ?? null, createdAt, lastUsedAt };
}

function selectPasskeys({ database }: Context, userId: string): PasskeyRow[] {
  return database
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt)
    .all();
}

function assertBelowLimit(context: Context, userId: string): void {
  if (selectPasskeys(context, userId).length >= MAX_PASSKEY_COUNT) {
    throw createConflictError(
      'passkey_limit',
      `User "${userId}" has ${MAX_PASSKEY_COUNT} passkeys`,
      `You can have up to ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
    );
  }
}

function requirePasskey({ database }: Context, credentialId: string): PasskeyRow {
  const passkey = database
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, credentialId))
    .get();
  if (passkey) return passkey;
  throw createUnauthorizedError(
    'id matches no registered passkey',
    'That passkey was removed from its account. Sign in with your password.',
  );
}

export function listPasskeys(context: Context, userId: string): Passkey[] {
  return selectPasskeys(context, userId).map(serializePasskey);
}

export function issueCreationOptions(context: Context, userId: string): CreationOptions {
  assertBelowLimit(context, userId);
  const { email, name } = getUser(context, userId);
  return {
    challenge: issueChallenge(context, userId),
    rp: { id: getRelyingPartyId(context.config), name: 'Kingpost' },
    user: { id: Buffer.from(userId).toString('base64url'), name: email ?? '', displayName: name },
    pubKeyCredParams: SIGNATURE_ALGORITHMS.map(alg => ({ type: 'public-key', alg })),
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: selectPasskeys(context, userId).map(({ credentialId }) => ({
      type: 'public-key',
      id: credentialId,
    })),
    // A resident key lets the user sign in without typing an address.
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
  };
}

export async function addPasskey(context: Context, caller: Caller, attestation: Attestation) {
  const credential = await verifyAttestation(context, caller.userId, attestation);
  return runWrite(context, caller, write => {
    assertSessionActive(write, caller);
    assertBelowLimit(write, caller.userId);
    const [passkey] = write.database
      .insert(passkeys)
      .values({ ...credential, id: randomUUID(), userId: caller.userId, createdAt: write.now })
      .onConflictDoNothing()
      .returning()
      .all();
    if (passkey) return serializePasskey(passkey);
    throw createConflictError(
      'passkey_exists',
      `Credential "${credential.credentialId}" is already registered`,
      'That passkey is already added.',
    );
  });
}

export function removePasskey(context: Context, caller: Caller, passkeyId: string): void {
  runWrite(context, caller, write => {
    const { changes } = write.database
      .delete(passkeys)
      .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, caller.userId)))
      .run();
    if (changes === 0) throw createNotFoundError('passkey', passkeyId);
  });
}

export function issueRequestOptions(context: Context): RequestOptions {
  return {
    challenge: issueChallenge(context, null),
    rpId: getRelyingPartyId(context.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  };
}

export async function signInWithPasskey(context: Context, assertion: Assertion) {
  const passkey = requirePasskey(context, assertion.id);
  const signatureCount = await verifyAssertion(context, passkey, assertion);
  return runWrite(context, null, write => {
    // A password reset can remove the passkey during the asynchronous verification.
    requirePasskey(write, assertion.id);
    write.database
      .update(passkeys)
      .set({ signatureCount, lastUsedAt: write.now })
      .where(eq(passkeys.id, passkey.id))
      .run();
    return insertSession(write, getUser(write, passkey.userId));
  });
}
