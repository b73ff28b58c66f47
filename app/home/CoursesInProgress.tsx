import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { StudyOverview } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import { useUserData } from '@/hooks/useUserData';

import { CourseProgressCard, type CourseProgress } from './CourseProgressCard';

const MAX_COURSE_COUNT = 5;

/** Unlocked courses first, then by due count, then the most recently started. */
function selectTopCourses(courses: readonly UserCourse[], overview: StudyOverview): CourseProgress[] {
  return courses
    .flatMap((course) => {
      const counts = overview.byCourseId.get(course.id);
      return counts ? [{ course, counts }] : [];
    })
    .sort(
      (first, second) =>
        Number(first.counts.isLocked) - Number(second.counts.isLocked) ||
        second.counts.dueCount - first.counts.dueCount ||
        second.course.startedAt - first.course.startedAt,
    )
    .slice(0, MAX_COURSE_COUNT);
}

export function CoursesInProgress(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const courses = useUserData((state) => state.courses);
  const overview = useUserData((state) => state.overview);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('home.courses.title')}
        action={{
          label: t('home.courses.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'MyCourses' }),
        }}
      />
      {selectTopCourses(courses, overview).map(({ course, counts }) => (
        <CourseProgressCard key={course.id} course={course} counts={counts} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
