import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingCourseScreen } from '@/components/courses/MissingCourseScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useCourseCounts } from '@/hooks/useCourseCounts';
import { useUserCourse } from '@/hooks/useUserCourse';

import { CardBrowser } from './CardBrowser';

export function CardBrowserScreen({ route, navigation }: ScreenProps<'CardBrowser'>): ReactElement {
  const { t } = useI18n();
  const { courseId, initialQuery } = route.params;
  const course = useUserCourse(courseId);
  const { isLocked } = useCourseCounts(courseId);

  if (!course) return <MissingCourseScreen />;
  if (!isLocked) return <CardBrowser key={courseId} course={course} initialQuery={initialQuery} />;
  return (
    <Screen title={course.title}>
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title={t('cardBrowser.locked.title')}
        message={t('cardBrowser.locked.message')}
        action={{
          label: t('cardBrowser.locked.unlock'),
          onPress: () => navigation.navigate('Paywall', { trigger: 'locked_course', courseId }),
        }}
      />
    </Screen>
  );
}
