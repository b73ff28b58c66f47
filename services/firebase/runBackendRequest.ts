import { FirebaseError } from 'firebase/app';

import { BACKEND_ERROR_CODES, BackendError } from '@/services/backend';

import type { FirebaseClient } from './firebaseClient';
import { rejectAfterTimeout } from './rejectAfterTimeout';

export const DEFAULT_TIMEOUT_MS = 30_000;

function toBackendError(error: FirebaseError): BackendError {
  const code = BACKEND_ERROR_CODES.find((knownCode) => error.code.endsWith(knownCode)) ?? 'unavailable';
  return new BackendError(code, error.message, { cause: error });
}

/** Ends the auth session if refreshing its ID token shows that it was revoked or its account deleted. */
async function verifyAuthSession({ auth }: FirebaseClient): Promise<void> {
  const user = auth.currentUser;
  try {
    await user?.getIdToken(true);
  } catch (error) {
    // The Auth SDK signs out by itself only for a disabled user or an expired token.
    const isTokenInvalid = error instanceof FirebaseError && error.code === 'auth/invalid-refresh-token';
    if (isTokenInvalid && auth.currentUser === user) await auth.signOut();
    else if (auth.currentUser) console.warn('ID token refresh failed', error);
  }
}

/** Awaits a Firestore or callable request with a timeout, and converts its failure to a BackendError. */
export async function runBackendRequest<Result>(
  client: FirebaseClient,
  request: Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await rejectAfterTimeout(
      request,
      timeoutMs,
      () => new BackendError('deadline-exceeded', `No response within ${timeoutMs} ms`),
    );
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const backendError = toBackendError(error);
    if (['unauthenticated', 'permission-denied'].includes(backendError.code)) void verifyAuthSession(client);
    throw backendError;
  }
}
