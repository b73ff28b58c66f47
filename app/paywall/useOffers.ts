import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createAccessContext } from '@/domain/access';
import { isProductOwned } from '@/domain/billing/accessStatus';
import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import { type AsyncResult, useAsyncResult } from '@/hooks/useAsyncResult';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserData } from '@/hooks/useUserData';
import type { Offer } from '@/services/billing';

export type OffersResult = AsyncResult<Offer[]> & {
  /** False if the user already has every product that the paywall could sell. */
  readonly hasProducts: boolean;
};

function useUnownedProductId(productId: string | null | undefined, courseId: string | null): string | null {
  const isOwned = useUserData((data) => isProductOwned(createAccessContext(data, data.now), courseId));
  return isOwned ? null : (productId ?? null);
}

/** The store's offers for what the user does not have yet: the subscription first, then `course`. */
export function useOffers(course: Pick<CatalogEntry, 'id' | 'productId'> | undefined): OffersResult {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const monthlyProductId = useUnownedProductId(MONTHLY_PRODUCT_ID, null);
  const courseProductId = useUnownedProductId(course?.productId, course?.id ?? null);

  const loadOffers = useCallback(async () => {
    const productIds = [monthlyProductId, courseProductId].filter((productId) => productId !== null);
    if (!isOnline || productIds.length === 0) return [];
    const offers = await billing.getOffers(productIds);
    return productIds.flatMap((productId) => offers.filter((offer) => offer.productId === productId));
  }, [billing, isOnline, monthlyProductId, courseProductId]);

  return {
    ...useAsyncResult(loadOffers),
    hasProducts: monthlyProductId !== null || courseProductId !== null,
  };
}
