import type { RedemptionResult } from '@/domain/billing/accessCode';
import { listActiveEntitlements } from '@/domain/billing/accessStatus';
import type { Entitlement } from '@/domain/entitlement';
import { deriveId } from '@/domain/ids';
import { DAY_MS, HOUR_MS, MAX_TIMESTAMP } from '@/domain/localDate';
import { getEntitlementCollection } from '@/functions/src/billing/billingDocuments';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { type AccessCodeTerms, getAccessCodeDocument, getAccessCodeStatus } from './accessCodeDocuments';

export const REDEMPTION_LIMIT: RateLimit = { action: 'redeemCode', maxCount: 10, windowMs: HOUR_MS };

/** A code's days are added to what remains of earlier codes for the same courses. */
function getEndTime(
  { grantsKind, courseId = null, days }: AccessCodeTerms,
  entitlements: readonly Entitlement[],
  now: number,
): number | null {
  if (grantsKind === 'purchase') return null;
  const earlierEndTimes = listActiveEntitlements({ entitlements, now })
    .filter((entitlement) => entitlement.kind === 'code' && entitlement.courseId === courseId)
    .map(({ endsAt }) => endsAt ?? now);
  return Math.min(Math.max(now, ...earlierEndTimes) + days * DAY_MS, MAX_TIMESTAMP);
}

/** `code` is trimmed and in upper case. */
export async function redeemCode(
  dependencies: ServerDependencies,
  code: string,
  userId: string,
): Promise<RedemptionResult> {
  const { firestore, getTime } = dependencies;
  if (!(await consumeRateLimit(dependencies, REDEMPTION_LIMIT, userId))) return { status: 'rate_limited' };

  const codeDocument = getAccessCodeDocument(firestore, code);
  if (!codeDocument) return { status: 'unknown' };
  const entitlementCollection = getEntitlementCollection(firestore, userId);
  const entitlementId = deriveId('accessCode', code);

  return runUserTransaction(firestore, userId, async (transaction): Promise<RedemptionResult> => {
    const accessCode = (await transaction.get(codeDocument)).data();
    if (!accessCode) return { status: 'unknown' };
    const { docs } = await transaction.get(entitlementCollection);
    if (docs.some(({ id }) => id === entitlementId)) return { status: 'already_redeemed' };

    const now = getTime();
    const status = getAccessCodeStatus(accessCode, now);
    if (status !== 'available') return { status };

    const existingEntitlements = docs.map((snapshot) => snapshot.data());
    const entitlement: Entitlement = {
      id: entitlementId,
      userId,
      kind: accessCode.grantsKind,
      courseId: accessCode.courseId ?? null,
      startsAt: now,
      endsAt: getEndTime(accessCode, existingEntitlements, now),
      state: 'active',
    };
    transaction.update(codeDocument, { uses: accessCode.uses + 1 });
    transaction.set(entitlementCollection.doc(entitlementId), entitlement);
    return { status: 'redeemed', entitlement };
  });
}
