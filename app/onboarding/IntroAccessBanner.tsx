import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import { useProfile } from '@/hooks/useProfile';
import { useUserData } from '@/hooks/useUserData';

export function IntroAccessBanner(): ReactElement | null {
  const { t, formatDate } = useI18n();
  const { introEndsAt } = useProfile();
  const isIntroActive = useUserData((state) => state.now < introEndsAt);
  if (!isIntroActive) return null;

  return (
    <Banner
      icon="gift"
      message={t('onboarding.dailyGoal.introAccess', { date: formatDate(introEndsAt, 'short') })}
    />
  );
}
