import { FirebaseError } from 'firebase/app';

import { BACKEND_ERROR_CODES, BackendError } from '@/services/backend';

import type { FirebaseClient } from './firebaseClient';
import { rejectAfterTimeout } from './rejectAfterTimeout';

export const DEFAULT_TIMEOUT_MS = 30_000;

function toBackendError(error: FirebaseError): BackendError {
  const code = BACKEND_ERROR_CODES.find((knownCode) => error.code.endsWith(knownCode)) ?? 'unavailable';
  return new BackendError(code, error.message, { cause: error });
}

/** The Auth SDK signs the user out if the refresh shows that the auth session was revoked or has expired. */
function refreshIdToken({ auth }: FirebaseClient): void {
  auth.currentUser
    ?.getIdToken(true)
    .catch((error: unknown) => console.warn('ID token refresh failed', error));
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
    if (['unauthenticated', 'permission-denied'].includes(backendError.code)) refreshIdToken(client);
    throw backendError;
  }
}
