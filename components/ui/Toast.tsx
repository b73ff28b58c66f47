import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TONE_ICONS } from '@/constants/icons';
import { CONTENT_COLUMN, CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import type { ToastOptions } from '@/contexts/ToastContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AnimatedView } from './AnimatedView';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { KeyboardInsetView } from './KeyboardInsetView';

export type ToastProps = ToastOptions & { message: string; onDismiss: () => void };

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

export function Toast({ message, tone = 'info', action, onDismiss }: ToastProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardInsetView bottomInset={insets.bottom} style={[styles.overlay, !action && styles.nonInteractive]}>
      <View style={[CONTENT_COLUMN, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}>
        <AnimatedView animation="riseIn" style={[styles.toast, !isLargeText && styles.row]}>
          {!isLargeText && <Icon name={TONE_ICONS[tone]} tint={tones[tone].foreground} />}
          <AppText accessibilityRole="alert" variant="captionStrong" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              label={action.label}
              variant="ghost"
              size="compact"
              onPress={handleActionPress}
              style={isLargeText ? styles.stackedAction : styles.action}
            />
          )}
        </AnimatedView>
      </View>
    </KeyboardInsetView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  nonInteractive: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  toast: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.surfaceRaised : colors.card,
    boxShadow: shadows.medium,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  stackedAction: { alignSelf: 'flex-end' },
  action: { maxWidth: '45%', paddingHorizontal: SPACING.xs },
}));
