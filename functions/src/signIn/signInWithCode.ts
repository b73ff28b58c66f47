import { randomUUID } from 'node:crypto';

import type { UserRecord } from 'firebase-admin/auth';

import type { signInWithCodeContract } from '@/domain/account/signInCode';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { findAuthUser, hasUsedCustomSignIn, issueCustomToken } from './authUsers';
import { claimUnverifiedAccount } from './claimUnverifiedAccount';
import { consumeCode } from './signInCodes';
import type { SignInDependencies } from './signInDependencies';

interface ResolvedAccount {
  readonly user: UserRecord;
  readonly isPasswordRevoked: boolean;
}

async function resolvePhoneAccount(
  { auth }: ServerDependencies,
  phoneNumber: string,
): Promise<ResolvedAccount> {
  const user = (await findAuthUser(auth, { phoneNumber })) ?? (await auth.createUser({ phoneNumber }));
  return { user, isPasswordRevoked: false };
}

async function resolveEmailAccount(
  dependencies: ServerDependencies,
  email: string,
): Promise<ResolvedAccount> {
  const { auth } = dependencies;
  const user = await findAuthUser(auth, { email });
  if (user?.emailVerified) return { user, isPasswordRevoked: false };
  if (user && !hasUsedCustomSignIn(user)) {
    return { user: await claimUnverifiedAccount(dependencies, user, email), isPasswordRevoked: true };
  }

  // This account belongs to another address, and took `email` later through Firebase's own API. Its holder
  // may have an unused custom token, which cannot be revoked, so it loses `email` instead of being claimed.
  if (user) await auth.updateUser(user.uid, { email: `${randomUUID()}@unverified.invalid` });
  return { user: await auth.createUser({ email, emailVerified: true }), isPasswordRevoked: false };
}

/** Signs in the destination's account, which is created if there is none. */
export async function signInWithCode(
  dependencies: SignInDependencies,
  { destination, code }: RequestOf<typeof signInWithCodeContract>,
): Promise<ResponseOf<typeof signInWithCodeContract>> {
  const refusal = await consumeCode(dependencies, destination, code);
  if (refusal) return refusal;

  const resolveAccount = destination.channel === 'email' ? resolveEmailAccount : resolvePhoneAccount;
  const { user, isPasswordRevoked } = await resolveAccount(dependencies, destination.address);
  return {
    status: 'verified',
    customToken: await issueCustomToken(dependencies.auth, user),
    isPasswordRevoked,
  };
}
