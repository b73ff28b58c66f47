import { AuthError, type AuthErrorCode } from '@/services/auth';
import { BackendError } from '@/services/backend';
import { PasskeyError, type PasskeyErrorCode } from '@/services/passkeys';

export type SignInErrorCode =
  | AuthErrorCode
  | PasskeyErrorCode
  | 'unsupported_region'
  | 'delivery_failed'
  | 'wrong_code'
  | 'expired_code'
  | 'passkey_limit'
  | 'passkey_unknown';

/** A failed step of signing in, whichever service refused it. */
export class SignInError extends Error {
  readonly code: SignInErrorCode;
  /** Set if the server reported when a `rate_limited` step can be repeated. */
  readonly retryAfterMs: number | undefined;

  constructor(code: SignInErrorCode, message: string, options?: ErrorOptions & { retryAfterMs?: number }) {
    super(message, options);
    this.name = 'SignInError';
    this.code = code;
    this.retryAfterMs = options?.retryAfterMs;
  }
}

export function createRefusalError(response: {
  status: SignInErrorCode;
  retryAfterMs?: number;
}): SignInError {
  const { status, retryAfterMs } = response;
  return new SignInError(status, `The server responded with the status ${status}`, { retryAfterMs });
}

function getErrorCode(error: unknown): SignInErrorCode {
  if (error instanceof AuthError || error instanceof PasskeyError) return error.code;
  const isUnreachable =
    error instanceof BackendError && ['unavailable', 'deadline-exceeded'].includes(error.code);
  return isUnreachable ? 'unreachable' : 'refused';
}

export function toSignInError(error: unknown): SignInError {
  if (error instanceof SignInError) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new SignInError(getErrorCode(error), message, { cause: error });
}
