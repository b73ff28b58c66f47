import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { DISABLED_STYLE } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type SelectFieldProps = {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  onPress: () => void;
  error?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A form field that shows the selected value and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder = '',
  onPress,
  error,
  isDisabled = false,
  style,
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const displayedText = valueText ?? placeholder;

  return (
    <FieldFrame label={label} error={error} style={style}>
      <Touchable
        accessibilityLabel={`${label}: ${displayedText}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          fieldStyles.control,
          styles.control,
          !!error && fieldStyles.invalid,
          isDisabled && DISABLED_STYLE,
        ]}
      >
        <AppText
          color={valueText === undefined ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {displayedText}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  value: { flex: 1 },
});
