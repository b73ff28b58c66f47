import { parseTrialPeriod } from '@/domain/billing/trialPeriod';
import type { PlayOffer } from '@/modules/store-billing/playBillingModule';
import type { Offer } from '@/services/billing';

const MONTHLY_PERIOD = 'P1M';

export interface SelectedPlayOffer extends Omit<Offer, 'productId'> {
  readonly offerToken: string | null;
}

/** Returns null for terms that the paywall cannot state: another billing period, or a paid introductory phase. */
function convertOffer(offer: PlayOffer): SelectedPlayOffer | null {
  const { offerToken } = offer;
  if ('formattedPrice' in offer) return { offerToken, displayPrice: offer.formattedPrice, trialPeriod: null };

  const [recurringPhase, ...introductoryPhases] = [...offer.pricingPhases].reverse();
  if (recurringPhase?.billingPeriod !== MONTHLY_PERIOD) return null;
  const displayPrice = recurringPhase.formattedPrice;
  if (introductoryPhases.length === 0) return { offerToken, displayPrice, trialPeriod: null };

  const [{ priceAmountMicros, billingPeriod, billingCycleCount }] = introductoryPhases;
  if (introductoryPhases.length > 1 || priceAmountMicros > 0) return null;
  return { offerToken, displayPrice, trialPeriod: parseTrialPeriod(billingPeriod, billingCycleCount) };
}

/** Google Play lists the base plan and every offer that the user is eligible for. A free trial is preferred. */
export function selectPlayOffer(offers: readonly PlayOffer[]): SelectedPlayOffer | null {
  const candidates = offers.map(convertOffer).filter((offer) => offer !== null);
  return candidates.find(({ trialPeriod }) => trialPeriod !== null) ?? candidates[0] ?? null;
}
