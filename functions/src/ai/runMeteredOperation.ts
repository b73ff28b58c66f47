import { setTimeout } from 'node:timers/promises';

import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { AiFailure, AiSuccess } from '@/domain/ai/contracts';
import { getQuotaTier } from '@/domain/ai/quota';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { readApplicableEntitlements } from '@/functions/src/entitlements/entitlementDocuments';

import { type AiOperation, runWithinDeadline } from './aiOperation';
import { RefusalError } from './RefusalError';
import { completeRequest, refundRequest, type Reservation, reserveRequest } from './reservations';

const POLL_INTERVAL_MS = 1000;

/** A retry that arrives while the first attempt is running waits for that attempt's outcome. */
async function waitForReservation(
  dependencies: ServerDependencies,
  operation: AiOperation,
): Promise<Reservation> {
  const entitlements = await readApplicableEntitlements(dependencies.firestore, operation.userId, null);
  const tier = getQuotaTier(entitlements, dependencies.getTime());
  while (!operation.signal.aborted) {
    const reservation = await reserveRequest(dependencies, operation, tier);
    if (reservation) return reservation;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { status: 'refused', reason: 'no_reply' };
}

/**
 * Charges one request, runs `produceResult` and commits the writes that it added to `batch`. Any failure
 * refunds the request and writes nothing else. A repeated operation gets the stored result.
 */
export async function runMeteredOperation<Result extends object>(
  dependencies: ServerDependencies,
  operation: AiOperation,
  produceResult: (batch: WriteBatch) => Promise<Result>,
): Promise<(AiSuccess & Result) | AiFailure> {
  const { firestore } = dependencies;
  const reservation = await waitForReservation(dependencies, operation);
  if (reservation.status === 'completed') {
    return { ...(reservation.result as Result), status: 'ok', usage: reservation.usage };
  }
  if (reservation.status !== 'reserved') return reservation;

  try {
    const batch = firestore.batch();
    const result = await runWithinDeadline(operation, () => produceResult(batch));
    await completeRequest(firestore, operation, batch, result);
    return { ...result, status: 'ok', usage: reservation.usage };
  } catch (error) {
    logger.warn(`Refunding AI operation ${operation.id}: ${String(error)}`);
    await refundRequest(firestore, operation, reservation.usageDate);
    return { status: 'refused', reason: error instanceof RefusalError ? error.reason : 'no_reply' };
  }
}
