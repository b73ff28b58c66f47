import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Screen leading={navigation.canGoBack() ? 'back' : 'none'}>
      <ErrorState
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Confines a rendering error to its screen. The stores live above the navigators, so no data is lost. */
export function renderScreenLayout({ children }: { readonly children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}
