import { useShallow } from 'zustand/react/shallow';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { createAccessContext } from '@/domain/access';
import { type AccessStatus, getAccessStatus } from '@/domain/billing/accessStatus';
import { getLocalDate } from '@/domain/localDate';

import { useUserData } from './useUserData';

export interface DescribedAccessStatus extends AccessStatus {
  readonly title: string;
  /** States the expiry or renewal date, or what the user needs to do. */
  readonly message: string;
}

export function useAccessStatus(): DescribedAccessStatus {
  const { t, formatDate, formatTime } = useI18n();
  const { clock } = useServices();
  const status = useUserData(useShallow((data) => getAccessStatus(createAccessContext(data, data.now))));
  const { state, endsAt } = status;

  function getMessage(): string {
    if (endsAt === null) return t(state === 'free' ? 'access.messages.free' : 'access.messages.permanent');
    const timeZone = clock.getTimeZone();
    return t(`access.messages.${state}`, {
      date: formatDate(getLocalDate(endsAt, timeZone), 'medium'),
      time: formatTime(endsAt, timeZone),
    });
  }

  return { ...status, title: t(`access.titles.${state}`), message: getMessage() };
}
