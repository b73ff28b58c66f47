import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@/domain/account/passkeys';

export type PasskeyErrorCode =
  | 'passkey_cancelled'
  | 'passkey_unsupported'
  // The authenticator holds no passkey that the request accepts.
  | 'passkey_missing'
  // The authenticator holds one of the request's `excludeCredentials`.
  | 'passkey_exists'
  | 'passkey_failed';

export class PasskeyError extends Error {
  readonly code: PasskeyErrorCode;

  constructor(code: PasskeyErrorCode, options?: ErrorOptions) {
    super(`The authenticator failed with ${code}`, options);
    this.name = 'PasskeyError';
    this.code = code;
  }
}

/** The device's WebAuthn authenticator. Each method shows a system prompt, and rejects with a PasskeyError. */
export interface Passkeys {
  /** '' if the device reports no name. */
  readonly deviceName: string;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion>;
}
