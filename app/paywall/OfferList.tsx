import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionCard } from '@/components/ui/OptionCard';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Offer } from '@/services/billing';

import { describeOffer } from './describeOffer';
import type { OffersResult } from './useOffers';

type OfferListProps = { offers: OffersResult; selectedOffer?: Offer; onSelect: (productId: string) => void };

export function OfferList({ offers, selectedOffer, onSelect }: OfferListProps): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();

  if (!isOnline) return <OfflineBanner message={t('paywall.offline')} />;
  if (offers.status === 'loading') return <LoadingState message={t('paywall.loadingPrices')} />;
  if (offers.status === 'failed' || offers.data.length === 0) {
    const outcome = offers.status === 'failed' ? 'store_unreachable' : 'unavailable';
    return (
      <Banner
        tone="danger"
        title={t(`access.outcomes.${outcome}.title`)}
        message={t(`access.outcomes.${outcome}.message`)}
        action={{ label: t('common.retry'), onPress: offers.reload }}
      />
    );
  }

  return (
    <View accessibilityRole="radiogroup" style={styles.list}>
      {offers.data.map((offer) => {
        const { title, description, period, terms } = describeOffer(offer, t);
        return (
          <OptionCard
            key={offer.productId}
            title={title}
            description={isLargeText ? terms : description}
            accessibilityLabel={`${title}. ${terms}`}
            isSelected={offer === selectedOffer}
            onPress={() => onSelect(offer.productId)}
            trailing={
              !isLargeText && (
                <View style={styles.price}>
                  <AppText variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}>
                    {offer.displayPrice}
                  </AppText>
                  <AppText
                    variant="caption"
                    color="textMuted"
                    maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
                  >
                    {period}
                  </AppText>
                </View>
              )
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  price: { alignItems: 'flex-end', maxWidth: '45%' },
});
