import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import type { LocalDate } from '@/domain/localDate';
import { type CalendarDay, MAX_INTENSITY } from '@/domain/statistics/calendar';
import { useWeekdayOrder } from '@/hooks/useWeekdayOrder';

import { HeatMapDay } from './HeatMapDay';
import { IntensityFill } from './IntensityFill';

type HeatMapProps = { weeks: readonly (CalendarDay | null)[][]; today: LocalDate };

export function HeatMap({ weeks, today }: HeatMapProps): ReactElement {
  const { t, formatDate, formatWeekday } = useI18n();
  const weekdayOrder = useWeekdayOrder();
  const [selectedDate, setSelectedDate] = useState(today);
  const days = weeks.flat().filter((day) => day !== null);
  const selectedDay = days.find((day) => day.date === selectedDate);
  const monthReviewCount = days.reduce((sum, day) => sum + day.reviewCount, 0);

  function describeDay({ date, reviewCount }: CalendarDay): string {
    return `${formatDate(date, 'short')}: ${t('statistics.reviewCount', { count: reviewCount })}`;
  }

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdayOrder.map((weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="small"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
            style={styles.cell}
          >
            {formatWeekday(weekdayIndex, 'narrow')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {day && (
                <HeatMapDay
                  day={day}
                  accessibilityLabel={describeDay(day)}
                  isFuture={day.date > today}
                  isSelected={day === selectedDay}
                  onPress={() => setSelectedDate(day.date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.footer}>
        <AppText variant="captionStrong">
          {selectedDay ? describeDay(selectedDay) : t('statistics.reviewCount', { count: monthReviewCount })}
        </AppText>
        <Legend />
      </View>
    </View>
  );
}

function Legend(): ReactElement {
  const { t } = useI18n();

  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="small" color="textMuted">
        {t('statistics.calendar.fewer')}
      </AppText>
      {Array.from({ length: MAX_INTENSITY }, (_, index) => (
        <View key={index} style={styles.swatch}>
          <IntensityFill intensity={index + 1} radius={3} />
        </View>
      ))}
      <AppText variant="small" color="textMuted">
        {t('statistics.calendar.more')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  cell: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12 },
});
