import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/contexts/HapticsContext';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({
  onPress,
  hasHaptic = true,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { playHaptic } = useHaptics();

  function handlePress(): void {
    if (hasHaptic) playHaptic('selection');
    onPress?.();
  }

  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      onPress={onPress && handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 },
});
