import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;
const APPLE_AAGUID = Buffer.from('fbfc3007154e4ecc8c0b6e020557d7bd', 'hex');

const encode = bytes => Buffer.from(bytes).toString('base64url');

/** A WebAuthn authenticator with one ES256 credential. Like a synced passkey, it keeps no count. */
export class SoftwareAuthenticator {
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  origin = 'https://kingpost.example';
  isUserVerified = true;

  createCredential({ challenge, rp }) {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    const coseKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.createAuthenticatorData(rp.id, CREDENTIAL_DATA_FLAG),
      APPLE_AAGUID,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return {
      id: encode(this.credentialId),
      response: {
        clientDataJSON: encode(this.createClientData('webauthn.create', challenge)),
        attestationObject: encode(isoCBOR.encode(attestation)),
      },
    };
  }

  getAssertion({ challenge, rpId }) {
    const clientData = this.createClientData('webauthn.get', challenge);
    const authenticatorData = this.createAuthenticatorData(rpId);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
    return {
      id: encode(this.credentialId),
      response: {
        clientDataJSON: encode(clientData),
        authenticatorData: encode(authenticatorData),
        signature: encode(sign('sha256', signedData, this.keyPair.privateKey)),
      },
    };
  }

  createClientData(type, challenge) {
    return JSON.stringify({ type, challenge, origin: this.origin });
  }

  createAuthenticatorData(relyingPartyId, extraFlags = 0) {
    const flags = USER_PRESENT_FLAG | (this.isUserVerified ? USER_VERIFIED_FLAG : 0) | extraFlags;
    return Buffer.concat([
      hash('sha256', relyingPartyId, 'buffer'),
      Buffer.from([flags, 0, 0, 0, 0]),
    ]);
  }
}

export async function registerPasskey(user, authenticator = new SoftwareAuthenticator()) {
  const { body: options } = await user.post('/me/passkeys/options').expect(200);
  const attestation = authenticator.createCredential(options);
  const { body: passkey } = await user.post('/me/passkeys', attestation).expect(201);
  return { authenticator, passkey };
}
