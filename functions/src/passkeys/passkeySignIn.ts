import type { finishPasskeySignInContract, startPasskeySignInContract } from '@/domain/account/passkeys';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { findAuthUser, issueCustomToken } from '@/functions/src/signIn/authUsers';

import { CHALLENGE_LIFETIME_MS, consumeChallenge, issueChallenge } from './passkeyChallenges';
import type { PasskeyDependencies } from './passkeyDependencies';
import { getPasskeyReference, listPasskeys, toCredentialDescriptor } from './passkeyDocuments';

/** `userId` limits the challenge to that user's passkeys. With null, the authenticator offers all that it holds. */
export async function startPasskeySignIn(
  dependencies: PasskeyDependencies,
  userId: string | null,
  clientNetwork: string,
): Promise<ResponseOf<typeof startPasskeySignInContract>> {
  const scope = { ceremony: 'authentication', userId } as const;
  const challenge = await issueChallenge(dependencies, scope, userId ?? clientNetwork);
  if (!challenge) return { status: 'rate_limited' };

  const passkeys = userId ? await listPasskeys(dependencies.firestore, userId) : [];
  return {
    status: 'ready',
    options: {
      challenge,
      rpId: dependencies.getRelyingParty().id,
      allowCredentials: passkeys.map(toCredentialDescriptor),
      userVerification: 'required',
      timeout: CHALLENGE_LIFETIME_MS,
    },
  };
}

export async function finishPasskeySignIn(
  dependencies: PasskeyDependencies,
  { challenge, assertion }: RequestOf<typeof finishPasskeySignInContract>,
): Promise<ResponseOf<typeof finishPasskeySignInContract>> {
  const { auth, firestore, getTime } = dependencies;
  const scope = await consumeChallenge(dependencies, challenge);
  if (scope?.ceremony !== 'authentication') return { status: 'passkey_failed' };

  const reference = getPasskeyReference(firestore, assertion.id);
  const passkey = (await reference.get()).data();
  if (!passkey || (scope.userId !== null && scope.userId !== passkey.userId)) {
    return { status: 'passkey_unknown' };
  }

  const verifier = await dependencies.loadPasskeyVerifier();
  const counter = await verifier.verifyAssertion(assertion, challenge, passkey.credential);
  if (counter === null) return { status: 'passkey_failed' };

  // A deletion in progress removes the Auth user before the passkeys.
  const user = await findAuthUser(auth, { uid: passkey.userId });
  if (!user) return { status: 'passkey_unknown' };

  await reference.update({ 'credential.counter': counter, lastUsedAt: getTime() });
  return { status: 'verified', customToken: await issueCustomToken(auth, user) };
}
