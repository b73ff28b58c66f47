import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { addDays, type LocalDate } from '@/domain/localDate';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

type WeekdayDotsProps = { activeDates: ReadonlySet<LocalDate>; today: LocalDate };

/** Marks the active dates of the week that ends on `today`. Screen readers get the streak's text instead. */
export function WeekdayDots({ activeDates, today }: WeekdayDotsProps): ReactElement {
  const { formatWeekday } = useI18n();
  const styles = useStyles();
  const dates = DAY_OFFSETS.map((offset) => addDays(today, offset));

  return (
    <View aria-hidden style={styles.week}>
      {dates.map((date) => (
        <View key={date} style={styles.day}>
          <View
            style={[styles.dot, date === today && styles.todayDot, activeDates.has(date) && styles.activeDot]}
          >
            {activeDates.has(date) && <Icon name="checkmark" size={17} color="onAccent" />}
          </View>
          <AppText
            variant="small"
            color={date === today ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {formatWeekday(date, 'narrow')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 2 },
  day: { alignItems: 'center', gap: SPACING.xs },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
  todayDot: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  activeDot: { backgroundColor: colors.accent },
}));
