import type { RedemptionResult } from '@/domain/billing/accessCode';
import { listActiveEntitlements } from '@/domain/billing/accessStatus';
import { type Entitlement, isFromAccessCode } from '@/domain/entitlement';
import { deriveId } from '@/domain/ids';
import { DAY_MS, HOUR_MS, MAX_TIMESTAMP } from '@/domain/localDate';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';
import { parseDocuments } from '@/functions/src/common/parseDocuments';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import {
  getEntitlementCollection,
  parseEntitlements,
  queryApplicableEntitlements,
} from '@/functions/src/entitlements/entitlementDocuments';

import {
  accessCodeSchema,
  type AccessCodeTerms,
  getAccessCodeDocument,
  getAccessCodeStatus,
} from './accessCodeDocuments';

const REDEMPTION_LIMIT: RateLimit = { action: 'redeemCode', maxCount: 10, windowMs: HOUR_MS };

/** A code's days are added to what remains of earlier codes for the same courses. */
function getEndTime(
  { grantsKind, courseId = null, days }: AccessCodeTerms,
  entitlements: readonly Entitlement[],
  now: number,
): number | null {
  if (grantsKind === 'purchase') return null;
  const earlierEndTimes = listActiveEntitlements({ entitlements, now })
    .filter((entitlement) => isFromAccessCode(entitlement) && entitlement.courseId === courseId)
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
  const entitlementDocument = getEntitlementCollection(firestore, userId).doc(deriveId('accessCode', code));

  return runUserTransaction(firestore, userId, async (transaction): Promise<RedemptionResult> => {
    const codeSnapshot = await transaction.get(codeDocument);
    const [accessCode] = codeSnapshot.exists ? parseDocuments([codeSnapshot], accessCodeSchema) : [];
    if (!accessCode) return { status: 'unknown' };
    if ((await transaction.get(entitlementDocument)).exists) return { status: 'already_redeemed' };

    const now = getTime();
    const status = getAccessCodeStatus(accessCode, now);
    if (status !== 'available') return { status };

    const { docs } = await transaction.get(queryApplicableEntitlements(firestore, userId, null));
    const entitlement: Entitlement = {
      id: entitlementDocument.id,
      userId,
      kind: accessCode.grantsKind,
      courseId: accessCode.courseId ?? null,
      startsAt: now,
      endsAt: getEndTime(accessCode, parseEntitlements(docs, userId), now),
      state: 'active',
      isRedeemed: true,
    };
    transaction.update(codeDocument, { uses: accessCode.uses + 1 });
    transaction.set(entitlementDocument, entitlement);
    return { status: 'redeemed', entitlement };
  });
}
