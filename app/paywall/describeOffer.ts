import { isSubscriptionProduct } from '@/domain/billing/products';
import type { Translate } from '@/locales/createTranslate';
import type { Offer } from '@/services/billing';

type OfferText = Record<'title' | 'description' | 'period' | 'action' | 'terms', string>;

export function describeOffer(
  { productId, displayPrice: price, trialPeriod }: Offer,
  t: Translate,
): OfferText {
  const plan = isSubscriptionProduct(productId) ? 'monthly' : 'course';
  const text = {
    title: t(`paywall.${plan}.title`),
    description: t(`paywall.${plan}.description`),
    period: t(`paywall.${plan}.period`),
    action: t(`paywall.${plan}.action`),
    terms: t(`paywall.${plan}.terms`, { price }),
  };
  if (!trialPeriod) return text;

  const { unit, count } = trialPeriod;
  return {
    ...text,
    description: t(`paywall.trial.${unit}.description`, { count }),
    action: t('paywall.trial.action'),
    terms: t(`paywall.trial.${unit}.terms`, { count, price }),
  };
}
