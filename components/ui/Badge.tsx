import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ColorPair, Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = {
  label: string;
  tone?: Tone;
  /** Overrides `tone`. */
  colorPair?: ColorPair;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = 'neutral', colorPair, icon, style }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = colorPair ?? tones[tone];

  // The outer row keeps the badge from stretching in a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.row, styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={12} tint={foreground} />}
        <AppText variant="small" style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: 8 },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
