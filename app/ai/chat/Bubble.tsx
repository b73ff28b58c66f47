import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const TAIL_RADIUS = 6;

type BubbleProps = ViewProps & { variant: 'user' | 'reply' | 'correction' };

export function Bubble({ variant, style, ...viewProps }: BubbleProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return <View {...viewProps} style={[styles.bubble, styles[variant], isLargeText && styles.wide, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bubble: { maxWidth: '88%', paddingHorizontal: SPACING.lg, paddingVertical: 10, borderRadius: RADIUS.lg },
  wide: { maxWidth: '96%' },
  user: { alignSelf: 'flex-end', borderBottomEndRadius: TAIL_RADIUS, backgroundColor: colors.accent },
  correction: {
    alignSelf: 'flex-end',
    marginTop: SPACING.xs,
    borderTopEndRadius: TAIL_RADIUS,
    backgroundColor: colors.accentSoft,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: TAIL_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
}));
