import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/cards/CardRow';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { useI18n } from '@/contexts/I18nContext';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';

type EditableCardRowProps = {
  card: Card;
  course: UserCourse;
  index: number;
  isReordering: boolean;
  isSelected: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
};

export function EditableCardRow({
  index,
  isReordering,
  isSelected,
  onOpenMenu,
  ...rowProps
}: EditableCardRowProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const rowNumber = (
    <AppText variant="small" color="textMuted" style={styles.rowNumber}>
      {formatNumber(index + 1)}
    </AppText>
  );

  if (isReordering) {
    return (
      <CardRow
        {...rowProps}
        accessibilityRole="radio"
        aria-checked={isSelected}
        isHighlighted={isSelected}
        leading={rowNumber}
        status={<SelectionMark isSelected={isSelected} />}
      />
    );
  }
  return (
    <CardRow
      {...rowProps}
      accessibilityHint={t('courseEditor.card.edit')}
      onLongPress={onOpenMenu}
      isHighlighted={false}
      leading={rowNumber}
      action={
        <IconButton
          icon="ellipsis-vertical"
          color="textMuted"
          accessibilityLabel={t('courseEditor.optionsFor', { name: rowProps.card.front })}
          onPress={onOpenMenu}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  rowNumber: { minWidth: 16, fontVariant: ['tabular-nums'] },
});
