import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

type SelectionMarkProps = { isSelected: boolean; shape?: 'circle' | 'square' };

export function SelectionMark({ isSelected, shape = 'circle' }: SelectionMarkProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  circle: { borderRadius: RADIUS.full },
  square: { borderRadius: 7 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
