import { HttpsError } from 'firebase-functions/https';

import type { reauthenticateWithCodeContract } from '@/domain/account/signInCode';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { MINUTE_MS } from '@/domain/localDate';
import type { Caller } from '@/functions/src/common/authenticateCaller';

import { issueCustomToken } from './authUsers';
import { consumeCode } from './signInCodes';
import type { SignInDependencies } from './signInDependencies';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export function hasRecentSignIn({ signedInAt }: Caller, now: number): boolean {
  return now - signedInAt <= RECENT_SIGN_IN_MS;
}

/** The caller holds both the account and its address, so an e-mailed code verifies it and the password stays. */
export async function reauthenticateWithCode(
  dependencies: SignInDependencies,
  userId: string,
  { channel, code }: RequestOf<typeof reauthenticateWithCodeContract>,
): Promise<ResponseOf<typeof reauthenticateWithCodeContract>> {
  const { auth } = dependencies;
  const user = await auth.getUser(userId);
  const address = channel === 'email' ? user.email : user.phoneNumber;
  if (!address)
    throw new HttpsError('invalid-argument', `The account has no address for channel "${channel}"`);

  const refusal = await consumeCode(dependencies, { channel, address }, code);
  if (refusal) return refusal;

  if (channel === 'email' && !user.emailVerified) {
    // Writing `email` too keeps a concurrent change of the address from being marked as verified.
    await auth.updateUser(userId, { email: address, emailVerified: true });
  }
  return { status: 'verified', customToken: await issueCustomToken(auth, user) };
}
