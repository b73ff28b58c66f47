import type { RefusalReason } from '@/domain/ai/contracts';

/** A failure for which the app has more specific advice than "try again". */
export class RefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
  }
}
