import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { useI18n } from '@/contexts/I18nContext';
import { useReminders } from '@/hooks/useReminders';

import { TimeField } from './TimeField';

type ReminderTimeSheetProps = { weekdayIndex: number; isVisible: boolean; onClose: () => void };

export function ReminderTimeSheet({
  weekdayIndex,
  isVisible,
  onClose,
}: ReminderTimeSheetProps): ReactElement {
  const { t, formatWeekday } = useI18n();
  const { settings, updateWeekdays } = useReminders();
  const [time, setTime] = useState(settings.weekdays[weekdayIndex].time);
  const [isForEveryDay, setIsForEveryDay] = useState(false);

  function saveTime(): void {
    void updateWeekdays(isForEveryDay ? [...settings.weekdays.keys()] : [weekdayIndex], { time });
    onClose();
  }

  return (
    <BottomSheet
      title={formatWeekday(weekdayIndex)}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveTime} />}
    >
      <TimeField label={t('reminders.time')} value={time} onChange={setTime} />
      <Checkbox label={t('reminders.applyToAll')} isChecked={isForEveryDay} onChange={setIsForEveryDay} />
    </BottomSheet>
  );
}
