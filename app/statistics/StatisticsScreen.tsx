import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useUserData } from '@/hooks/useUserData';

import { ActivitySection } from './ActivitySection';
import { CalendarCard } from './CalendarCard';
import { CardsSection } from './CardsSection';
import { CourseFilter } from './CourseFilter';
import { StreakTiles } from './StreakTiles';

export function StatisticsScreen({ route, navigation }: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useI18n();
  const [selectedCourseId, setSelectedCourseId] = useState(route.params?.courseId);
  // A course that another device deletes falls back to all courses.
  const courseId = useUserData(({ courses }) => courses.find(({ id }) => id === selectedCourseId)?.id);
  const hasCourses = useUserData(({ courses }) => courses.length > 0);
  const hasProgress = useUserData(
    ({ activeDates, overview }) => activeDates.size + overview.total.studiedCount > 0,
  );
  const today = useUserData(({ overview }) => overview.today.date);

  if (!hasProgress) {
    const action = hasCourses
      ? { label: t('home.review.start'), onPress: () => navigation.navigate('Study', { courseId }) }
      : {
          label: t('home.empty.browseCatalog'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Catalog' }),
        };
    return (
      <Screen testID="statistics-screen" title={t('statistics.title')}>
        <EmptyState
          icon="stats-chart"
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
          action={action}
        />
      </Screen>
    );
  }

  return (
    <Screen
      testID="statistics-screen"
      title={t('statistics.title')}
      header={hasCourses && <CourseFilter courseId={courseId} onChange={setSelectedCourseId} />}
    >
      {courseId === undefined && <StreakTiles today={today} />}
      <CalendarCard today={today} courseId={courseId} />
      <ActivitySection today={today} courseId={courseId} />
      <CardsSection today={today} courseId={courseId} />
    </Screen>
  );
}
