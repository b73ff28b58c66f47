import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';

type CheckboxProps = Pick<ListRowProps, 'isDisabled' | 'style' | 'testID'> & {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  style,
  ...rowProps
}: CheckboxProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="checkbox"
      aria-checked={isChecked}
      title={label}
      subtitle={description}
      leading={<SelectionMark isSelected={isChecked} shape="square" />}
      trailing={null}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
