import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

/** The accent's opacity for each intensity. */
const INTENSITY_OPACITIES = [0, 0.18, 0.4, 0.66, 1];

/** Fills its parent with the heat map's colour for `intensity`. */
export function IntensityFill({ intensity, radius }: { intensity: number; radius: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%">
        <Rect
          width="100%"
          height="100%"
          rx={radius}
          fill={colors.accent}
          opacity={INTENSITY_OPACITIES[intensity]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
