import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useI18n } from '@/contexts/I18nContext';
import { isBacklogPlanActive } from '@/domain/user';
import { useDownloadsState } from '@/hooks/useDownloadsState';
import { useProfile } from '@/hooks/useProfile';
import { useUserCourse } from '@/hooks/useUserCourse';
import { useUserData } from '@/hooks/useUserData';

import { useLockedCourseNotice } from './useLockedCourseNotice';

/** Says why there is nothing to study in `courseId`, or in any course, and offers the next step. */
export function EmptyQueueState({ courseId }: { courseId?: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { backlogPlan } = useProfile();
  const overview = useUserData((state) => state.overview);
  const course = useUserCourse(courseId);
  const loadMissingCards = useDownloadsState((state) => state.loadMissingCards);
  const isFetchingCards = useDownloadsState((state) => !!courseId && state.loadingCourseIds.has(courseId));
  const lockedCourseNotice = useLockedCourseNotice(courseId);
  const counts = (course && overview.byCourseId.get(course.id)) ?? overview.total;
  const doneAction = { label: t('common.done'), onPress: navigation.goBack };

  function getActions(nextStep?: ButtonAction): { action: ButtonAction; secondaryAction?: ButtonAction } {
    return nextStep ? { action: nextStep, secondaryAction: doneAction } : { action: doneAction };
  }

  if (lockedCourseNotice) return <EmptyState {...lockedCourseNotice} secondaryAction={doneAction} />;

  if (course?.kind === 'catalog' && course.storedCardCount === 0) {
    if (isFetchingCards) return <LoadingState message={t('study.empty.fetchingCards')} />;
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('study.empty.notStoredTitle')}
        message={t('study.empty.notStoredMessage')}
        {...getActions({
          label: t('common.retry'),
          onPress: loadMissingCards,
        })}
      />
    );
  }

  if (counts.studiedCount + counts.unseenCount === 0) {
    const openEditor = (): void => navigation.dispatch(StackActions.popTo('CourseEditor', { courseId }));
    return (
      <EmptyState
        icon="albums"
        title={t('home.review.noCardsTitle')}
        message={t('home.review.noCardsMessage')}
        {...getActions(
          course?.kind === 'own' ? { label: t('study.empty.addCards'), onPress: openEditor } : undefined,
        )}
      />
    );
  }

  const caughtUpProps = { icon: 'checkmark-done', title: t('home.review.doneTitle') } as const;
  if (counts.dueLaterTodayCount > 0) {
    const startEarlyReview = (): void =>
      navigation.dispatch(StackActions.replace('Study', { courseId, includeDueLaterToday: true }));
    return (
      <EmptyState
        {...caughtUpProps}
        message={t('home.review.dueLater', { count: counts.dueLaterTodayCount })}
        {...getActions({ label: t('home.review.start'), icon: 'play', onPress: startEarlyReview })}
      />
    );
  }

  if (backlogPlan && isBacklogPlanActive(backlogPlan, overview.today.date)) {
    return <EmptyState {...caughtUpProps} title={t('home.review.planDoneTitle')} action={doneAction} />;
  }

  if (counts.unseenCount > 0) {
    return (
      <EmptyState
        {...caughtUpProps}
        message={t('study.empty.goalReached')}
        action={doneAction}
        secondaryAction={{
          label: t('study.empty.changeGoal'),
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    );
  }

  return <EmptyState {...caughtUpProps} message={t('home.review.doneMessage')} action={doneAction} />;
}
