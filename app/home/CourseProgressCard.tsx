import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import type { StudyCounts } from '@/domain/studyQueue';

export type CourseProgress = { course: UserCourse; counts: StudyCounts & { isLocked: boolean } };

export function CourseProgressCard({ course, counts }: CourseProgress): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { id: courseId, cardCount } = course;
  const { dueCount, newCount, studiedCount, isLocked } = counts;
  const hasCardsToStudy = dueCount + newCount > 0;

  function openCourse(): void {
    if (isLocked) navigation.navigate('Paywall', { trigger: 'locked_course', courseId });
    else if (hasCardsToStudy) navigation.navigate('Study', { courseId });
    else if (course.kind === 'own') navigation.navigate('CourseEditor', { courseId });
    else navigation.navigate('CourseDetail', { courseId });
  }

  return (
    <Card onPress={openCourse} style={styles.card}>
      <ProgressRing progress={studiedCount / cardCount} accessibilityLabel={t('home.courses.progress')} />
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {course.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {cardCount > 0
            ? t('home.courses.studied', { studied: studiedCount, count: cardCount })
            : t('home.courses.noCards')}
        </AppText>
        {(isLocked || hasCardsToStudy) && (
          <View style={styles.badges}>
            {isLocked && <Badge tone="warning" icon="lock-closed" label={t('home.courses.locked')} />}
            {dueCount > 0 && <Badge tone="accent" label={t('home.courses.due', { count: dueCount })} />}
            {newCount > 0 && <Badge tone="info" label={t('home.courses.new', { count: newCount })} />}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: SPACING.xs },
});
