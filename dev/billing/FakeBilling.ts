import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { readOptionalValue, writeOptionalValue } from '@/data/storedValue';
import { isSubscriptionProduct, type StorePlatform } from '@/domain/billing/products';
import { deriveId } from '@/domain/ids';
import { DAY_MS } from '@/domain/localDate';
import {
  type Billing,
  BillingError,
  type Offer,
  type PurchaseResult,
  type StorePurchase,
} from '@/services/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { encodeFakeToken, type FakePurchase, fakePurchaseSchema } from './fakePurchase';

export const FAKE_BILLING_PERIOD_MS = 30 * DAY_MS;
export const FAKE_BEHAVIORS = ['succeed', 'cancel', 'stay_pending', 'fail', 'unreachable'] as const;

const STORAGE_KEY = 'dev/fakeStorePurchases';
const ownedPurchasesSchema = z.array(fakePurchaseSchema.extend({ isFinished: z.boolean() }));

type OwnedPurchase = z.infer<typeof ownedPurchasesSchema>[number];

interface FakeBillingSettings {
  readonly behavior: (typeof FAKE_BEHAVIORS)[number];
  readonly isTrialOffered: boolean;
}

interface FakeBillingState extends FakeBillingSettings {
  /** The latest purchase of each product. */
  readonly purchases: readonly OwnedPurchase[];
  readonly wereOffersRequested: boolean;
}

function toStorePurchase(purchase: OwnedPurchase): StorePurchase {
  return {
    productId: purchase.productId,
    purchaseToken: encodeFakeToken(purchase),
    isFinished: purchase.isFinished,
  };
}

/** A store account that sells every product. With `storage`, its purchases survive a restart. */
export class FakeBilling implements Billing {
  readonly store = createStore<FakeBillingState>(() => ({
    behavior: 'succeed',
    isTrialOffered: true,
    purchases: [],
    wereOffersRequested: false,
  }));
  private readonly listeners = new Set<() => void>();
  private readonly initialLoad: Promise<void>;

  constructor(
    readonly platform: StorePlatform = 'ios',
    private readonly storage?: KeyValueStorage,
  ) {
    this.initialLoad = this.loadPurchases();
  }

  updateSettings(settings: Partial<FakeBillingSettings>): void {
    this.store.setState(settings);
  }

  /** Changes the purchase as the store would, such as by an approval, a renewal or a refund, and reports it. */
  async updatePurchase(productId: string, changes: Partial<FakePurchase>): Promise<void> {
    const purchase = await this.findPurchase(productId);
    if (!purchase) throw new Error(`The fake store has no purchase of productId "${productId}"`);
    await this.savePurchase({ ...purchase, ...changes, isFinished: false });
    this.listeners.forEach((listener) => listener());
  }

  async getOffers(productIds: readonly string[]): Promise<Offer[]> {
    this.store.setState({ wereOffersRequested: true });
    this.assertReachable();
    const trialPeriod = this.store.getState().isTrialOffered ? ({ unit: 'month', count: 1 } as const) : null;
    return productIds.map((productId) =>
      isSubscriptionProduct(productId)
        ? { productId, displayPrice: '$7.99', trialPeriod }
        : { productId, displayPrice: '$14.99', trialPeriod: null },
    );
  }

  async purchase(productId: string, accountToken: string): Promise<PurchaseResult> {
    this.assertReachable();
    const { behavior, isTrialOffered } = this.store.getState();
    if (behavior === 'cancel') return { status: 'cancelled' };
    if (behavior === 'fail') throw new BillingError('failed', 'The fake store declined the payment');

    const purchasedAt = Date.now();
    const isSubscription = isSubscriptionProduct(productId);
    const purchase: OwnedPurchase = {
      purchaseKey: `fake-${deriveId(productId, accountToken)}`,
      productId,
      accountToken,
      status: behavior === 'stay_pending' ? 'pending' : 'active',
      purchasedAt,
      endsAt: isSubscription ? purchasedAt + FAKE_BILLING_PERIOD_MS : null,
      isTrial: isSubscription && isTrialOffered,
      isFinished: false,
    };
    await this.savePurchase(purchase);
    return purchase.status === 'pending'
      ? { status: 'pending' }
      : { status: 'purchased', purchase: toStorePurchase(purchase) };
  }

  async restore(): Promise<StorePurchase[]> {
    this.assertReachable();
    return this.currentEntitlements();
  }

  async currentEntitlements(): Promise<StorePurchase[]> {
    await this.initialLoad;
    const { purchases } = this.store.getState();
    return purchases
      .filter(({ status, isFinished }) => status !== 'ended' || !isFinished)
      .map(toStorePurchase);
  }

  async finishPurchase({ productId, purchaseToken }: StorePurchase): Promise<void> {
    const purchase = await this.findPurchase(productId);
    if (purchase && encodeFakeToken(purchase) === purchaseToken)
      await this.savePurchase({ ...purchase, isFinished: true });
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private assertReachable(): void {
    if (this.store.getState().behavior !== 'unreachable') return;
    throw new BillingError('store_unreachable', 'The fake store is set to be unreachable');
  }

  private async loadPurchases(): Promise<void> {
    const purchases =
      this.storage && (await readOptionalValue(this.storage, STORAGE_KEY, ownedPurchasesSchema));
    if (purchases) this.store.setState({ purchases });
  }

  private async findPurchase(productId: string): Promise<OwnedPurchase | undefined> {
    await this.initialLoad;
    return this.store.getState().purchases.find((purchase) => purchase.productId === productId);
  }

  private async savePurchase(purchase: OwnedPurchase): Promise<void> {
    await this.initialLoad;
    const otherPurchases = this.store
      .getState()
      .purchases.filter(({ productId }) => productId !== purchase.productId);
    const purchases = [...otherPurchases, purchase].sort(
      (first, second) => first.purchasedAt - second.purchasedAt,
    );
    this.store.setState({ purchases });
    if (this.storage) await writeOptionalValue(this.storage, STORAGE_KEY, purchases);
  }
}
