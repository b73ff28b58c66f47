import { useMemo } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { findFirstActiveDate } from '@/domain/statistics/activeDates';
import { useUserData } from '@/hooks/useUserData';

export function useFirstActiveDate(today: LocalDate): LocalDate {
  const activeDates = useUserData((state) => state.activeDates);
  return useMemo(() => findFirstActiveDate(activeDates, today), [activeDates, today]);
}
