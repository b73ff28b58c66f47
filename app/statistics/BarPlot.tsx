import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

import { getAxisMaximum } from './getAxisMaximum';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 32;
/** Half the height of an axis label, which centres each label on its grid line. */
const PADDING = 8;
const BASELINE_Y = PADDING + MAX_BAR_HEIGHT;
const GRID_FRACTIONS = [1, 0.5, 0];

type BarPlotProps = {
  values: readonly number[];
  color: ColorName;
  selectedIndex: number;
  /** `index` can be outside the range of `values`. */
  onSelect: (index: number) => void;
};

export function BarPlot({ values, color, selectedIndex, onSelect }: BarPlotProps): ReactElement {
  const { isRtl, formatNumber } = useI18n();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(Math.max(...values));
  const columnWidth = width / values.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);

  /** SVG and touch coordinates start at the left in both layout directions. */
  function mirrorIndex(index: number): number {
    return isRtl ? values.length - 1 - index : index;
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    onSelect(mirrorIndex(Math.floor(nativeEvent.locationX / columnWidth)));
  }

  return (
    <View style={styles.plot}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedBar}
        style={styles.canvas}
      >
        <Svg width="100%" height={BASELINE_Y + PADDING}>
          {GRID_FRACTIONS.map((fraction) => {
            const y = BASELINE_Y - fraction * MAX_BAR_HEIGHT;
            return <Line key={fraction} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
          })}
          {values.map((value, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * MAX_BAR_HEIGHT);
            const isSelected = index === selectedIndex;
            return (
              <Rect
                key={index}
                x={(mirrorIndex(index) + 0.5) * columnWidth - barWidth / 2}
                y={BASELINE_Y - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth / 4, height / 2)}
                fill={value > 0 || isSelected ? colors[color] : colors.borderStrong}
                opacity={isSelected ? 1 : 0.68}
              />
            );
          })}
        </Svg>
      </View>
      <View style={styles.axis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AppText
            key={fraction}
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          >
            {formatNumber(fraction * axisMaximum)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: SPACING.sm },
  canvas: { flex: 1, pointerEvents: 'box-only' },
  axis: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
