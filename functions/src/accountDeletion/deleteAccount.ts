import type { Firestore } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import type { deleteAccountContract } from '@/domain/account/deletion';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { authenticateCaller } from '@/functions/src/common/authenticateCaller';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { hasRecentSignIn } from '@/functions/src/signIn/reauthentication';

import { markDeletionPending, readDeletionMarker } from './deletionMarkers';
import { closeAccount, purgeAccount } from './purgeAccount';

/** The Admin SDK starts at 500 deletions a second, and the app waits 60 seconds for the response. */
const MAX_IMMEDIATE_PURGE_COUNT = 20_000;

async function isTooLargeToPurgeNow(firestore: Firestore, userId: string): Promise<boolean> {
  let remainingCount = MAX_IMMEDIATE_PURGE_COUNT;
  for (const collectionName of ['reviewLogs', 'reviewItems', 'cards']) {
    const query = firestore.collection(`users/${userId}/${collectionName}`).limit(remainingCount + 1);
    remainingCount -= (await query.count().get()).data().count;
    if (remainingCount < 0) return true;
  }
  return false;
}

/** The only function that accepts a deleted account's ID token: a repeated call resumes the first one. */
export async function deleteAccount(
  dependencies: ServerDependencies,
  { removesPublishedCourses }: RequestOf<typeof deleteAccountContract>,
  context: CallableRequest,
): Promise<ResponseOf<typeof deleteAccountContract>> {
  const { firestore, getTime } = dependencies;
  if (!context.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  const userId = context.auth.uid;
  const requestedOptions = { keepsPublishedCourses: !removesPublishedCourses };

  const marker = await readDeletionMarker(firestore, userId);
  if (marker) {
    await purgeAccount(dependencies, userId, marker.pending ?? requestedOptions);
    return {};
  }

  const caller = await authenticateCaller(firestore, context);
  if (!hasRecentSignIn(caller, getTime())) return { status: 'reauthentication_required' };
  await markDeletionPending(dependencies, userId, requestedOptions);
  // finishPendingDeletions removes the documents of an account that is only closed here.
  const removeAccount = (await isTooLargeToPurgeNow(firestore, userId)) ? closeAccount : purgeAccount;
  await removeAccount(dependencies, userId, requestedOptions);
  return {};
}
