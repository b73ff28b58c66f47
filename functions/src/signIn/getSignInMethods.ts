import type { SignInMethods } from '@/domain/account/signInMethods';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { listPasskeys, toPasskeySummary } from '@/functions/src/passkeys/passkeyDocuments';

export async function getSignInMethods(
  { auth, firestore }: ServerDependencies,
  userId: string,
): Promise<SignInMethods> {
  const [user, passkeys] = await Promise.all([auth.getUser(userId), listPasskeys(firestore, userId)]);
  return {
    email: user.email ?? null,
    phoneNumber: user.phoneNumber ?? null,
    hasPassword: user.providerData.some(({ providerId }) => providerId === 'password'),
    passkeys: passkeys.map(toPasskeySummary),
  };
}
