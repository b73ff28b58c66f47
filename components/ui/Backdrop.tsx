import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useCallback, useContext, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.08 }] } },
  animationDuration: 7000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Like `useIsFocused`, but returns true outside a navigator instead of throwing. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return (): void => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export const Backdrop = memo(function Backdrop(): ReactElement {
  const { gradients } = useTheme();
  const isMotionReduced = useReducedMotion();
  const animationPlayState = useIsScreenFocused() ? 'running' : 'paused';

  return (
    <LinearGradient colors={gradients.backdrop} style={[styles.layer, styles.clipped]}>
      <Animated.View style={[styles.layer, !isMotionReduced && { ...PULSE_ANIMATION, animationPlayState }]}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.middleCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </Animated.View>
    </LinearGradient>
  );
});

// The dark theme's colours are bright enough to tint either gradient without greying it.
const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    backgroundColor: DARK_THEME.colors.accent,
  },
  topCircle: { top: -170, end: -150, width: 400, opacity: 0.08 },
  middleCircle: {
    top: '34%',
    start: -170,
    width: 300,
    opacity: 0.05,
    backgroundColor: DARK_THEME.colors.info,
  },
  bottomCircle: { bottom: '8%', end: -90, width: 220, opacity: 0.04 },
});
