import { randomBytes } from 'node:crypto';

import { type DocumentReference, type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';

import { deriveId } from '@/domain/ids';
import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

const CHALLENGE_BYTE_COUNT = 32;
const CHALLENGE_RATE_LIMIT: RateLimit = { action: 'issueChallenge', maxCount: 120, windowMs: HOUR_MS };

/** What a challenge may be used for. */
interface ChallengeScope {
  readonly ceremony: 'registration' | 'authentication';
  /** Null if any user's passkey may answer. */
  readonly userId: string | null;
}

/** `passkeyChallenges/{hash of the challenge}` */
interface ChallengeDocument extends ChallengeScope {
  readonly deleteAt: Timestamp;
}

function getChallengeReference(
  firestore: Firestore,
  challenge: string,
): DocumentReference<ChallengeDocument> {
  return firestore.doc(`passkeyChallenges/${deriveId(challenge)}`) as DocumentReference<ChallengeDocument>;
}

export function queryUserChallenges(firestore: Firestore, userId: string): Query {
  return firestore.collection('passkeyChallenges').where('userId', '==', userId);
}

/** Resolves to null if `requester`, a user id or a client network, has reached its rate limit. */
export async function issueChallenge(
  dependencies: ServerDependencies,
  scope: ChallengeScope,
  requester: string,
): Promise<string | null> {
  if (!(await consumeRateLimit(dependencies, CHALLENGE_RATE_LIMIT, requester))) return null;
  const challenge = randomBytes(CHALLENGE_BYTE_COUNT).toString('base64url');
  const deleteAt = Timestamp.fromMillis(dependencies.getTime() + CHALLENGE_LIFETIME_MS);
  await getChallengeReference(dependencies.firestore, challenge).create({ ...scope, deleteAt });
  return challenge;
}

/** Uses up `challenge`. Resolves to null if it is unknown, used or expired. */
export function consumeChallenge(
  { firestore, getTime }: ServerDependencies,
  challenge: string,
): Promise<ChallengeScope | null> {
  const reference = getChallengeReference(firestore, challenge);
  return firestore.runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (!document) return null;
    transaction.delete(reference);
    return getTime() < document.deleteAt.toMillis() ? document : null;
  });
}
