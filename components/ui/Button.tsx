import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { DISABLED_STYLE, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
};

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSoft' },
  ghost: { foreground: 'accent' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        isLargeText && styles.narrowPadding,
        background && { backgroundColor: colors[background] },
        isDisabled && DISABLED_STYLE,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && !isLargeText && icon && (
        <Icon name={icon} size={size === 'regular' ? 20 : 18} color={foreground} />
      )}
      <AppText
        variant={size === 'regular' ? 'bodyStrong' : 'captionStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.md },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.sm },
  narrowPadding: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
