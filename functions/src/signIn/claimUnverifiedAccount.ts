import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { UserRecord } from 'firebase-admin/auth';

import { getRevocationReference } from '@/functions/src/common/accountMarkers';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

/** The resolution of a token's `auth_time` and of Firebase's revocation time. */
const AUTH_TIME_RESOLUTION_MS = 1000;

/** The prefix has every character class that a project's password policy can require. */
function createRandomPassword(): string {
  return `aA1!${randomBytes(18).toString('base64url')}`;
}

/**
 * Hands `user` to the person who has just proved ownership of `email`. Anyone could have registered that
 * address, so the password and every auth session end. `emailVerified` is set last, so that the next code
 * repeats a run that was interrupted.
 */
export async function claimUnverifiedAccount(
  { auth, firestore, getTime }: ServerDependencies,
  user: UserRecord,
  email: string,
): Promise<UserRecord> {
  const providerIds = user.providerData.map(({ providerId }) => providerId);
  await auth.updateUser(user.uid, {
    password: createRandomPassword(),
    providersToUnlink: providerIds.filter((providerId) => providerId !== 'password'),
  });

  // Separates the last sign-in with the old password from the owner's, which could share one `auth_time`.
  await setTimeout(AUTH_TIME_RESOLUTION_MS);
  const revokedAt = Math.floor(getTime() / AUTH_TIME_RESOLUTION_MS) * AUTH_TIME_RESOLUTION_MS;
  await auth.revokeRefreshTokens(user.uid);
  await getRevocationReference(firestore, user.uid).set({ revokedAt });
  return auth.updateUser(user.uid, { email, emailVerified: true });
}
