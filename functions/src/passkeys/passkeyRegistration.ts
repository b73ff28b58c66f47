import {
  type finishPasskeyRegistrationContract,
  MAX_PASSKEY_COUNT,
  type startPasskeyRegistrationContract,
} from '@/domain/account/passkeys';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import type { Caller } from '@/functions/src/common/authenticateCaller';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import { recordCustomSignIn } from '@/functions/src/signIn/authUsers';
import { hasRecentSignIn } from '@/functions/src/signIn/reauthentication';

import { CHALLENGE_LIFETIME_MS, consumeChallenge, issueChallenge } from './passkeyChallenges';
import type { PasskeyDependencies } from './passkeyDependencies';
import {
  getPasskeyReference,
  listPasskeys,
  queryUserPasskeys,
  toCredentialDescriptor,
  toPasskeySummary,
} from './passkeyDocuments';

const COSE_ALGORITHMS = { ES256: -7, RS256: -257 };

type RegistrationOutcome = ResponseOf<typeof finishPasskeyRegistrationContract>;

export async function startPasskeyRegistration(
  dependencies: PasskeyDependencies,
  caller: Caller,
): Promise<ResponseOf<typeof startPasskeyRegistrationContract>> {
  const { auth, firestore, getTime } = dependencies;
  const { userId } = caller;
  const [user, passkeys] = await Promise.all([auth.getUser(userId), listPasskeys(firestore, userId)]);
  if (passkeys.length >= MAX_PASSKEY_COUNT) return { status: 'passkey_limit' };
  // Otherwise, whoever registered another person's address would keep a passkey after its owner's password reset.
  if (user.email && !user.emailVerified) return { status: 'unverified_email' };
  if (!hasRecentSignIn(caller, getTime())) return { status: 'reauthentication_required' };

  await recordCustomSignIn(auth, user);
  const challenge = await issueChallenge(dependencies, { ceremony: 'registration', userId }, userId);
  if (!challenge) return { status: 'rate_limited' };

  const accountName = user.email ?? user.phoneNumber ?? userId;
  return {
    status: 'ready',
    options: {
      challenge,
      rp: { id: dependencies.getRelyingParty().id, name: 'Wordtide' },
      user: { id: Buffer.from(userId).toString('base64url'), name: accountName, displayName: accountName },
      pubKeyCredParams: Object.values(COSE_ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
      excludeCredentials: passkeys.map(toCredentialDescriptor),
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
      attestation: 'none',
      timeout: CHALLENGE_LIFETIME_MS,
    },
  };
}

export async function finishPasskeyRegistration(
  dependencies: PasskeyDependencies,
  userId: string,
  { challenge, attestation, deviceName }: RequestOf<typeof finishPasskeyRegistrationContract>,
): Promise<RegistrationOutcome> {
  const { firestore, getTime } = dependencies;
  const scope = await consumeChallenge(dependencies, challenge);
  if (scope?.ceremony !== 'registration' || scope.userId !== userId) return { status: 'passkey_failed' };

  const verifier = await dependencies.loadPasskeyVerifier();
  const credential = await verifier.verifyAttestation(attestation, challenge);
  if (!credential) return { status: 'passkey_failed' };

  const reference = getPasskeyReference(firestore, credential.id);
  return runUserTransaction<RegistrationOutcome>(firestore, userId, async (transaction) => {
    if ((await transaction.get(reference)).exists) return { status: 'passkey_exists' };
    const passkeys = await transaction.get(queryUserPasskeys(firestore, userId));
    if (passkeys.size >= MAX_PASSKEY_COUNT) return { status: 'passkey_limit' };

    const passkey = {
      id: reference.id,
      userId,
      credential,
      deviceName,
      createdAt: getTime(),
      lastUsedAt: null,
    };
    transaction.create(reference, passkey);
    return { status: 'registered', passkey: toPasskeySummary(passkey) };
  });
}
