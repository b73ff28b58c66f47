import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** What every function needs. A feature extends it with the interfaces that only that feature calls. */
export interface ServerDependencies {
  readonly firestore: Firestore;
  readonly auth: Auth;
  /** Epoch milliseconds. */
  readonly getTime: () => number;
}
