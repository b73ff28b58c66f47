import type { ReactElement } from 'react';

import { StepTransitionGuard } from '@/components/StepTransitionGuard';

import { CredentialsView } from './CredentialsView';
import { LandingView } from './LandingView';
import { useCredentialsForm } from './useCredentialsForm';

export function WelcomeScreen(): ReactElement {
  const form = useCredentialsForm();
  return (
    <StepTransitionGuard step={form.mode ?? 'landing'}>
      {form.mode ? (
        <CredentialsView mode={form.mode} form={form} />
      ) : (
        <LandingView onSelectMode={form.changeMode} />
      )}
    </StepTransitionGuard>
  );
}
