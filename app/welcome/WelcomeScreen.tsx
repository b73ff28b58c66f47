import type { ReactElement } from 'react';

import { CredentialsView } from './CredentialsView';
import { LandingView } from './LandingView';
import { useCredentialsForm } from './useCredentialsForm';

export function WelcomeScreen(): ReactElement {
  const form = useCredentialsForm();
  return form.mode ? (
    <CredentialsView mode={form.mode} form={form} />
  ) : (
    <LandingView onSelectMode={form.changeMode} />
  );
}
