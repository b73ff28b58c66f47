import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled' | 'style' | 'testID'
> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch, which keeps the target above the minimum touch size. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <ListRow
      {...rowProps}
      accessibilityRole="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            thumbColor={isDark ? colors.text : colors.card}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
