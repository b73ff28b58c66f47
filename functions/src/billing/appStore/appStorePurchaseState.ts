import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  Status,
} from '@apple/app-store-server-library';

import type { PurchaseState, PurchaseStatus } from '@/functions/src/billing/storeGateway';

export function getNonConsumableState(transaction: JWSTransactionDecodedPayload): PurchaseState {
  return {
    status: transaction.revocationDate === undefined ? 'active' : 'ended',
    purchasedAt: transaction.purchaseDate ?? null,
    endsAt: transaction.revocationDate ?? null,
    isTrial: false,
    isTest: transaction.environment !== Environment.PRODUCTION,
    accountToken: transaction.appAccountToken || null,
  };
}

function getSubscriptionStatus(
  status: Status | undefined,
  { autoRenewStatus }: JWSRenewalInfoDecodedPayload,
): PurchaseStatus {
  switch (status) {
    case Status.ACTIVE:
      return autoRenewStatus === AutoRenewStatus.OFF ? 'cancelled' : 'active';
    case Status.BILLING_GRACE_PERIOD:
      return 'grace_period';
    case Status.BILLING_RETRY:
      return 'on_hold';
    default:
      return 'ended';
  }
}

/** `transaction` is the subscription's latest. */
export function getSubscriptionState(
  status: Status | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): PurchaseState {
  const { expiresDate, revocationDate, offerDiscountType, transactionId } = transaction;
  if (expiresDate === undefined)
    throw new Error(`Subscription transaction ${transactionId} has no expiresDate`);
  return {
    ...getNonConsumableState(transaction),
    status: revocationDate === undefined ? getSubscriptionStatus(status, renewal) : 'ended',
    endsAt: revocationDate ?? Math.max(expiresDate, renewal.gracePeriodExpiresDate ?? 0),
    isTrial: offerDiscountType === OfferDiscountType.FREE_TRIAL,
  };
}
