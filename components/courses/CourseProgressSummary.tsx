import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import type { CourseCounts } from '@/hooks/useCourseCounts';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type CourseProgressSummaryProps = { course: UserCourse; counts: CourseCounts; title?: string };

/** A course's progress ring or lock, its title and the cards that it has to study. */
export function CourseProgressSummary({
  course,
  counts: { dueCount, newCount, studiedCount, isLocked },
  title = course.title,
}: CourseProgressSummaryProps): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const { cardCount } = course;

  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <ProgressRing
          progress={studiedCount / cardCount}
          tone={isLocked ? 'warning' : 'accent'}
          accessibilityLabel={t('home.courses.progress')}
        >
          {isLocked ? <Icon name="lock-closed" size={18} color="warning" /> : undefined}
        </ProgressRing>
      )}
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {cardCount > 0
            ? t('home.courses.studied', { studied: studiedCount, count: cardCount })
            : t('home.courses.noCards')}
        </AppText>
        {(isLocked || dueCount + newCount > 0) && (
          <View style={styles.badges}>
            {isLocked && <Badge tone="warning" label={t('home.courses.locked')} />}
            {dueCount > 0 && <Badge tone="accent" label={t('home.courses.due', { count: dueCount })} />}
            {newCount > 0 && <Badge tone="info" label={t('home.courses.new', { count: newCount })} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: SPACING.xs },
});
