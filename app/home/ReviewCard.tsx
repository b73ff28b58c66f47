import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { WaveCard } from '@/components/ui/WaveCard';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

import { EmptyQueueSummary } from './EmptyQueueSummary';

export function ReviewCard(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { dueCount, newCount, dueLaterTodayCount } = useUserData((state) => state.overview.total);
  const dueLaterText = t('home.review.dueLater', { count: dueLaterTodayCount });
  const startEarlyReview = (): void => navigation.navigate('Study', { includeDueLaterToday: true });

  if (dueCount + newCount === 0) {
    return (
      <WaveCard>
        <EmptyQueueSummary />
        {dueLaterTodayCount > 0 && (
          <Button label={t('home.review.start')} icon="play" onPress={startEarlyReview} />
        )}
      </WaveCard>
    );
  }

  return (
    <WaveCard>
      <View style={styles.counts}>
        <CardCount count={dueCount} label={t('home.review.due')} />
        <CardCount count={newCount} label={t('home.review.new')} />
      </View>
      <View style={styles.actions}>
        <Button label={t('home.review.start')} icon="play" onPress={() => navigation.navigate('Study')} />
        {dueLaterTodayCount > 0 && (
          <Button
            label={dueLaterText}
            accessibilityHint={t('home.review.start')}
            icon="play-forward"
            variant="ghost"
            size="compact"
            onPress={startEarlyReview}
          />
        )}
      </View>
    </WaveCard>
  );
}

function CardCount({ count, label }: { count: number; label: string }): ReactElement {
  const { formatNumber } = useI18n();

  return (
    <View accessible accessibilityLabel={`${label}: ${formatNumber(count)}`} style={styles.count}>
      <AppText variant="display" color={count > 0 ? 'text' : 'textMuted'} style={styles.number}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="captionStrong" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  count: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  number: { fontSize: 44, lineHeight: 52 },
  actions: { gap: SPACING.xs },
});
