import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';

/** A row that runs an action instead of opening a screen. It ignores presses while `isRunning`. */
export function ActionRow({
  isRunning,
  isDisabled,
  ...rowProps
}: ListRowProps & { isRunning: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      aria-busy={isRunning}
      isDisabled={isDisabled || isRunning}
      trailing={isRunning && <ActivityIndicator aria-hidden color={colors.text} />}
    />
  );
}
