import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue,
  style,
}: StepperProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const getValueText = formatValue ?? formatNumber;

  function changeValue(delta: number): void {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(getValueText(nextValue));
  }

  return (
    <View style={[styles.stepper, style]}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          variant="tinted"
          accessibilityLabel={t('common.stepper.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <AppText variant="subheading" align="center" style={styles.value}>
          {getValueText(value)}
        </AppText>
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel={t('common.stepper.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  label: { flexGrow: 1, flexBasis: 96 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
