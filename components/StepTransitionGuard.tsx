import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TouchGuard } from '@/components/ui/TouchGuard';
import { useServices } from '@/contexts/ServicesContext';

export const STEP_TRANSITION_MS = 300;

/**
 * Wraps a screen whose steps replace each other. Ignores touches just after `step` changes, so that the second
 * tap of a double tap presses nothing in the next step.
 */
export function StepTransitionGuard({ step, children }: { step: string; children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [interactiveStep, setInteractiveStep] = useState(step);
  const isTransitioning = step !== interactiveStep;

  useEffect(() => {
    if (isTransitioning) return clock.startTimer(() => setInteractiveStep(step), STEP_TRANSITION_MS);
  }, [clock, isTransitioning, step]);

  return (
    <TouchGuard isActive={isTransitioning} style={styles.container}>
      {children}
    </TouchGuard>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
