import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { getReviewState, type ReviewItem } from '@/domain/reviewItem';

import { hasHighLapseCount } from './cardFilters';
import { useDueDateText } from './useDueDateText';

type ScheduleField = 'state' | 'dueAt' | 'intervalDays' | 'easiness' | 'repetitions' | 'lapses';

export function CardSchedule({ reviewItem }: { reviewItem: ReviewItem | null }): ReactElement {
  const { t, formatInterval, formatNumber, formatPercent } = useI18n();
  const getDueDateText = useDueDateText();
  const state = getReviewState(reviewItem);
  const schedule = reviewItem?.schedule;

  function renderField(field: ScheduleField, value: string): ReactElement {
    const label = t(`cardBrowser.schedule.${field}`);
    return (
      <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.field}>
        <AppText color="textMuted">{label}</AppText>
        <View style={styles.value}>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      </View>
    );
  }

  return (
    <>
      {hasHighLapseCount(reviewItem) && (
        <Banner
          tone="warning"
          title={t('cardBrowser.highLapse.label')}
          message={t('cardBrowser.highLapse.advice')}
        />
      )}
      <Card style={styles.card}>
        {renderField('state', t(`cardBrowser.states.${state}`))}
        {schedule && (
          <>
            {state !== 'suspended' && renderField('dueAt', getDueDateText(schedule.dueAt))}
            {renderField('intervalDays', formatInterval(schedule.intervalDays))}
            {renderField('easiness', formatPercent(schedule.easiness))}
            {renderField('repetitions', formatNumber(schedule.repetitions))}
            {renderField('lapses', formatNumber(schedule.lapses))}
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  field: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  value: { flexGrow: 1, alignItems: 'flex-end' },
});
