import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';

import type { UserDocument, UserDocuments } from '@/services/userDocuments';

import type { FirebaseClient } from './firebaseClient';
import { runBackendRequest } from './runBackendRequest';

const PAGE_SIZE = 500;

function toUserDocument(snapshot: QueryDocumentSnapshot): UserDocument {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

export function createFirebaseUserDocuments(client: FirebaseClient): UserDocuments {
  return {
    async listDocuments(userId, collectionPath, cursor) {
      const pageQuery = query(
        collection(client.firestore, 'users', userId, collectionPath),
        orderBy(documentId()),
        ...(cursor === null ? [] : [startAfter(cursor)]),
        limit(PAGE_SIZE),
      );
      const { docs } = await runBackendRequest(client, getDocs(pageQuery));
      return {
        documents: docs.map(toUserDocument),
        nextCursor: docs.length === PAGE_SIZE ? docs[PAGE_SIZE - 1].id : null,
      };
    },
  };
}
