import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { HapticsProvider } from '@/contexts/HapticsContext';
import { I18nProvider } from '@/contexts/I18nContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { isSubscriptionProduct } from '@/domain/billing/products';
import { DAY_MS, MINUTE_MS } from '@/domain/localDate';

import { FAKE_BEHAVIORS, FAKE_BILLING_PERIOD_MS, type FakeBilling } from './FakeBilling';
import type { FakePurchase } from './fakePurchase';

type StoreEvents = Record<string, (now: number) => Partial<FakePurchase>>;

const PENDING_EVENTS: StoreEvents = { Approve: () => ({ status: 'active' }) };
const COURSE_EVENTS: StoreEvents = { Refund: (now) => ({ status: 'ended', endsAt: now }) };
const SUBSCRIPTION_EVENTS: StoreEvents = {
  Renew: (now) => ({ status: 'active', isTrial: false, endsAt: now + FAKE_BILLING_PERIOD_MS }),
  Cancel: () => ({ status: 'cancelled' }),
  'End in 2 days': (now) => ({ endsAt: now + 2 * DAY_MS }),
  'End in 1 minute': (now) => ({ endsAt: now + MINUTE_MS }),
  'Grace period': (now) => ({ status: 'grace_period', isTrial: false, endsAt: now + 7 * DAY_MS }),
  'On hold': (now) => ({ status: 'on_hold', isTrial: false, endsAt: now }),
  ...COURSE_EVENTS,
};

function getStoreEvents({ status, productId }: FakePurchase): StoreEvents {
  if (status === 'pending') return PENDING_EVENTS;
  return isSubscriptionProduct(productId) ? SUBSCRIPTION_EVENTS : COURSE_EVENTS;
}

function Controls({ billing, onClose }: { billing: FakeBilling; onClose: () => void }): ReactElement {
  const { behavior: currentBehavior, isTrialOffered, purchases } = useStore(billing.store);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <View style={styles.titleRow}>
        <AppText variant="subheading">Fake store</AppText>
        <IconButton icon="close" accessibilityLabel="Close the fake store" onPress={onClose} />
      </View>
      <AppText variant="captionStrong">Next purchase</AppText>
      <ChipGroup>
        {FAKE_BEHAVIORS.map((behavior) => (
          <Chip
            key={behavior}
            label={behavior}
            isSelected={behavior === currentBehavior}
            onPress={() => billing.updateSettings({ behavior })}
          />
        ))}
        <Chip
          label="Free month"
          icon={isTrialOffered ? 'checkbox' : 'square-outline'}
          isSelected={isTrialOffered}
          onPress={() => billing.updateSettings({ isTrialOffered: !isTrialOffered })}
        />
      </ChipGroup>
      {purchases.map((purchase) => (
        <View key={purchase.productId} style={styles.section}>
          <AppText variant="captionStrong">{`${purchase.productId}: ${purchase.status}`}</AppText>
          <ChipGroup>
            {Object.entries(getStoreEvents(purchase)).map(([label, getChanges]) => (
              <Chip
                key={label}
                label={label}
                onPress={() => void billing.updatePurchase(purchase.productId, getChanges(Date.now()))}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </ScrollView>
  );
}

/** Controls for FakeBilling, behind a tab that appears once the store is in use, and never in an automated browser. */
export function FakeStorePanel({ billing }: { readonly billing: FakeBilling }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const isInUse = useStore(billing.store, (state) => state.wereOffersRequested || state.purchases.length > 0);
  if (!isInUse || navigator.webdriver) return null;

  return (
    <ThemeProvider preference="dark">
      <I18nProvider locale="en">
        <HapticsProvider isEnabled={false}>
          {isOpen ? (
            <Controls billing={billing} onClose={() => setIsOpen(false)} />
          ) : (
            <Touchable
              accessibilityLabel="Open the fake store"
              onPress={() => setIsOpen(true)}
              hitSlop={SPACING.md}
              style={styles.tab}
            >
              <Icon name="storefront-outline" size={14} />
            </Touchable>
          )}
        </HapticsProvider>
      </I18nProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    end: 0,
    width: 20,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: SPACING.sm,
    borderBottomStartRadius: SPACING.sm,
    backgroundColor: DARK_THEME.colors.surfaceRaised,
  },
  panel: {
    position: 'absolute',
    top: '12%',
    start: SPACING.sm,
    end: SPACING.sm,
    maxHeight: '60%',
    borderRadius: RADIUS.lg,
    backgroundColor: DARK_THEME.colors.surfaceRaised,
    boxShadow: DARK_THEME.shadows.medium,
  },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
