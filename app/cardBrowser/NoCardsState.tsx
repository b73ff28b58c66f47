import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useI18n } from '@/contexts/I18nContext';
import type { UserCourse } from '@/domain/course';
import { useDownloadsState } from '@/hooks/useDownloadsState';

type NoCardsStateProps = { course: UserCourse; onClearFilters: () => void };

export function NoCardsState({ course, onClearFilters }: NoCardsStateProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const loadMissingCards = useDownloadsState((state) => state.loadMissingCards);
  const isFetching = useDownloadsState((state) => state.loadingCourseIds.has(course.id));

  if (course.storedCardCount > 0) {
    return (
      <EmptyState
        icon="search"
        title={t('cardBrowser.noMatch.title')}
        message={t('cardBrowser.noMatch.message')}
        secondaryAction={{ label: t('cardBrowser.noMatch.showAll'), onPress: onClearFilters }}
      />
    );
  }
  if (course.kind === 'own') {
    return (
      <EmptyState
        icon="albums"
        title={t('courseEditor.empty.title')}
        action={{
          label: t('courseEditor.entry.title'),
          icon: 'add',
          onPress: () => navigation.navigate('CourseEditor', { courseId: course.id }, { pop: true }),
        }}
      />
    );
  }
  if (isFetching) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('study.empty.notStoredTitle')}
      message={t('study.empty.notStoredMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: loadMissingCards }}
    />
  );
}
