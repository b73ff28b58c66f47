import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { RootStackParamList } from '@/app/navigation/routes';
import { AccessOptions } from '@/components/access/AccessOptions';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { isManagedByStore } from '@/domain/billing/accessStatus';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import type { CourseMetadata } from '@/domain/course';
import { useAccessStatus } from '@/hooks/useAccessStatus';
import { useBillingActions } from '@/hooks/useBillingActions';
import type { Offer } from '@/services/billing';

import { describeOffer } from './describeOffer';
import { OfferList } from './OfferList';
import { PaywallHeader } from './PaywallHeader';
import { PlanComparison } from './PlanComparison';
import { PremiumBenefits } from './PremiumBenefits';
import { RenewalTerms } from './RenewalTerms';
import { useOffers } from './useOffers';

/** Below this height at the default text size, the benefits follow the offers so that the prices are in view. */
const MIN_FULL_LAYOUT_HEIGHT = 800;

export type PaywallProps = Omit<RootStackParamList['Paywall'], 'courseId'> & {
  course?: CourseMetadata & Pick<CatalogEntry, 'productId'>;
};

function PurchaseButton({ offer }: { offer: Offer }): ReactElement {
  const { t } = useI18n();
  const { activeAction, purchaseProduct } = useBillingActions();
  const { action, terms } = describeOffer(offer, t);
  return (
    <>
      <Button
        testID="purchase-button"
        label={action}
        accessibilityHint={terms}
        isLoading={activeAction === 'purchase'}
        isDisabled={activeAction === 'restore'}
        onPress={() => purchaseProduct(offer.productId)}
      />
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
      >
        {terms}
      </AppText>
    </>
  );
}

function CurrentSubscription(): ReactElement | null {
  const { t } = useI18n();
  const { state, platform, title, message } = useAccessStatus();
  const { openSubscriptionPage } = useBillingActions();
  if (!isManagedByStore(state)) return null;
  return (
    <Banner
      title={title}
      message={message}
      action={{ label: t('access.manage'), onPress: () => openSubscriptionPage(platform) }}
    />
  );
}

export function Paywall({ trigger, initialPlan, course }: PaywallProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const offers = useOffers(course);
  const [selectedProductId, setSelectedProductId] = useState(
    initialPlan === 'course' ? course?.productId : null,
  );
  const selectedOffer =
    offers.data?.find(({ productId }) => productId === selectedProductId) ?? offers.data?.[0];

  return (
    <Screen
      testID="paywall-screen"
      leading="close"
      footer={selectedOffer && <PurchaseButton offer={selectedOffer} />}
    >
      <PaywallHeader trigger={trigger} course={course} />
      {!isShortScreen && <PremiumBenefits />}
      <CurrentSubscription />
      {offers.hasProducts && (
        <OfferList offers={offers} selectedOffer={selectedOffer} onSelect={setSelectedProductId} />
      )}
      {isShortScreen && <PremiumBenefits />}
      <AccessOptions />
      <PlanComparison />
      <Button label={t('common.notNow')} variant="ghost" onPress={() => navigation.goBack()} />
      <RenewalTerms />
    </Screen>
  );
}
