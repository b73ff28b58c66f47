import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type StatTileProps = {
  value: string | number;
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function StatTile({ value, label, icon, tone = 'neutral', style }: StatTileProps): ReactElement {
  const { tones } = useTheme();
  const { formatNumber } = useI18n();
  const valueText = typeof value === 'number' ? formatNumber(value) : value;

  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${valueText}`}
      style={[styles.tile, { backgroundColor: tones[tone].background }, style]}
    >
      <View style={styles.valueRow}>
        <AppText
          variant="heading"
          color={tone === 'neutral' ? 'text' : tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
          style={styles.value}
        >
          {valueText}
        </AppText>
        {icon && <Icon name={icon} size={20} tint={tones[tone].foreground} />}
      </View>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: SPACING.md, borderRadius: RADIUS.md },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flex: 1 },
});
