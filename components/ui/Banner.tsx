import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONE_ICONS } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonAction, 'label' | 'onPress'>;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  style,
  testID,
}: BannerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger' || tone === 'warning';

  const spokenText = title ? `${title}. ${message}` : message;
  useAnnouncement(isAlert || tone === 'success' ? spokenText : null);

  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: background }, style]}>
      {!isLargeText && <Icon name={icon} size={20} tint={foreground} />}
      <View style={styles.body}>
        <View accessible accessibilityRole={isAlert ? 'alert' : undefined}>
          {!!title && <AppText variant="captionStrong">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="captionStrong" style={{ color: foreground }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
  body: { flex: 1 },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.sm },
});
