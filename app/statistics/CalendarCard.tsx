import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { loadCalendarWeeks, type StatisticsScope } from '@/data/statisticsQueries';
import type { UserDatabase } from '@/data/userDatabase';
import { getMonthStart } from '@/domain/statistics/calendar';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useWeekdayOrder } from '@/hooks/useWeekdayOrder';

import { HeatMap } from './HeatMap';
import { QueryResult } from './QueryResult';
import { useFirstActiveDate } from './useFirstActiveDate';

/** On a narrower screen, seven days of the minimum touch size do not fit between the margins. */
const MIN_INSET_SCREEN_WIDTH = 360;

export function CalendarCard({ today, courseId }: StatisticsScope): ReactElement {
  const { t, formatDate } = useI18n();
  const [firstWeekdayIndex] = useWeekdayOrder();
  const firstActiveDate = useFirstActiveDate(today);
  const isEdgeToEdge = useWindowDimensions().width < MIN_INSET_SCREEN_WIDTH;
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const monthText = formatDate(monthStart, 'monthAndYear');
  useChangeAnnouncement(monthText);
  const query = useCallback(
    (database: UserDatabase) => loadCalendarWeeks(database, { monthStart, firstWeekdayIndex, courseId }),
    [monthStart, firstWeekdayIndex, courseId],
  );

  return (
    <Card testID="calendar-card" style={[styles.card, isEdgeToEdge && styles.edgeToEdge]}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('statistics.calendar.previous')}
          isDisabled={monthStart <= firstActiveDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText
          accessibilityRole="header"
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          style={styles.month}
        >
          {monthText}
        </AppText>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('statistics.calendar.next')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <QueryResult query={query}>{(weeks) => <HeatMap weeks={weeks} today={today} />}</QueryResult>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  edgeToEdge: { marginHorizontal: -SCREEN_MARGIN, paddingHorizontal: SPACING.xs, borderRadius: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
