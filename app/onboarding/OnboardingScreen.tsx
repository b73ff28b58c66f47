import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepTransitionGuard } from '@/components/StepTransitionGuard';
import { AnimatedView } from '@/components/ui/AnimatedView';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { OnboardingQuestion } from './OnboardingQuestion';
import { ONBOARDING_STEPS, useOnboarding } from './useOnboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { signOut } = useAuthSession();
  const { stepIndex, answers, isSaving, setStepIndex, updateAnswers, saveAnswers } = useOnboarding();
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useHardwareBack(showPreviousStep, stepIndex > 0);

  const step = ONBOARDING_STEPS[stepIndex];
  const stepCount = ONBOARDING_STEPS.length;
  const progressText = t('onboarding.progress', { step: stepIndex + 1, total: stepCount });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('onboarding.signOut.title'),
      message: t('onboarding.signOut.message'),
      confirmLabel: t('onboarding.signOut.label'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <StepTransitionGuard step={step}>
      <Screen
        title={progressText}
        onLeadingPress={stepIndex > 0 ? showPreviousStep : confirmSignOut}
        isScrollable={false}
        header={
          <ProgressBar progress={(stepIndex + 1) / stepCount} height={4} accessibilityLabel={progressText} />
        }
        footer={
          stepIndex === stepCount - 1 ? (
            <Button label={t('onboarding.finish')} isLoading={isSaving} onPress={saveAnswers} />
          ) : (
            <Button
              label={t('common.continue')}
              isDisabled={answers[step] === undefined}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )
        }
      >
        <AnimatedView key={step} animation="fadeIn" style={styles.step}>
          <OnboardingQuestion step={step} answers={answers} onChange={updateAnswers} />
        </AnimatedView>
      </Screen>
    </StepTransitionGuard>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
