import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import * as logger from 'firebase-functions/logger';

import type { PasskeyVerifier } from './passkeyDependencies';
import type { RelyingParty } from './relyingParty';

/** The library throws for most invalid responses. Its message shows the operator a misconfigured origin. */
function logRejection(error: unknown): null {
  logger.warn(`Rejected a passkey response: ${String(error)}`);
  return null;
}

export function createPasskeyVerifier(relyingParty: RelyingParty): PasskeyVerifier {
  const expectations = {
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    requireUserVerification: true,
  };

  return {
    async verifyAttestation({ id, response }, expectedChallenge) {
      const result = await verifyRegistrationResponse({
        ...expectations,
        expectedChallenge,
        response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
      }).catch(logRejection);
      if (!result?.verified) return null;

      const { credential } = result.registrationInfo;
      return {
        id: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        counter: credential.counter,
      };
    },

    async verifyAssertion({ id, response }, expectedChallenge, credential) {
      const result = await verifyAuthenticationResponse({
        ...expectations,
        expectedChallenge,
        response: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} },
        credential: {
          ...credential,
          publicKey: new Uint8Array(Buffer.from(credential.publicKey, 'base64url')),
        },
      }).catch(logRejection);
      return result?.verified ? result.authenticationInfo.newCounter : null;
    },
  };
}
