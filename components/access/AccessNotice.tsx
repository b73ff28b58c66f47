import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { createAccessContext } from '@/domain/access';
import {
  type AccessState,
  getAccessStatus,
  isManagedByStore,
  needsAccessNotice,
} from '@/domain/billing/accessStatus';
import { useAccessStatus } from '@/hooks/useAccessStatus';
import { useBillingActions } from '@/hooks/useBillingActions';
import { useUserData } from '@/hooks/useUserData';
import type { TranslationKey } from '@/locales';
import type { UserDataState } from '@/stores/userDataStore';

import { Banner } from '@/components/ui/Banner';

const TITLE_KEYS: Partial<Record<AccessState, TranslationKey>> = {
  free: 'access.notice.titles.free',
  intro: 'access.notice.titles.intro',
  trial: 'access.notice.titles.trial',
  code: 'access.notice.titles.premium',
  cancelled: 'access.notice.titles.premium',
};

function isNoticeVisible(data: UserDataState): boolean {
  const access = createAccessContext(data, data.now);
  const hasLockedCourses = [...data.overview.byCourseId.values()].some(({ isLocked }) => isLocked);
  return needsAccessNotice(getAccessStatus(access), access.now, hasLockedCourses);
}

/** Says that access is about to end, has just ended, or needs the user's attention. Otherwise renders nothing. */
export function AccessNotice(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { state, platform, title, message } = useAccessStatus();
  const { openSubscriptionPage } = useBillingActions();
  if (!useUserData(isNoticeVisible)) return null;

  const titleKey = TITLE_KEYS[state];
  const hasPaymentProblem = state === 'grace_period' || state === 'on_hold';
  const trigger = state === 'free' ? 'expired_access' : 'settings';

  return (
    <Banner
      testID="access-notice"
      tone={hasPaymentProblem ? 'warning' : 'info'}
      icon={hasPaymentProblem ? 'card' : 'time'}
      title={titleKey ? t(titleKey) : title}
      message={state === 'free' ? t('access.notice.ended') : message}
      action={
        isManagedByStore(state)
          ? { label: t('access.manage'), onPress: () => openSubscriptionPage(platform) }
          : { label: t('access.seePlans'), onPress: () => navigation.navigate('Paywall', { trigger }) }
      }
    />
  );
}
