import { CODE_LIFETIME_MS, RESEND_DELAY_MS } from '@/domain/account/signInCode';
import { DAY_MS, HOUR_MS } from '@/domain/localDate';

/** At most `maxCount` attempts in any period of `windowMs`. */
interface SlidingWindowLimit {
  readonly maxCount: number;
  readonly windowMs: number;
}

export const LONGEST_WINDOW_MS = DAY_MS;

export const SEND_LIMITS: readonly SlidingWindowLimit[] = [
  { maxCount: 1, windowMs: RESEND_DELAY_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: LONGEST_WINDOW_MS },
];

/** Failures count per address, so a new code brings no new guesses. */
export const FAILURE_LIMITS: readonly SlidingWindowLimit[] = [
  { maxCount: 5, windowMs: CODE_LIFETIME_MS },
  { maxCount: 10, windowMs: LONGEST_WINDOW_MS },
];

/** Returns how long until `limits` allow another attempt, or 0. `attemptTimes` is in ascending order. */
export function getRetryDelayMs(
  attemptTimes: readonly number[],
  limits: readonly SlidingWindowLimit[],
  now: number,
): number {
  const delays = limits.map(
    ({ maxCount, windowMs }) => (attemptTimes.at(-maxCount) ?? -Infinity) + windowMs - now,
  );
  return Math.max(0, ...delays);
}

export function appendAttempt(attemptTimes: readonly number[], now: number): number[] {
  return [...attemptTimes.filter((time) => time > now - LONGEST_WINDOW_MS), now];
}
