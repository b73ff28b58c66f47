import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { DISABLED_STYLE, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** In a pressable row this must not be a control: screen readers treat the row as one element. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  titleLang?: string;
  subtitleLang?: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  titleLang,
  subtitleLang,
  numberOfLines,
  style,
  ...containerProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isDisabled && DISABLED_STYLE, style];
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={36} />}
      {leading}
      <View style={styles.labels}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'text'}
          lang={titleLang}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textMuted"
            lang={subtitleLang}
            numberOfLines={numberOfLines}
            style={styles.label}
          >
            {subtitle}
          </AppText>
        )}
        {!!value && isLargeText && (
          <AppText color="textMuted" style={styles.label}>
            {value}
          </AppText>
        )}
      </View>
      {!!value && !isLargeText && (
        <AppText color="textMuted" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={trailing === undefined} {...containerProps} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...containerProps} onPress={onPress} disabled={isDisabled} style={rowStyle}>
      {content}
      {trailing === undefined && (
        <Icon name="chevron-forward" size={18} color="textMuted" style={styles.chevron} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
  label: { maxWidth: '100%' },
  value: { maxWidth: '42%' },
  // The glyph is narrower than its box.
  chevron: { marginHorizontal: -SPACING.xs },
});
