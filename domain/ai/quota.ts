import { z } from 'zod';

import { DAILY_AI_REQUEST_LIMITS } from '@/domain/billing/planLimits';
import { type Entitlement, isCatalogWide, isEntitlementActive } from '@/domain/entitlement';
import {
  addDays,
  getDayStartTime,
  getLocalDate,
  type LocalDate,
  localDateSchema,
  timestampSchema,
} from '@/domain/localDate';

export const quotaTierSchema = z.enum(['free', 'intro', 'premium']);

export type QuotaTier = z.infer<typeof quotaTierSchema>;

/** A refunded request still costs the operator a model call. */
export const DAILY_REFUND_LIMITS: Readonly<Record<QuotaTier, number>> = { free: 30, intro: 30, premium: 100 };

export const aiUsageSchema = z.object({
  date: localDateSchema,
  /** Answered requests and requests in progress. */
  count: z.int(),
  refundCount: z.int(),
  /** The end of `date` in the time zone of its first request. */
  resetsAt: timestampSchema,
  /** The end of the following date in that time zone. */
  earliestNextResetAt: timestampSchema,
});

/** `users/{userId}/aiUsage/{date}`. Without its reset times, `date` is taken in the caller's time zone. */
export const storedAiUsageSchema = aiUsageSchema.partial().required({ date: true, count: true });

export type AiUsage = Readonly<z.infer<typeof aiUsageSchema>>;
export type StoredAiUsage = Readonly<z.infer<typeof storedAiUsageSchema>>;

export interface AiQuota {
  readonly tier: QuotaTier;
  readonly usage: AiUsage;
}

export function getQuotaTier(entitlements: readonly Entitlement[], now: number): QuotaTier {
  const activeEntitlements = entitlements.filter(
    (entitlement) => isCatalogWide(entitlement) && isEntitlementActive(entitlement, now),
  );
  if (activeEntitlements.length === 0) return 'free';
  return activeEntitlements.every(({ kind }) => kind === 'intro') ? 'intro' : 'premium';
}

export function getRemainingRequestCount({ tier, usage }: AiQuota): number {
  return Math.max(0, DAILY_AI_REQUEST_LIMITS[tier] - usage.count);
}

function createUsage(date: LocalDate, timeZone: string): AiUsage {
  return {
    date,
    count: 0,
    refundCount: 0,
    resetsAt: getDayStartTime(addDays(date, 1), timeZone),
    earliestNextResetAt: getDayStartTime(addDays(date, 2), timeZone),
  };
}

/**
 * Returns the counter that a request at `now` belongs to. The client chooses `timeZone`, so a counter keeps
 * its reset time, and the next one resets at least a day later: a change of zone never advances a reset.
 */
export function getCurrentUsage(latestUsage: StoredAiUsage | null, now: number, timeZone: string): AiUsage {
  let usage = createUsage(getLocalDate(now, timeZone), timeZone);
  if (!latestUsage) return usage;

  const previousUsage = { ...createUsage(latestUsage.date, timeZone), ...latestUsage };
  if (now < previousUsage.resetsAt) return previousUsage;
  while (usage.date <= previousUsage.date || usage.resetsAt < previousUsage.earliestNextResetAt) {
    usage = createUsage(addDays(usage.date, 1), timeZone);
  }
  return usage;
}
