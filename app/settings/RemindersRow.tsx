import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';
import { useReminders } from '@/hooks/useReminders';

export function RemindersRow(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { settings, hasPermission } = useReminders();

  function getSummary(): string {
    const count = settings.weekdays.filter((weekday) => weekday.isEnabled).length;
    if (settings.status !== 'enabled' || count === 0) return t('reminders.summary.off');
    if (!hasPermission) return t('reminders.denied.title');
    return count === settings.weekdays.length
      ? t('reminders.summary.everyDay')
      : t('reminders.summary.daysPerWeek', { count });
  }

  return (
    <ListRow
      icon="notifications"
      title={t('reminders.title')}
      subtitle={getSummary()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
