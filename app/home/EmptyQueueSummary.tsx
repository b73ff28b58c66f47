import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUserData } from '@/hooks/useUserData';

type Summary = { icon: IconName; title: string; message: string; action?: ButtonAction };

function useSummary(): Summary {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { total, today } = useUserData((state) => state.overview);
  const lockedCourse = useUserData(({ courses, overview }) =>
    courses.find(({ id }) => overview.byCourseId.get(id)?.isLocked),
  );

  function getDoneMessage(): string {
    if (total.dueLaterTodayCount > 0) return t('home.review.dueLater', { count: total.dueLaterTodayCount });
    if (today.reviewCount > 0) return t('home.review.reviewedToday', { count: today.reviewCount });
    return t('home.review.doneMessage');
  }

  if (total.studiedCount + total.unseenCount > 0) {
    // A backlog plan can end the day's reviews while cards are still due.
    const title = t(total.totalDueCount > 0 ? 'home.review.planDoneTitle' : 'home.review.doneTitle');
    return { icon: 'checkmark-circle', title, message: getDoneMessage() };
  }
  if (lockedCourse) {
    return {
      icon: 'lock-closed',
      title: t('study.locked.title', { title: lockedCourse.title }),
      message: t('cardBrowser.locked.message'),
      action: {
        label: t('study.locked.action'),
        onPress: () =>
          navigation.navigate('Paywall', { trigger: 'locked_course', courseId: lockedCourse.id }),
      },
    };
  }
  return { icon: 'albums', title: t('home.review.noCardsTitle'), message: t('home.review.noCardsMessage') };
}

export function EmptyQueueSummary(): ReactElement {
  const { icon, title, message, action } = useSummary();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View accessible style={styles.summary}>
        {!isLargeText && <Icon name={icon} size={44} color="accent" />}
        <View style={styles.labels}>
          <AppText variant="heading">{title}</AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
      </View>
      {action && <Button {...action} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  labels: { flex: 1 },
});
