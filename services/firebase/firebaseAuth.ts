import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { type Auth, AuthError, type AuthErrorCode } from '@/services/auth';

import type { FirebaseClient } from './firebaseClient';
import { rejectAfterTimeout } from './rejectAfterTimeout';

const TIMEOUT_MS = 15_000;

const ERROR_CODES: Readonly<Record<string, AuthErrorCode | undefined>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  // Projects with enumeration protection report the first code; others report the next two.
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'user_disabled',
  'auth/too-many-requests': 'rate_limited',
};

async function runAuthRequest(request: Promise<unknown>): Promise<void> {
  try {
    await rejectAfterTimeout(
      request,
      TIMEOUT_MS,
      () => new AuthError('unreachable', `No response within ${TIMEOUT_MS} ms`),
    );
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    throw new AuthError(ERROR_CODES[error.code] ?? 'refused', error.message, { cause: error });
  }
}

function ignoreUnknownUser(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
}

export function createFirebaseAuth({ auth }: FirebaseClient): Auth {
  async function registerUser(email: string, password: string): Promise<void> {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    // The account is usable without verification, so registration does not wait for the mail.
    sendEmailVerification(user).catch((error: unknown) => console.warn('Verification mail failed', error));
  }

  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { id: user.uid, email: user.email, phoneNumber: user.phoneNumber }),
      ),
    registerWithPassword(email, password, locale) {
      auth.languageCode = locale;
      return runAuthRequest(registerUser(email, password));
    },
    signInWithPassword: (email, password) =>
      runAuthRequest(signInWithEmailAndPassword(auth, email, password)),
    signInWithCustomToken: (token) => runAuthRequest(signInWithCustomToken(auth, token)),
    async reauthenticateWithPassword(password) {
      const user = auth.currentUser;
      if (!user?.email) throw new AuthError('invalid_credentials', 'The current user has no email address');
      await runAuthRequest(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
      );
    },
    sendPasswordReset(email, locale) {
      auth.languageCode = locale;
      return runAuthRequest(sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser));
    },
    signOut: () => runAuthRequest(signOut(auth)),
  };
}
