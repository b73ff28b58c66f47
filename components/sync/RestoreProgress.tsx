import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { clampProgress } from '@/components/ui/progress';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { Progress } from '@/data/userDatabase';

export function RestoreProgress({ completedCount, totalCount }: Progress): ReactElement {
  const { t, formatPercent } = useI18n();
  const ratio = clampProgress(completedCount / totalCount);

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" style={styles.title}>
          {t('sync.restoring')}
        </AppText>
        <AppText variant="captionStrong" color="accent">
          {formatPercent(ratio)}
        </AppText>
      </View>
      <ProgressBar progress={ratio} accessibilityLabel={t('sync.restoring')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});
