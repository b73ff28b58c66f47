import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import type { deleteAccountContract, getAccountStatusContract } from '@/domain/account/deletion';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { authenticateCaller } from '@/functions/src/common/authenticateCaller';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { findAuthUser } from '@/functions/src/signIn/authUsers';
import { hasRecentSignIn } from '@/functions/src/signIn/reauthentication';

import { markDeletionPending, readDeletionMarker } from './deletionMarkers';
import { purgeAccount } from './purgeAccount';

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
  if (!marker) {
    const caller = await authenticateCaller(firestore, context);
    if (!hasRecentSignIn(caller, getTime())) return { status: 'reauthentication_required' };
    await markDeletionPending(dependencies, userId, requestedOptions);
  }
  await purgeAccount(dependencies, userId, marker?.pending ?? requestedOptions);
  return {};
}

/** The Auth user decides once the marker has expired. */
export async function getAccountStatus(
  { auth, firestore }: ServerDependencies,
  userId: string,
): Promise<ResponseOf<typeof getAccountStatusContract>> {
  const [marker, user] = await Promise.all([
    readDeletionMarker(firestore, userId),
    findAuthUser(auth, { uid: userId }),
  ]);
  return { status: user && !marker ? 'active' : 'deleted' };
}
