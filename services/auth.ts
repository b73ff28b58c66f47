export interface AuthUser {
  readonly id: string;
  readonly email: string | null;
  readonly phoneNumber: string | null;
}

export type AuthErrorCode =
  | 'unreachable'
  | 'invalid_credentials'
  | 'invalid_email'
  | 'email_in_use'
  | 'weak_password'
  | 'user_disabled'
  | 'rate_limited'
  // Any other refusal. The error's message holds the service's own text.
  | 'refused';

export class AuthError extends Error {
  readonly code: AuthErrorCode;

  constructor(code: AuthErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AuthError';
    this.code = code;
  }
}

/** Every asynchronous method rejects with an AuthError. `locale` selects the language of the service's mail. */
export interface Auth {
  /** Reports the current user once it is known, and after each change. Returns the unsubscribe function. */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  registerWithPassword(email: string, password: string, locale: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithCustomToken(token: string): Promise<void>;
  /** Renews the current user's sign-in. It cannot switch to another account. */
  reauthenticateWithPassword(password: string): Promise<void>;
  /** Resolves for an unknown address too, so that the result reveals no account. */
  sendPasswordReset(email: string, locale: string): Promise<void>;
  signOut(): Promise<void>;
}
