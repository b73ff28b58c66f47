import { type ReactElement, useState } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { isKidsCourse } from '@/domain/catalog/series';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserCourse } from '@/hooks/useUserCourse';

import { ParentalGate } from './ParentalGate';
import { Paywall, type PaywallProps } from './Paywall';

type CoursePaywallProps = Omit<PaywallProps, 'course'> & { courseId: string };

/** Shows no offer until it is known whether the course is for children. */
export function CoursePaywall({ courseId, ...paywallProps }: CoursePaywallProps): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { entry, hasLoadFailed, reloadEntry } = useCatalogEntry(courseId);
  const enrolledCourse = useUserCourse(courseId);
  const [isGatePassed, setIsGatePassed] = useState(false);

  // Offline, the enrollment's copy is enough: it lacks only the productId, and nothing can be bought.
  if (entry === undefined && (isOnline || !enrolledCourse)) {
    return (
      <Screen leading="close">
        {!isOnline && <ErrorState title={t('common.offline.title')} message={t('paywall.offline')} />}
        {isOnline && (hasLoadFailed ? <ErrorState onRetry={reloadEntry} /> : <LoadingState />)}
      </Screen>
    );
  }

  const course = entry ?? (enrolledCourse && { ...enrolledCourse, productId: null });
  if (course && isKidsCourse(course) && !isGatePassed)
    return <ParentalGate onPass={() => setIsGatePassed(true)} />;
  return <Paywall {...paywallProps} course={course} />;
}
