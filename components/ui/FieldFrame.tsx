import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

type FieldFrameProps = {
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The label above a form control, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error ?? null);

  return (
    <View style={[styles.frame, style]}>
      {!!label && (
        <AppText variant="captionStrong" color="textMuted" style={styles.caption}>
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <AppText
          accessibilityRole="alert"

          variant="caption"
          color="danger"
          style={styles.caption}
        >
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
