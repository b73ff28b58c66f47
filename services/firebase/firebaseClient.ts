import type { FirebaseApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/callable';

export interface FirebaseClient {
  readonly auth: Auth;
  /** The Lite SDK keeps no cache and no write queue, so a request either reaches the server or rejects. */
  readonly firestore: Firestore;
  readonly functions: Functions;
}

export function createFirebaseClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
