import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { clampProgress, getProgressAccessibilityProps } from './progress';

type ProgressRingProps = {
  /** In the range 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
  size?: number;
  /** Replaces the percentage in the centre. */
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  accessibilityLabel,
  tone = 'accent',
  size = 52,
  children,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const { formatPercent } = useI18n();
  const ratio = clampProgress(progress);
  const strokeWidth = Math.max(3, size * 0.09);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(ratio, accessibilityLabel)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.surfaceRaised} />
          {ratio > 0 && (
            <Circle
              {...circleProps}
              stroke={tones[tone].foreground}
              strokeLinecap="round"
              strokeDasharray={[circumference * ratio, circumference]}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <AppText variant={size < 96 ? 'small' : 'heading'} allowFontScaling={false}>
          {formatPercent(ratio)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // The rotation moves the start of the arc to the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
