import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';

import { BarPlot } from './BarPlot';

export type Bar = { label: string; value: number };

type BarChartCardProps = {
  title: string;
  total: number;
  caption?: string;
  bars: readonly Bar[];
  initialSelection: 'first' | 'last';
  color: ColorName;
  formatValue: (value: number) => string;
  testID: string;
};

/** A tap selects a bar and shows its value. A screen reader steps through the bars as it adjusts a slider. */
export function BarChartCard({
  title,
  total,
  caption,
  bars,
  initialSelection,
  color,
  formatValue,
  testID,
}: BarChartCardProps): ReactElement {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const lastIndex = bars.length - 1;
  const selectedBar =
    bars.find((bar) => bar.label === selectedLabel) ?? bars[initialSelection === 'first' ? 0 : lastIndex];
  const selectedIndex = bars.indexOf(selectedBar);
  const selectionText = `${selectedBar.label}: ${formatValue(selectedBar.value)}`;

  function selectBar(index: number): void {
    setSelectedLabel(bars[Math.min(lastIndex, Math.max(0, index))].label);
  }

  return (
    <Card testID={testID}>
      <View accessible accessibilityRole="header">
        <AppText variant="captionStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="heading">{formatValue(total)}</AppText>
        {!!caption && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={title}
        aria-valuetext={selectionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <BarPlot
          values={bars.map((bar) => bar.value)}
          color={color}
          selectedIndex={selectedIndex}
          onSelect={selectBar}
        />
        <View style={styles.footer}>
          <AppText variant="captionStrong">{selectionText}</AppText>
          <AppText variant="small" color="textMuted">
            {`${bars[0].label} – ${bars[lastIndex].label}`}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
  },
});
