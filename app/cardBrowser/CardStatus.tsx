import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { getReviewState, type ReviewItem } from '@/domain/reviewItem';
import type { ReviewState } from '@/domain/scheduler';

import { hasHighLapseCount } from './cardFilters';
import { useDueDateText } from './useDueDateText';

const STATE_TONES: Record<ReviewState, Tone> = {
  new: 'info',
  learning: 'warning',
  review: 'success',
  suspended: 'neutral',
};

export function CardStatus({ reviewItem }: { reviewItem: ReviewItem | null }): ReactElement {
  const { t } = useI18n();
  const getDueDateText = useDueDateText();
  const state = getReviewState(reviewItem);

  return (
    <View style={styles.status}>
      <Badge tone={STATE_TONES[state]} label={t(`cardBrowser.states.${state}`)} />
      {hasHighLapseCount(reviewItem) && (
        <Badge tone="danger" icon="warning" label={t('cardBrowser.highLapse.label')} />
      )}
      {reviewItem?.schedule && !reviewItem.isSuspended && (
        <AppText variant="small" color="textMuted">
          {getDueDateText(reviewItem.schedule.dueAt)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '100%', marginStart: 'auto' },
});
