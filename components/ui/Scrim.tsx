import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AnimatedView } from './AnimatedView';

type ScrimProps = { isVisible?: boolean; onPress: () => void };

/** Hidden from screen readers, which use the overlay's own close button. */
export function Scrim({ isVisible = true, onPress }: ScrimProps): ReactElement {
  const styles = useStyles();

  return (
    <AnimatedView
      aria-hidden
      animation={isVisible ? 'fadeIn' : 'fadeOut'}
      durationMs={DURATION_MS.fast}
      style={styles.container}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => onPress()} style={styles.scrim} />
    </AnimatedView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
