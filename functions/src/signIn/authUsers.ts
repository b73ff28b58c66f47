import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

export async function findAuthUser(auth: Auth, identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

/** Whether `user` ever had a passkey or a custom token. Both need an address that the user has verified. */
export function hasUsedCustomSignIn(user: UserRecord): boolean {
  return user.customClaims?.hasUsedCustomSignIn === true;
}

export async function recordCustomSignIn(auth: Auth, user: UserRecord): Promise<void> {
  if (hasUsedCustomSignIn(user)) return;
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, hasUsedCustomSignIn: true });
}

/** Takes a record, not a uid, because signing in with a custom token would recreate a deleted user. */
export async function issueCustomToken(auth: Auth, user: UserRecord): Promise<string> {
  await recordCustomSignIn(auth, user);
  return auth.createCustomToken(user.uid);
}
