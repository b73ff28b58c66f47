import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import type { Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { clampProgress, getProgressAccessibilityProps } from './progress';

type ProgressBarProps = {
  /** In the range 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'accent',
  height = 8,
  style,
}: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const ratio = clampProgress(progress);

  return (
    <View
      {...getProgressAccessibilityProps(ratio, accessibilityLabel)}
      style={[styles.track, { height }, style]}
    >
      <Animated.View
        style={[
          styles.fill,
          { width: `${ratio * 100}%`, backgroundColor: tones[tone].foreground },
          !isMotionReduced && { transitionProperty: 'width', transitionDuration: DURATION_MS.slow },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.surfaceRaised },
  fill: { height: '100%', borderRadius: RADIUS.full },
}));
