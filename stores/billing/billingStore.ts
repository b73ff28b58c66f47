import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RedemptionResult } from '@/domain/billing/accessCode';
import { HOUR_MS } from '@/domain/localDate';
import { BackendError } from '@/services/backend';
import { BillingError } from '@/services/billing';
import type { CancelTimer } from '@/services/clock';
import type { UserStoreDependencies } from '@/stores/userStoreDependencies';

import { type BillingOutcome, purchaseProduct, redeemAccessCode, restorePurchases } from './purchaseFlows';
import { PurchaseReconciler } from './PurchaseReconciler';

export const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

type BillingAction = 'purchase' | 'restore';

export interface BillingState {
  readonly activeAction: BillingAction | null;
  /** Never rejects. Resolves to null, and does nothing, while another action is active. */
  purchaseProduct(productId: string): Promise<BillingOutcome | null>;
  /** Never rejects. Resolves to null, and does nothing, while another action is active. */
  restorePurchases(): Promise<BillingOutcome | null>;
  /** A failed request rejects with a BackendError. */
  redeemAccessCode(code: string): Promise<RedemptionResult['status']>;
  /** Completes interrupted purchases and confirms renewals. The app calls it when it resumes. Never rejects. */
  reconcilePurchases(): Promise<void>;
}

export type BillingStore = StoreApi<BillingState>;

function getFailureOutcome(error: unknown): BillingOutcome {
  if (error instanceof BillingError) return error.code;
  if (error instanceof BackendError) return 'server_unreachable';
  console.warn('A billing action failed with an unexpected error', error);
  return 'failed';
}

export function createBillingStore(dependencies: UserStoreDependencies): BillingStore {
  const { services, database, networkStore, userDataStore, disposeSignal } = dependencies;
  const reconciler = new PurchaseReconciler(dependencies);
  // Closing the payment sheet resumes the app, which would otherwise verify the same purchase concurrently.
  const runExclusively = pLimit(1);
  let retryCount = 0;
  let cancelRetryTimer: CancelTimer | undefined;
  let wasRenewalUnconfirmed = reconciler.isRenewalUnconfirmed();

  async function runAction(
    activeAction: BillingAction,
    runFlow: () => Promise<BillingOutcome>,
  ): Promise<BillingOutcome | null> {
    if (store.getState().activeAction !== null) return null;
    store.setState({ activeAction });
    const outcome = await runExclusively(runFlow).catch(getFailureOutcome);
    store.setState({ activeAction: null });
    if (outcome === 'unconfirmed') scheduleRetry();
    return outcome;
  }

  function scheduleRetry(): void {
    cancelRetryTimer?.();
    if (disposeSignal.aborted) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** retryCount++);
    cancelRetryTimer = services.clock.startTimer(() => void reconcilePurchases(), delayMs);
  }

  function reconcilePurchases(): Promise<void> {
    return runExclusively(async () => {
      if (disposeSignal.aborted || !networkStore.getState().isOnline) return;
      if (await reconciler.reconcilePurchases()) retryCount = 0;
      else scheduleRetry();
    });
  }

  const store: BillingStore = createStore<BillingState>(() => ({
    activeAction: null,
    purchaseProduct: (productId) => runAction('purchase', () => purchaseProduct(dependencies, productId)),
    restorePurchases: () => runAction('restore', () => restorePurchases(dependencies)),
    redeemAccessCode: (code) => redeemAccessCode(dependencies, code),
    reconcilePurchases,
  }));

  const unsubscribeFunctions = [
    // The pull is needed even with nothing to verify: the store's notification may have reached the server first.
    services.billing.subscribe(() => void reconcilePurchases().then(database.sync)),
    networkStore.subscribe(() => void reconcilePurchases()),
    userDataStore.subscribe(() => {
      const isRenewalUnconfirmed = reconciler.isRenewalUnconfirmed();
      if (isRenewalUnconfirmed && !wasRenewalUnconfirmed) void reconcilePurchases();
      wasRenewalUnconfirmed = isRenewalUnconfirmed;
    }),
  ];
  disposeSignal.addEventListener('abort', () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    cancelRetryTimer?.();
  });

  void reconcilePurchases();
  return store;
}
