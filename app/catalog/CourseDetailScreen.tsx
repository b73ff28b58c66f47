import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { DownloadControl } from '@/components/catalog/DownloadControl';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useUserCourse } from '@/hooks/useUserCourse';

import { CourseActions } from './CourseActions';
import { CourseCredits } from './CourseCredits';
import { CourseMenu } from './CourseMenu';
import { CoursePreview } from './CoursePreview';
import { CourseSummary } from './CourseSummary';

export function CourseDetailScreen({ route, navigation }: ScreenProps<'CourseDetail'>): ReactElement {
  const { courseId } = route.params;
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { blockedAuthorIds } = useProfile();
  const { entry, hasLoadFailed, reloadEntry } = useCatalogEntry(courseId);
  const enrolledCourse = useUserCourse(courseId);
  const course = entry ?? enrolledCourse;
  const isEnrolled = enrolledCourse !== undefined;

  function renderMissingCourse(): ReactElement {
    if (entry === null) {
      return (
        <EmptyState
          icon="compass-outline"
          title={t('catalog.detail.withdrawnTitle')}
          message={t('catalog.detail.withdrawnMessage')}
          action={{
            label: t('catalog.detail.findAnother'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Catalog' }),
          }}
        />
      );
    }
    if (!isOnline) return <OfflineBanner message={t('catalog.offline')} />;
    return hasLoadFailed ? (
      <ErrorState title={t('catalog.detail.loadFailed')} onRetry={reloadEntry} />
    ) : (
      <LoadingState />
    );
  }

  if (!course) return <Screen title={t('catalog.detail.title')}>{renderMissingCourse()}</Screen>;

  return (
    <Screen
      testID="course-detail-screen"
      title={t('catalog.detail.title')}
      actions={<CourseMenu course={course} isEnrolled={isEnrolled} />}
      footer={<CourseActions course={course} isEnrolled={isEnrolled} hasProduct={!!entry?.productId} />}
    >
      {!isOnline && <OfflineBanner message={t('catalog.offline')} />}
      {entry === null && (
        <Banner title={t('catalog.detail.withdrawnTitle')} message={t('catalog.detail.withdrawnNotice')} />
      )}
      {entry === undefined && hasLoadFailed && (
        <Banner
          tone="danger"
          message={t('catalog.detail.loadFailed')}
          action={{ label: t('common.retry'), onPress: reloadEntry }}
        />
      )}
      {course.ownerId !== null && blockedAuthorIds.includes(course.ownerId) && (
        <Banner icon="eye-off-outline" message={t('catalog.blocking.blockedNotice')} />
      )}
      <CourseSummary course={course} />
      <Card>
        <DownloadControl course={course} />
      </Card>
      {entry && <CoursePreview entry={entry} />}
      {entry && <CourseCredits entry={entry} />}
    </Screen>
  );
}
