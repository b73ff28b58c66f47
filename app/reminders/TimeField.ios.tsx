import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getUtcTimeOfDay, toUtcDate } from '@/domain/timeOfDay';

import type { TimeFieldProps } from './timeFieldProps';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { locale } = useI18n();
  const { isDark } = useTheme();

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      timeZoneName="UTC"
      value={toUtcDate(value)}
      onValueChange={(_event, date) => onChange(getUtcTimeOfDay(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
