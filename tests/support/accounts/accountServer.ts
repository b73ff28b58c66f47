import { randomInt } from 'node:crypto';

import { DEV_DELIVERY_ENVIRONMENT, DEV_RELYING_PARTY } from '@/dev/functions/devSignInSettings';
import { createAccountDeletionFunctions } from '@/functions/src/accountDeletion/createAccountDeletionFunctions';
import { createPasskeyFunctions } from '@/functions/src/passkeys/createPasskeyFunctions';
import { createPasskeyVerifier } from '@/functions/src/passkeys/createPasskeyVerifier';
import { createCodeDelivery } from '@/functions/src/signIn/createCodeDelivery';
import { createSignInFunctions } from '@/functions/src/signIn/createSignInFunctions';
import { createSmtpMailer } from '@/functions/src/signIn/createSmtpMailer';
import { callAsUser, server } from '@/tests/support/server';
import { createTestEmail } from '@/tests/support/testDevice';

import { readLatestCode } from './inbox';

/** The account functions in this process, with a clock that can jump and a client address of their own. */
export function createAccountServer({ settings = {} } = {}) {
  const environment = { ...DEV_DELIVERY_ENVIRONMENT, ...settings };
  const ip = `2001:db8:${randomInt(10_000)}:${randomInt(10_000)}::1`;
  let offsetMs = 0;
  const dependencies = {
    ...server,
    ...createCodeDelivery(environment),
    getTime: () => Date.now() + offsetMs,
    getRelyingParty: () => DEV_RELYING_PARTY,
    // Jest cannot run the production loaders, which use import().
    loadMailer: async () => createSmtpMailer(environment),
    loadPasskeyVerifier: async () => createPasskeyVerifier(DEV_RELYING_PARTY),
  };
  const functions = {
    ...createSignInFunctions(dependencies),
    ...createPasskeyFunctions(dependencies),
    ...createAccountDeletionFunctions(dependencies),
  };

  function callFunction(name, data = {}, { userId = null, signedInAt = dependencies.getTime() } = {}) {
    return callAsUser(functions[name], userId, data, { signedInAt, ip });
  }

  return {
    dependencies,
    callFunction,

    advanceTime(elapsedMs) {
      offsetMs += elapsedMs;
    },

    async requestCode(destination) {
      expect(await callFunction('sendSignInCode', { destination, lang: 'en' })).toEqual({ status: 'sent' });
      return readLatestCode(destination.address);
    },

    async registerPasskey(userId, authenticator) {
      const { options } = await callFunction('startPasskeyRegistration', {}, { userId });
      const attestation = await authenticator.createCredential(options);
      const request = { challenge: options.challenge, attestation, deviceName: authenticator.deviceName };
      return callFunction('finishPasskeyRegistration', request, { userId });
    },
  };
}

export async function createVerifiedUser() {
  const { uid: userId, email } = await server.auth.createUser({
    email: createTestEmail(),
    emailVerified: true,
  });
  return { userId, email };
}

export function getTokenUserId({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}
