import {
  reauthenticateWithCodeContract,
  sendSignInCodeContract,
  signInWithCodeContract,
} from '@/domain/account/signInCode';
import { getSignInMethodsContract } from '@/domain/account/signInMethods';
import { type Callable, defineCallable, definePublicCallable } from '@/functions/src/common/defineCallable';

import { getClientNetwork } from './getClientNetwork';
import { getSignInMethods } from './getSignInMethods';
import { reauthenticateWithCode } from './reauthentication';
import { sendSignInCode } from './sendSignInCode';
import type { SignInDependencies } from './signInDependencies';
import { signInWithCode } from './signInWithCode';

type FunctionName = 'sendSignInCode' | 'signInWithCode' | 'reauthenticateWithCode' | 'getSignInMethods';

export function createSignInFunctions(dependencies: SignInDependencies): Record<FunctionName, Callable> {
  return {
    sendSignInCode: definePublicCallable(sendSignInCodeContract, (request, context) =>
      sendSignInCode(dependencies, request, getClientNetwork(context)),
    ),
    signInWithCode: definePublicCallable(signInWithCodeContract, (request) =>
      signInWithCode(dependencies, request),
    ),
    reauthenticateWithCode: defineCallable(
      dependencies,
      reauthenticateWithCodeContract,
      (request, { userId }) => reauthenticateWithCode(dependencies, userId, request),
    ),
    getSignInMethods: defineCallable(dependencies, getSignInMethodsContract, (_request, { userId }) =>
      getSignInMethods(dependencies, userId),
    ),
  };
}
