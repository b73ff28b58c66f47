import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StepTransitionGuard } from '@/components/StepTransitionGuard';
import { getActiveBacklogPlan } from '@/data/backlogQueries';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useUserData } from '@/hooks/useUserData';

import { ActivePlanPage } from './ActivePlanPage';
import { PlanChoicePage } from './PlanChoicePage';

export function BacklogPlanScreen({ navigation }: ScreenProps<'BacklogPlan'>): ReactElement {
  const activePlan = useUserData((state) => getActiveBacklogPlan(state, state.overview));
  const [isChoosing, setIsChoosing] = useState(activePlan === null);
  const closeChoice = activePlan ? (): void => setIsChoosing(false) : navigation.goBack;
  useHardwareBack(closeChoice, isChoosing);

  return (
    <StepTransitionGuard step={isChoosing ? 'choice' : 'plan'}>
      {activePlan && !isChoosing ? (
        <ActivePlanPage
          plan={activePlan}
          onChangePlan={() => setIsChoosing(true)}
          onEnded={navigation.goBack}
        />
      ) : (
        <PlanChoicePage activePlan={activePlan} onSaved={navigation.goBack} onCancel={closeChoice} />
      )}
    </StepTransitionGuard>
  );
}
