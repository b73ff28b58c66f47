import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StepTransitionGuard } from '@/components/StepTransitionGuard';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';

import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { SourceStep } from './SourceStep';
import { useImportState } from './useImportState';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const importState = useImportState();
  const [pastedText, setPastedText] = useState('');
  const { activity, source, result } = importState;
  const isWorking = activity !== null && activity !== 'picking';

  // Going back undoes one step at a time.
  usePreventRemove(
    !result && (isWorking || source !== null || pastedText.trim() !== ''),
    async ({ data }) => {
      if (isWorking) return importState.cancelActivity();
      if (source) return importState.discardSource();
      if (await confirmDiscard()) navigation.dispatch(data.action);
    },
  );

  if (result) {
    return (
      <StepTransitionGuard step="result">
        <ResultStep
          result={result}
          onStudy={() => navigation.replace('Study', { courseId: result.courseId })}
          onDone={navigation.goBack}
        />
      </StepTransitionGuard>
    );
  }
  if (source) {
    return (
      <StepTransitionGuard step={isWorking ? 'progress' : 'preview'}>
        <PreviewStep importState={importState} source={source} courseId={route.params?.courseId} />
      </StepTransitionGuard>
    );
  }
  return (
    <StepTransitionGuard step={isWorking ? 'progress' : 'source'}>
      {isWorking ? (
        <ProgressStep importState={importState} />
      ) : (
        <SourceStep importState={importState} pastedText={pastedText} onChangePastedText={setPastedText} />
      )}
    </StepTransitionGuard>
  );
}
