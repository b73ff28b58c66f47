import { FirebaseAuthError } from 'firebase-admin/auth';

import { releaseUserPurchases } from '@/functions/src/billing/releaseUserPurchases';
import { getRevocationReference } from '@/functions/src/common/accountMarkers';
import { deleteQueryResults } from '@/functions/src/common/deleteQueryResults';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { queryUserChallenges } from '@/functions/src/passkeys/passkeyChallenges';
import { queryUserPasskeys } from '@/functions/src/passkeys/passkeyDocuments';
import { removeAuthorContent } from '@/functions/src/publishing/removeAuthorContent';

import { removeAuthorReferences } from './removeAuthorReferences';

export interface PurgeOptions {
  readonly keepsPublishedCourses: boolean;
}

function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/** The first steps of `purgeAccount`: removes the credentials, the purchases and what the user has published. */
export async function closeAccount(
  dependencies: ServerDependencies,
  userId: string,
  options: PurgeOptions,
): Promise<void> {
  const { auth, firestore } = dependencies;
  // First, so that every device is signed out and the address is free even if a later step fails.
  await auth.deleteUser(userId).catch(ignoreMissingUser);

  await deleteQueryResults(queryUserPasskeys(firestore, userId));
  await deleteQueryResults(queryUserChallenges(firestore, userId));
  await getRevocationReference(firestore, userId).delete();
  await releaseUserPurchases(dependencies, userId);
  await removeAuthorContent(dependencies, userId, options);
}

/** Removes everything of `userId` but its deletion marker, which must exist. Every step can be repeated. */
export async function purgeAccount(
  dependencies: ServerDependencies,
  userId: string,
  options: PurgeOptions,
): Promise<void> {
  const { firestore } = dependencies;
  await closeAccount(dependencies, userId, options);
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await removeAuthorReferences(firestore, userId);
}
