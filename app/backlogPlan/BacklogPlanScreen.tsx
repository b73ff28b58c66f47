import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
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

  if (activePlan && !isChoosing) {
    return (
      <ActivePlanPage
        plan={activePlan}
        onChangePlan={() => setIsChoosing(true)}
        onEnded={navigation.goBack}
      />
    );
  }
  return <PlanChoicePage activePlan={activePlan} onSaved={navigation.goBack} onCancel={closeChoice} />;
}
