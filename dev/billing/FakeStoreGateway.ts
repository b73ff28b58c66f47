import type { DocumentReference } from 'firebase-admin/firestore';

import type { PurchaseReference, PurchaseState, StoreGateway } from '@/functions/src/billing/storeGateway';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { decodeFakeToken, fakePurchaseSchema } from './fakePurchase';

/** The server side of FakeBilling. It keeps its state in Firestore, because each function has its own process. */
export class FakeStoreGateway implements StoreGateway {
  constructor(private readonly dependencies: ServerDependencies) {}

  async parsePurchaseToken(productId: string, purchaseToken: string): Promise<PurchaseReference | null> {
    const purchase = decodeFakeToken(purchaseToken);
    if (purchase?.productId !== productId) return null;
    await this.getDocument(purchase.purchaseKey).set(purchase);
    return { productId, purchaseKey: purchase.purchaseKey };
  }

  /** The fake store sends no notifications: FakeBilling reports each change to the device. */
  async parseNotification(): Promise<null> {
    return null;
  }

  async fetchPurchaseState({ purchaseKey }: PurchaseReference): Promise<PurchaseState | null> {
    const purchase = fakePurchaseSchema.safeParse((await this.getDocument(purchaseKey).get()).data()).data;
    if (!purchase) return null;
    const hasExpired =
      purchase.status !== 'on_hold' && this.dependencies.getTime() >= (purchase.endsAt ?? Infinity);
    return { ...purchase, status: hasExpired ? 'ended' : purchase.status, isTest: false };
  }

  private getDocument(purchaseKey: string): DocumentReference {
    return this.dependencies.firestore.doc(`fakeStorePurchases/${purchaseKey}`);
  }
}
