import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAiQuota } from '@/app/ai/useAiQuota';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { getRemainingRequestCount } from '@/domain/ai/quota';
import { DAILY_AI_REQUEST_LIMITS } from '@/domain/billing/planLimits';

/** Renders nothing for a subscriber. */
export function QuotaCard(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useI18n();
  const quota = useAiQuota();
  if (!quota || quota.tier === 'premium') return null;

  const remainingCount = getRemainingRequestCount(quota);
  const label = t('ai.quota.remaining', { count: remainingCount });
  return (
    <Card testID="ai-quota" style={styles.card}>
      <View style={styles.meter}>
        <AppText variant="captionStrong">{label}</AppText>
        <ProgressBar
          progress={remainingCount / DAILY_AI_REQUEST_LIMITS[quota.tier]}
          accessibilityLabel={label}
          height={6}
        />
      </View>
      <Button
        label={t('ai.quota.upgrade')}
        variant="secondary"
        size="compact"
        onPress={() =>
          navigation.navigate('Paywall', { trigger: remainingCount === 0 ? 'ai_quota' : 'settings' })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  meter: { flexGrow: 1, flexBasis: 140, gap: SPACING.sm },
});
