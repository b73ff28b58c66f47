import type { getAccountStatusContract } from '@/domain/account/deletion';
import type { ResponseOf } from '@/domain/callable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { findAuthUser } from '@/functions/src/signIn/authUsers';

import { readDeletionMarker } from './deletionMarkers';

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
