import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

export function EmptyQueueSummary(): ReactElement {
  const { t } = useI18n();
  const { total, today } = useUserData((state) => state.overview);
  const hasCards = total.studiedCount + total.unseenCount > 0;

  function getTitle(): string {
    if (!hasCards) return t('home.review.noCardsTitle');
    // A backlog plan can end the day's reviews while cards are still due.
    return t(total.totalDueCount > 0 ? 'home.review.planDoneTitle' : 'home.review.doneTitle');
  }

  function getMessage(): string {
    if (!hasCards) return t('home.review.noCardsMessage');
    if (total.dueLaterTodayCount > 0) return t('home.review.dueLater', { count: total.dueLaterTodayCount });
    if (today.reviewCount > 0) return t('home.review.reviewedToday', { count: today.reviewCount });
    return t('home.review.doneMessage');
  }

  return (
    <View accessible style={styles.summary}>
      <Icon name={hasCards ? 'checkmark-circle' : 'albums'} size={44} color="accent" />
      <View style={styles.labels}>
        <AppText variant="heading">{getTitle()}</AppText>
        <AppText color="textMuted">{getMessage()}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  labels: { flex: 1 },
});
