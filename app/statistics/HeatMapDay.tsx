import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { DISABLED_STYLE } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { type CalendarDay, MAX_INTENSITY } from '@/domain/statistics/calendar';

import { IntensityFill } from './IntensityFill';

const OUTLINE_WIDTH = 2;

type HeatMapDayProps = {
  day: CalendarDay;
  accessibilityLabel: string;
  isFuture: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function HeatMapDay({ day, isFuture, isSelected, ...touchableProps }: HeatMapDayProps): ReactElement {
  const { formatNumber } = useI18n();
  const { isDark } = useTheme();
  const styles = useStyles();
  // The threshold differs by theme, to keep the number at a contrast of 4.5 on every fill.
  const hasStrongFill = day.intensity >= (isDark ? MAX_INTENSITY - 1 : MAX_INTENSITY);

  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      disabled={isFuture}
      style={[styles.day, isSelected && styles.selected, isFuture && DISABLED_STYLE]}
    >
      {day.intensity > 0 && <IntensityFill intensity={day.intensity} radius={RADIUS.sm - OUTLINE_WIDTH} />}
      <AppText
        variant={day.intensity > 0 ? 'captionStrong' : 'caption'}
        color={hasStrongFill ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
      >
        {formatNumber(day.dayOfMonth)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
}));
