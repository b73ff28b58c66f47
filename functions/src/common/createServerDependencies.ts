import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerDependencies } from './serverDependencies';

/** Call once per `app`: Firestore accepts its settings only before first use. */
export function createServerDependencies(app: App): ServerDependencies {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { firestore, auth: getAuth(app), getTime: () => Date.now() };
}
