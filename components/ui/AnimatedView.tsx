import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, KEYFRAMES } from '@/constants/motion';

type AnimatedViewProps = ViewProps & {
  animation: keyof typeof KEYFRAMES;
  durationMs?: number;
  delayMs?: number;
};

/** Plays `animation` on mount and whenever it changes, unless the system reduces motion. */
export function AnimatedView({
  animation,
  durationMs = DURATION_MS.normal,
  delayMs = 0,
  style,
  ...viewProps
}: AnimatedViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      {...viewProps}
      style={[
        style,
        !isMotionReduced && {
          animationName: KEYFRAMES[animation],
          animationDuration: durationMs,
          animationDelay: delayMs,
          animationFillMode: 'both',
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
