import type { PasskeyAssertion, PasskeyAttestation } from '@/domain/account/passkeys';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import type { PasskeyCredential } from './passkeyDocuments';
import type { RelyingParty } from './relyingParty';

/** Checks an authenticator's response. Each method resolves to null if the response is invalid. */
export interface PasskeyVerifier {
  verifyAttestation(attestation: PasskeyAttestation, challenge: string): Promise<PasskeyCredential | null>;
  /** Resolves to the credential's new signature counter. */
  verifyAssertion(
    assertion: PasskeyAssertion,
    challenge: string,
    credential: PasskeyCredential,
  ): Promise<number | null>;
}

interface PasskeyVerification {
  getRelyingParty(): RelyingParty;
  loadPasskeyVerifier(): Promise<PasskeyVerifier>;
}

export type PasskeyDependencies = ServerDependencies & PasskeyVerification;

export function createPasskeyVerification(getRelyingParty: () => RelyingParty): PasskeyVerification {
  return {
    getRelyingParty,
    async loadPasskeyVerifier() {
      const { createPasskeyVerifier } = await import('./createPasskeyVerifier');
      return createPasskeyVerifier(getRelyingParty());
    },
  };
}
