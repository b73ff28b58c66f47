import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/layout';
import { BRAND_GRADIENT, DARK_THEME } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';

const WAVE_PATHS = [
  'M0 34C70 4 120 8 190 30S310 44 360 6V100H0Z',
  'M0 46C60 76 130 72 200 52S310 30 360 56V100H0Z',
];

/** A card in the logo's colours. It is dark in both themes, so `children` get the dark theme. */
export function WaveCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View aria-hidden style={styles.waves}>
        <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="none">
          {WAVE_PATHS.map((path) => (
            <Path key={path} d={path} fill={DARK_THEME.colors.accent} opacity={0.13} />
          ))}
        </Svg>
      </View>
      <ThemeProvider preference="dark">{children}</ThemeProvider>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    gap: SPACING.lg,
    padding: 20,
    paddingBottom: SPACING.xxl,
    borderRadius: RADIUS.xl,
  },
  waves: { position: 'absolute', start: 0, end: 0, bottom: 0, height: 44 },
});
