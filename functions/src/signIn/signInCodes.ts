import { createHmac, randomInt } from 'node:crypto';

import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  type CodeDestination,
  type CodeRefusal,
  type RateLimited,
} from '@/domain/account/signInCode';

import {
  appendAttempt,
  FAILURE_LIMITS,
  getRetryDelayMs,
  LONGEST_WINDOW_MS,
  SEND_LIMITS,
} from './attemptLimits';
import type { SignInDependencies } from './signInDependencies';

/** `signInCodes/{HMAC of the address}`. It holds neither the address nor the code. */
interface SignInCodeDocument {
  /** Null once the code has been used. */
  readonly codeHash: string | null;
  readonly expiresAt: number;
  readonly sendTimes: number[];
  readonly failureTimes: number[];
  readonly deleteAt: Timestamp;
}

/** Keyed, because an unkeyed hash of six digits or of a phone number can be reversed by enumeration. */
function hashValues({ getCodeHashKey }: SignInDependencies, ...values: readonly string[]): string {
  return createHmac('sha256', getCodeHashKey()).update(JSON.stringify(values)).digest('hex');
}

function getCodeReference(
  dependencies: SignInDependencies,
  address: string,
): DocumentReference<SignInCodeDocument> {
  const path = `signInCodes/${hashValues(dependencies, address)}`;
  return dependencies.firestore.doc(path) as DocumentReference<SignInCodeDocument>;
}

/** Creates a code, which replaces the destination's earlier one. */
export function issueCode(
  dependencies: SignInDependencies,
  { address }: CodeDestination,
): Promise<{ status: 'issued'; code: string } | RateLimited> {
  const reference = getCodeReference(dependencies, address);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const { sendTimes = [], failureTimes = [] } = (await transaction.get(reference)).data() ?? {};
    const now = dependencies.getTime();
    const retryAfterMs = Math.max(
      getRetryDelayMs(sendTimes, SEND_LIMITS, now),
      getRetryDelayMs(failureTimes, FAILURE_LIMITS, now),
    );
    if (retryAfterMs > 0) return { status: 'rate_limited', retryAfterMs };

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAt = now + CODE_LIFETIME_MS;
    transaction.set(reference, {
      codeHash: hashValues(dependencies, address, code),
      expiresAt,
      sendTimes: appendAttempt(sendTimes, now),
      failureTimes,
      deleteAt: Timestamp.fromMillis(expiresAt + LONGEST_WINDOW_MS),
    });
    return { status: 'issued', code };
  });
}

/** Uses up `code` and resolves to null if it is the destination's current code. */
export function consumeCode(
  dependencies: SignInDependencies,
  { address }: CodeDestination,
  code: string,
): Promise<CodeRefusal | null> {
  const reference = getCodeReference(dependencies, address);

  // A refusal is returned, not thrown: throwing would roll back the count of failures.
  return dependencies.firestore.runTransaction<CodeRefusal | null>(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    const now = dependencies.getTime();
    if (!document?.codeHash || now >= document.expiresAt) return { status: 'expired_code' };
    const retryAfterMs = getRetryDelayMs(document.failureTimes, FAILURE_LIMITS, now);
    if (retryAfterMs > 0) return { status: 'rate_limited', retryAfterMs };

    if (hashValues(dependencies, address, code) !== document.codeHash) {
      transaction.update(reference, { failureTimes: appendAttempt(document.failureTimes, now) });
      return { status: 'wrong_code' };
    }
    transaction.update(reference, { codeHash: null, failureTimes: [] });
    return null;
  });
}
