import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorPair, Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
  /** Overrides `tone`. */
  colorPair?: ColorPair;
  size?: number;
};

export function IconTile({ icon, tone = 'accent', colorPair, size = 44 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, background } = colorPair ?? tones[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tint={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
