import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { DISABLED_STYLE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  label: string;
  lang?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function Chip({
  label,
  lang,
  icon,
  trailingIcon,
  isSelected,
  isDisabled = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      {...touchableProps}
      disabled={isDisabled}
      style={[styles.chip, isSelected && styles.selected, isDisabled && DISABLED_STYLE, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} lang={lang} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
