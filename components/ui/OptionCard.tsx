import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';

type OptionCardProps = Omit<ListRowProps, 'subtitle' | 'subtitleLang' | 'isDestructive'> & {
  description?: string;
  descriptionLang?: string;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionCard({
  description,
  descriptionLang,
  isSelected,
  trailing,
  style,
  ...rowProps
}: OptionCardProps): ReactElement {
  const styles = useStyles();

  return (
    <ListRow
      accessibilityRole="radio"
      aria-checked={isSelected}
      {...rowProps}
      subtitle={description}
      subtitleLang={descriptionLang}
      trailing={
        <>
          {trailing}
          <SelectionMark isSelected={isSelected} />
        </>
      }
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
