import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';

export type TextFieldProps = AppTextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  trailing,
  containerStyle,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useI18n();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} error={error} hint={hint} style={containerStyle}>
      <View style={[fieldStyles.control, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}>
        <AppTextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            accessibilityLabel={t(isRevealed ? 'common.password.hide' : 'common.password.show')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  multiline: { maxHeight: 220, textAlignVertical: 'top' },
  revealButton: { marginHorizontal: SPACING.xs },
});
