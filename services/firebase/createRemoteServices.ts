import type { RemoteServices } from '@/services/services';

import { createFirebaseAiHistory } from './firebaseAiHistory';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirebaseBackend } from './firebaseBackend';
import { createFirebaseCatalog } from './firebaseCatalog';
import type { FirebaseClient } from './firebaseClient';
import { createFirebaseSyncBackend } from './firebaseSyncBackend';
import { createFirebaseUserDocuments } from './firebaseUserDocuments';

export function createRemoteServices(client: FirebaseClient): RemoteServices {
  return {
    aiHistory: createFirebaseAiHistory(client),
    auth: createFirebaseAuth(client),
    backend: createFirebaseBackend(client),
    catalog: createFirebaseCatalog(client),
    syncBackend: createFirebaseSyncBackend(client),
    userDocuments: createFirebaseUserDocuments(client),
  };
}
