import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';

import { CoursePaywall } from './CoursePaywall';
import { Paywall } from './Paywall';
import { useCloseOnNewAccess } from './useCloseOnNewAccess';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { courseId, ...paywallProps } = route.params;
  useCloseOnNewAccess(courseId);
  return courseId ? (
    <CoursePaywall key={courseId} {...paywallProps} courseId={courseId} />
  ) : (
    <Paywall {...paywallProps} />
  );
}
