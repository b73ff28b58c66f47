import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CourseProgressSummary } from '@/components/courses/CourseProgressSummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { UserCourse } from '@/domain/course';
import type { CourseCounts } from '@/hooks/useCourseCounts';

export type CourseProgress = { course: UserCourse; counts: CourseCounts };

export function CourseProgressCard({ course, counts }: CourseProgress): ReactElement {
  const navigation = useNavigation();
  const courseId = course.id;

  function openCourse(): void {
    if (counts.isLocked) navigation.navigate('Paywall', { trigger: 'locked_course', courseId });
    else if (counts.dueCount + counts.newCount > 0) navigation.navigate('Study', { courseId });
    else if (course.kind === 'own') navigation.navigate('CourseEditor', { courseId });
    else navigation.navigate('CourseDetail', { courseId });
  }

  return (
    <Card onPress={openCourse} style={styles.card}>
      <CourseProgressSummary course={course} counts={counts} />
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
