import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { countDaysBetween, getLocalDate } from '@/domain/localDate';
import { useUserData } from '@/hooks/useUserData';

/** A date further away than this is shown with its year. */
const MAX_SHORT_DATE_DAYS = 180;

/** Returns a function that says when a card with the given `dueAt` is next shown. */
export function useDueDateText(): (dueAt: number) => string {
  const { t, formatDate } = useI18n();
  const { clock } = useServices();
  const now = useUserData((state) => state.now);
  const today = useUserData((state) => state.overview.today.date);

  return (dueAt) => {
    if (dueAt <= now) return t('cardBrowser.due.now');
    const dueDate = getLocalDate(dueAt, clock.getTimeZone());
    const dayCount = countDaysBetween(today, dueDate);
    if (dayCount === 0) return t('cardBrowser.due.today');
    if (dayCount === 1) return t('cardBrowser.due.tomorrow');
    return formatDate(dueDate, dayCount > MAX_SHORT_DATE_DAYS ? 'medium' : 'short');
  };
}
