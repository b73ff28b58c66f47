import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Not animated: Reanimated commits the native view tree on every frame of an animation. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { gradients } = useTheme();

  return (
    <LinearGradient colors={gradients.backdrop} style={styles.layer}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.middleCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
    </LinearGradient>
  );
});

// The dark theme's colours are bright enough to tint either gradient without greying it.
const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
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
