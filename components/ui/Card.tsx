import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  onPress?: () => void;
  /** Replaces the gradient with the tone's fill. */
  tone?: Tone;
  isPadded?: boolean;
};

export function Card({
  onPress,
  tone,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { gradients, tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    tone && { backgroundColor: tones[tone].background },
    style,
  ];
  const content = (
    <>
      {!tone && (
        <LinearGradient colors={gradients.card} start={[0, 0]} end={[1, 1]} style={styles.gradient} />
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible={viewProps.accessibilityLabel !== undefined} {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  gradient: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
}));
