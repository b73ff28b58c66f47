import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';

import { useStudyActions, useStudyState } from './StudyStoreContext';

/** A Screen with the two controls that every page of a study session has: close and undo. */
export function StudyPage({ actions, ...screenProps }: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useI18n();
  const { undoLastAction } = useStudyActions();
  const canUndo = useStudyState((state) => state.canUndo);

  return (
    <Screen
      testID="study-screen"
      leading="close"
      {...screenProps}
      actions={
        <>
          {canUndo && (
            <IconButton
              icon="arrow-undo-outline"
              accessibilityLabel={t('common.undo')}
              onPress={undoLastAction}
            />
          )}
          {actions}
        </>
      }
    />
  );
}
