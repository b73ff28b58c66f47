import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';

import { releaseUserPurchases } from '@/functions/src/billing/releaseUserPurchases';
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

async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** Removes everything of `userId` but its deletion marker, which must exist. Every step can be repeated. */
export async function purgeAccount(
  dependencies: ServerDependencies,
  userId: string,
  options: PurgeOptions,
): Promise<void> {
  const { auth, firestore } = dependencies;
  // First, so that every device is signed out and the address is free even if a later step fails.
  await auth.deleteUser(userId).catch(ignoreMissingUser);

  await deleteDocuments(queryUserPasskeys(firestore, userId));
  await deleteDocuments(queryUserChallenges(firestore, userId));
  await firestore.doc(`sessionRevocations/${userId}`).delete();
  await releaseUserPurchases(dependencies, userId);
  // Before the catalog: a publishCourse call in flight withdraws its course if the source has gone.
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await removeAuthorContent(dependencies, userId, options);
  await removeAuthorReferences(firestore, userId);
}
