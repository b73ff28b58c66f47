import { useLayoutEffect, useState, type ReactElement } from 'react';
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
  // Reanimated registers an animation after the first commit, so a device would draw one frame at the final
  // position. A second commit before that frame is drawn applies the first keyframe.
  const [isRegistered, setIsRegistered] = useState(false);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second commit is the purpose.
  useLayoutEffect(() => setIsRegistered(true), []);

  return (
    <Animated.View
      {...viewProps}
      style={[
        style,
        !isRegistered && { opacity: 0 },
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
