import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  removePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@/domain/account/passkeys';
import { FUNCTIONS_REGION } from '@/domain/callable';
import { authenticateCaller } from '@/functions/src/common/authenticateCaller';
import { defineCallable, definePublicCallable } from '@/functions/src/common/defineCallable';
import { getClientNetwork } from '@/functions/src/signIn/getClientNetwork';

import { getAssociationFile } from './appAssociations';
import type { PasskeyDependencies } from './passkeyDependencies';
import { removePasskey } from './passkeyDocuments';
import { finishPasskeyRegistration, startPasskeyRegistration } from './passkeyRegistration';
import { finishPasskeySignIn, startPasskeySignIn } from './passkeySignIn';

export function createPasskeyFunctions(dependencies: PasskeyDependencies): Record<string, HttpsFunction> {
  const { firestore } = dependencies;

  return {
    startPasskeyRegistration: defineCallable(
      dependencies,
      startPasskeyRegistrationContract,
      (_request, caller) => startPasskeyRegistration(dependencies, caller),
    ),

    finishPasskeyRegistration: defineCallable(
      dependencies,
      finishPasskeyRegistrationContract,
      (request, { userId }) => finishPasskeyRegistration(dependencies, userId, request),
    ),

    startPasskeySignIn: definePublicCallable(startPasskeySignInContract, async (request, context) => {
      const caller = request.isReauthentication ? await authenticateCaller(firestore, context) : null;
      return startPasskeySignIn(dependencies, caller?.userId ?? null, getClientNetwork(context));
    }),

    finishPasskeySignIn: definePublicCallable(finishPasskeySignInContract, (request) =>
      finishPasskeySignIn(dependencies, request),
    ),

    removePasskey: defineCallable(dependencies, removePasskeyContract, async ({ passkeyId }, { userId }) => {
      await removePasskey(firestore, userId, passkeyId);
      return {};
    }),

    getAppAssociation: onRequest({ region: FUNCTIONS_REGION, invoker: 'public' }, (request, response) => {
      const file = getAssociationFile(dependencies.getRelyingParty(), request.path);
      if (file) response.set('Cache-Control', 'public, max-age=3600').json(file);
      else response.sendStatus(404);
    }),
  };
}
