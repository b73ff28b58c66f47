import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStudyActions, useStudyState } from '@/app/study/StudyStoreContext';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { DURATION_MS } from '@/constants/motion';
import { useI18n } from '@/contexts/I18nContext';
import { canMoveInQueue } from '@/domain/studySession/sessionQueue';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 96;
/** A swipe counts with the distance that its velocity would add in this time, so a short flick is enough. */
const VELOCITY_PROJECTION_SECONDS = 0.15;
const EXIT_DURATION_MS = 120;
const MAX_TILT_DEGREES = 6;

type SwipeableCardProps = { onTap?: () => void; children: ReactNode };

/** Slides in on mount. A swipe against the reading direction moves to the next card. */
export function SwipeableCard({ onTap, children }: SwipeableCardProps): ReactElement {
  const { isRtl } = useI18n();
  const { width } = useWindowDimensions();
  const { moveToCard } = useStudyActions();
  const entryStep = useStudyState((state) => state.entryStep);
  const hasNextCard = useStudyState((state) => canMoveInQueue(state.queue, 1));
  const hasPreviousCard = useStudyState((state) => canMoveInQueue(state.queue, -1));
  const offsetX = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId('card-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distanceX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isForward = isRtl ? distanceX > 0 : distanceX < 0;
      const canMove = isForward ? hasNextCard : hasPreviousCard;
      if (!isCompleted || !canMove || Math.abs(distanceX) < MIN_SWIPE_DISTANCE) {
        offsetX.set(withSpring(0));
        return;
      }
      offsetX.set(
        withSequence(
          withTiming(Math.sign(distanceX) * width, { duration: EXIT_DURATION_MS }, (isFinished) => {
            if (isFinished) scheduleOnRN(moveToCard, isForward ? 1 : -1);
          }),
          // A move unmounts this card. It is still mounted only if the store dropped the move.
          withDelay(DURATION_MS.slow, withSpring(0)),
        ),
      );
    });
  const tapGesture = Gesture.Tap()
    .enabled(!!onTap)
    .maxDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onStart(() => onTap?.());

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${(offsetX.get() / width) * MAX_TILT_DEGREES}deg` },
    ],
  }));
  const isEnteringFromRight = isRtl ? entryStep === -1 : entryStep === 1;

  return (
    <AnimatedView
      animation={isEnteringFromRight ? 'enterFromRight' : 'enterFromLeft'}
      durationMs={DURATION_MS.fast}
      style={styles.fill}
    >
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
        <Animated.View testID="study-card" style={[styles.fill, dragStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
