import { type AccessContext, createAccessContext } from '@/domain/access';
import { getAccessStatus, needsRenewalCheck } from '@/domain/billing/accessStatus';
import { refreshSubscriptionsContract } from '@/domain/billing/purchaseContracts';

import { deliverPurchases, type PurchaseDependencies } from './deliverPurchases';

/** Brings the account in line with the store, without user interaction. */
export class PurchaseReconciler {
  /** Refused for this user. They stay unfinished, so that their own account can still complete them. */
  private readonly refusedTokens = new Set<string>();

  constructor(private readonly dependencies: PurchaseDependencies) {}

  isRenewalUnconfirmed(): boolean {
    const { entitlements, now } = this.getAccessContext();
    return entitlements.some((entitlement) => needsRenewalCheck(entitlement, now));
  }

  /** Makes no server request when there is nothing to do. Resolves to false if a step needs a retry. */
  async reconcilePurchases(): Promise<boolean> {
    const arePurchasesSettled = await this.completeUnfinishedPurchases().catch(reportFailure);
    const areRenewalsSettled = await this.confirmRenewals().catch(reportFailure);
    return arePurchasesSettled && areRenewalsSettled;
  }

  private async completeUnfinishedPurchases(): Promise<boolean> {
    const purchases = (await this.dependencies.services.billing.currentEntitlements()).filter(
      ({ isFinished, purchaseToken }) => !isFinished && !this.refusedTokens.has(purchaseToken),
    );
    if (purchases.length === 0) return true;

    const outcomes = await deliverPurchases(this.dependencies, purchases);
    outcomes.forEach((outcome, index) => {
      if (outcome === 'invalid' || outcome === 'other_account')
        this.refusedTokens.add(purchases[index].purchaseToken);
    });
    return !outcomes.includes('unconfirmed');
  }

  private async confirmRenewals(): Promise<boolean> {
    const { database, services, disposeSignal } = this.dependencies;
    if (disposeSignal.aborted || !this.isRenewalUnconfirmed()) return true;
    await services.backend.callFunction(refreshSubscriptionsContract, {});
    await database.sync();
    // The store may renew some moments after the period ends.
    return getAccessStatus(this.getAccessContext()).state !== 'renewal_unconfirmed';
  }

  private getAccessContext(): AccessContext {
    const { database, services } = this.dependencies;
    return createAccessContext(database.getSnapshot(), services.clock.getTime());
  }
}

function reportFailure(error: unknown): false {
  console.warn('Reconciling purchases failed', error);
  return false;
}
