import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { DAILY_AI_REQUEST_LIMITS } from '@/domain/billing/planLimits';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const PLANS = ['free', 'premium'] as const;
const PLAN_COLORS = { free: 'textMuted', premium: 'accent' } as const;

const FEATURES = [
  { name: 'ownSets', free: true, premium: true },
  { name: 'freeCourses', free: true, premium: true },
  { name: 'premiumCourses', free: false, premium: true },
  { name: 'aiRequests', free: DAILY_AI_REQUEST_LIMITS.free, premium: DAILY_AI_REQUEST_LIMITS.premium },
] as const;

function Cell({ plan, value }: { plan: (typeof PLANS)[number]; value: string | boolean }): ReactElement {
  const isLargeText = useIsLargeText();
  const color = PLAN_COLORS[plan];
  return (
    <View style={[styles.cell, isLargeText && styles.stackedCell]}>
      {typeof value === 'boolean' ? (
        <Icon name={value ? 'checkmark' : 'remove'} size={20} color={color} />
      ) : (
        <AppText
          variant="captionStrong"
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
        >
          {value}
        </AppText>
      )}
    </View>
  );
}

export function PlanComparison(): ReactElement {
  const { t, formatNumber } = useI18n();
  const isLargeText = useIsLargeText();

  function describeValue(value: number | boolean): string {
    if (typeof value === 'number') return formatNumber(value);
    return t(value ? 'paywall.comparison.included' : 'paywall.comparison.notIncluded');
  }

  return (
    <>
      <SectionHeader title={t('paywall.comparison.title')} />
      <Card>
        <View aria-hidden style={styles.row}>
          {PLANS.map((plan) => (
            <Cell key={plan} plan={plan} value={t(`paywall.comparison.${plan}`)} />
          ))}
        </View>
        {FEATURES.map(({ name, ...values }) => {
          const feature = t(`paywall.comparison.${name}`);
          const descriptions = { free: describeValue(values.free), premium: describeValue(values.premium) };
          return (
            <View
              key={name}
              accessible
              accessibilityLabel={t('paywall.comparison.row', { feature, ...descriptions })}
              style={styles.row}
            >
              <AppText variant="caption" style={isLargeText ? styles.stackedFeature : styles.feature}>
                {feature}
              </AppText>
              {PLANS.map((plan) => {
                const value = values[plan];
                return (
                  <Cell
                    key={plan}
                    plan={plan}
                    value={typeof value === 'number' ? formatNumber(value) : value}
                  />
                );
              })}
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  feature: { flex: 1 },
  cell: { width: '28%', alignItems: 'center' },
  stackedFeature: { width: '100%' },
  stackedCell: { width: '50%' },
});
