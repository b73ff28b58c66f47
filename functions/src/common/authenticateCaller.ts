import type { Firestore } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import { getDeletionMarkerCollection, getRevocationReference } from './accountMarkers';

export interface Caller {
  readonly userId: string;
  /** When the user last presented a credential, in epoch milliseconds with a resolution of one second. */
  readonly signedInAt: number;
  /** The request's Host header. */
  readonly requestHost: string | undefined;
}

/** An ID token stays valid for an hour after its account is deleted or revoked, and onCall checks neither. */
export async function authenticateCaller(
  firestore: Firestore,
  { auth, rawRequest }: CallableRequest,
): Promise<Caller> {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');

  const caller = {
    userId: auth.uid,
    signedInAt: auth.token.auth_time * 1000,
    requestHost: rawRequest.headers.host,
  };
  const [deletionMarker, revocation] = await firestore.getAll(
    getDeletionMarkerCollection(firestore).doc(caller.userId),
    getRevocationReference(firestore, caller.userId),
  );
  if (deletionMarker.exists) throw new HttpsError('unauthenticated', 'The account has been deleted');
  if (revocation.exists && caller.signedInAt < revocation.get('revokedAt')) {
    throw new HttpsError('unauthenticated', 'The ID token has an auth_time before revokedAt');
  }
  return caller;
}
