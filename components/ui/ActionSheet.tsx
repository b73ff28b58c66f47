import { useRef, type ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  titleLang?: string;
  actions: readonly SheetAction[];
};

/** Runs the selected action after the sheet has closed, so that the action can present a system sheet on iOS. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runSelectedAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
