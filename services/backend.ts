import type { CallableContract, RequestInput, ResponseOf } from '@/domain/callable';

export const BACKEND_ERROR_CODES = [
  'unauthenticated',
  'permission-denied',
  'invalid-argument',
  'not-found',
  'failed-precondition',
  'resource-exhausted',
  'deadline-exceeded',
  // A lost connection or a server fault: the Firebase SDK does not distinguish them.
  'unavailable',
] as const;

export type BackendErrorCode = (typeof BACKEND_ERROR_CODES)[number];

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackendError';
    this.code = code;
  }
}

export interface Backend {
  /** Calls a Cloud Function and validates its response. A failed call rejects with a BackendError. */
  callFunction<Contract extends CallableContract>(
    contract: Contract,
    request: RequestInput<Contract>,
  ): Promise<ResponseOf<Contract>>;
}
