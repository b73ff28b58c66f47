import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';

import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@/domain/account/passkeys';
import { PasskeyError, type PasskeyErrorCode, type Passkeys } from '@/services/passkeys';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const EMPTY_AAGUID = Buffer.alloc(16);
const ZERO_COUNTER = Buffer.alloc(4);

// CBOR of { fmt: "none", attStmt: {}, authData: <byte string> }, up to that string's one-byte length.
const ATTESTATION_PREFIX = Buffer.from('\xa3\x63fmt\x64none\x67attStmt\xa0\x68authData\x58', 'latin1');

interface StoredCredential {
  readonly id: string;
  readonly privateKey: KeyObject;
}

function hashBytes(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** CBOR of { kty: EC2, alg: ES256, crv: P-256, x, y }. */
function encodeCoseKey(publicKey: KeyObject): Buffer {
  const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
  return Buffer.concat([
    Buffer.from('a5010203262001215820', 'hex'),
    Buffer.from(x, 'base64url'),
    Buffer.from('225820', 'hex'),
    Buffer.from(y, 'base64url'),
  ]);
}

/** A software authenticator for Node, with real P-256 signatures. Like a synced passkey's, its counter stays 0. */
export class FakePasskeys implements Passkeys {
  deviceName = 'Test phone';
  /** Defaults to the origin that iOS reports. */
  origin: string | null = null;
  isUserVerified = true;
  /** Fails the next prompt only. */
  nextErrorCode: PasskeyErrorCode | null = null;

  /** The newest first. */
  private readonly credentials: StoredCredential[] = [];

  async createCredential({
    challenge,
    rp,
    excludeCredentials,
  }: PasskeyCreationOptions): Promise<PasskeyAttestation> {
    this.throwScheduledError();
    if (this.findCredential(excludeCredentials)) throw new PasskeyError('passkey_exists');

    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const idBytes = randomBytes(16);
    const id = idBytes.toString('base64url');
    this.credentials.unshift({ id, privateKey });

    const authData = Buffer.concat([
      this.createAuthenticatorData(rp.id, FLAGS.hasCredentialData),
      EMPTY_AAGUID,
      Buffer.of(0, idBytes.length),
      idBytes,
      encodeCoseKey(publicKey),
    ]);
    const attestationObject = Buffer.concat([ATTESTATION_PREFIX, Buffer.of(authData.length), authData]);
    return {
      id,
      response: {
        clientDataJSON: this.createClientData('webauthn.create', challenge, rp.id).toString('base64url'),
        attestationObject: attestationObject.toString('base64url'),
      },
    };
  }

  async getAssertion({
    challenge,
    rpId,
    allowCredentials,
  }: PasskeyRequestOptions): Promise<PasskeyAssertion> {
    this.throwScheduledError();
    const credential =
      allowCredentials.length > 0 ? this.findCredential(allowCredentials) : this.credentials[0];
    if (!credential) throw new PasskeyError('passkey_missing');

    const clientData = this.createClientData('webauthn.get', challenge, rpId);
    const authenticatorData = this.createAuthenticatorData(rpId);
    const signedData = Buffer.concat([authenticatorData, hashBytes(clientData)]);
    return {
      id: credential.id,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, credential.privateKey).toString('base64url'),
      },
    };
  }

  private throwScheduledError(): void {
    const errorCode = this.nextErrorCode;
    this.nextErrorCode = null;
    if (errorCode) throw new PasskeyError(errorCode);
  }

  private findCredential(descriptors: readonly { id: string }[]): StoredCredential | undefined {
    return this.credentials.find((credential) => descriptors.some(({ id }) => id === credential.id));
  }

  private createClientData(type: string, challenge: string, relyingPartyId: string): Buffer {
    return Buffer.from(
      JSON.stringify({ type, challenge, origin: this.origin ?? `https://${relyingPartyId}` }),
    );
  }

  private createAuthenticatorData(relyingPartyId: string, extraFlags = 0): Buffer {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return Buffer.concat([hashBytes(relyingPartyId), Buffer.of(flags), ZERO_COUNTER]);
  }
}
