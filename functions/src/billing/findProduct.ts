import type { Firestore } from 'firebase-admin/firestore';

import { isSubscriptionProduct } from '@/domain/billing/products';
import { getCatalogCollection } from '@/functions/src/catalog/catalogDocuments';

interface Product {
  /** Null for the subscription. */
  readonly courseId: string | null;
  /** False for a withdrawn course, whose earlier purchases stay valid. */
  readonly isOnSale: boolean;
}

export async function findProduct(firestore: Firestore, productId: string): Promise<Product | null> {
  if (isSubscriptionProduct(productId)) return { courseId: null, isOnSale: true };
  const { docs } = await getCatalogCollection(firestore).where('productId', '==', productId).limit(1).get();
  return docs.length > 0 ? { courseId: docs[0].id, isOnSale: docs[0].data().published } : null;
}
