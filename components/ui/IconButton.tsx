import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { DISABLED_STYLE, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'filled';

type IconButtonProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  icon: IconName;
  accessibilityLabel: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  /** Diameter of the button. */
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
};

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  tinted: 'accent',
  filled: 'onAccent',
};

export function IconButton({
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = MIN_TOUCH_SIZE,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        { width: size, height: size },
        isDisabled && DISABLED_STYLE,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  tinted: { backgroundColor: colors.accentSoft },
  filled: { backgroundColor: colors.accent },
}));
