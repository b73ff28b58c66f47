import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useReminders } from '@/hooks/useReminders';

type WeekdayRowProps = { weekdayIndex: number; onEditTime: () => void };

export function WeekdayRow({ weekdayIndex, onEditTime }: WeekdayRowProps): ReactElement {
  const { t, formatTimeOfDay, formatWeekday } = useI18n();
  const { settings, updateWeekdays } = useReminders();
  const reminder = settings.weekdays[weekdayIndex];
  const weekday = formatWeekday(weekdayIndex);
  const time = formatTimeOfDay(reminder.time.hour, reminder.time.minute);

  return (
    <View style={styles.row}>
      <Checkbox
        label={weekday}
        isChecked={reminder.isEnabled}
        onChange={(isEnabled) => updateWeekdays([weekdayIndex], { isEnabled })}
        style={styles.weekday}
      />
      <Chip
        testID="reminder-time"
        label={time}
        icon="time-outline"
        accessibilityLabel={t('reminders.timeOn', { weekday, time })}
        isDisabled={!reminder.isEnabled}
        onPress={onEditTime}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  weekday: { flexGrow: 1, flexBasis: 148 },
});
