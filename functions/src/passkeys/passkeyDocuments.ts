import type { CollectionReference, DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import type { PasskeySummary } from '@/domain/account/passkeys';
import { deriveId } from '@/domain/ids';

export interface PasskeyCredential {
  /** The authenticator's credential id, in base64url. */
  readonly id: string;
  /** A COSE key, in base64url. */
  readonly publicKey: string;
  /** The signature counter. It stays 0 for a passkey that syncs between devices. */
  readonly counter: number;
}

/** `passkeys/{id}` */
interface PasskeyDocument extends PasskeySummary {
  readonly userId: string;
  readonly credential: PasskeyCredential;
}

function getPasskeyCollection(firestore: Firestore): CollectionReference<PasskeyDocument> {
  return firestore.collection('passkeys') as CollectionReference<PasskeyDocument>;
}

/** The authenticator chooses `credentialId`, which need not be a valid document id. */
export function getPasskeyReference(
  firestore: Firestore,
  credentialId: string,
): DocumentReference<PasskeyDocument> {
  return getPasskeyCollection(firestore).doc(deriveId('passkey', credentialId));
}

export function queryUserPasskeys(firestore: Firestore, userId: string): Query<PasskeyDocument> {
  return getPasskeyCollection(firestore).where('userId', '==', userId);
}

/** The oldest first. */
export async function listPasskeys(firestore: Firestore, userId: string): Promise<PasskeyDocument[]> {
  const { docs } = await queryUserPasskeys(firestore, userId).get();
  return docs.map((passkey) => passkey.data()).sort((first, second) => first.createdAt - second.createdAt);
}

/** Does nothing unless `userId` owns the passkey. */
export async function removePasskey(firestore: Firestore, userId: string, passkeyId: string): Promise<void> {
  const passkey = await getPasskeyCollection(firestore).doc(passkeyId).get();
  if (passkey.data()?.userId === userId) await passkey.ref.delete();
}

export function toPasskeySummary({ id, deviceName, createdAt, lastUsedAt }: PasskeyDocument): PasskeySummary {
  return { id, deviceName, createdAt, lastUsedAt };
}

export function toCredentialDescriptor({ credential }: PasskeyDocument): { type: 'public-key'; id: string } {
  return { type: 'public-key', id: credential.id };
}
