import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

export type { IconName };

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that overrides `color`. */
  tint?: string;
  style?: StyleProp<TextStyle>;
};

const DIRECTIONAL_ICON_PATTERN =
  /^((arrow|chevron|caret)-(back|forward|undo|redo)|return-|send|log-|enter|exit|open)/;

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'text', tint, style }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useI18n();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
