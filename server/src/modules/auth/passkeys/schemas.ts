import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../http/fields.js';

const encodedBytesSchema = z.string().min(1).max(16_384).describe('Base64url');
const credentialTypeSchema = z.literal('public-key');

export const passkeySchema = z
  .object({
    id: idSchema,
    providerName: z.string().nullable().describe('The password manager, when it is known'),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

/** The subset of WebAuthn's PublicKeyCredentialCreationOptionsJSON that Kingpost uses. */
export const creationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    timeout: z.int(),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: z.literal('required'),
      requireResidentKey: z.boolean(),
      userVerification: z.literal('required'),
    }),
    attestation: z.literal('none'),
  })
  .meta({ id: 'PasskeyCreationOptions' });

/** The subset of WebAuthn's PublicKeyCredentialRequestOptionsJSON that Kingpost uses. */
export const requestOptionsSchema = z
  .object({
    challenge: z.string(),
    rpId: z.string(),
    timeout: z.int(),
    userVerification: z.literal('required'),
  })
  .meta({ id: 'PasskeyRequestOptions' });

export const attestationSchema = z
  .object({
    id: encodedBytesSchema,
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      attestationObject: encodedBytesSchema,
    }),
  })
  .meta({ id: 'PasskeyAttestation' });

export const assertionSchema = z
  .object({
    id: encodedBytesSchema,
    response: z.object({
      clientDataJSON: encodedBytesSchema,
      authenticatorData: encodedBytesSchema,
      signature: encodedBytesSchema,
    }),
  })
  .meta({ id: 'PasskeyAssertion' });

export type Passkey = z.infer<typeof passkeySchema>;
export type CreationOptions = z.infer<typeof creationOptionsSchema>;
export type RequestOptions = z.infer<typeof requestOptionsSchema>;
export type Attestation = z.infer<typeof attestationSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
