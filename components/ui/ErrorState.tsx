import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry?: () => void;
  secondaryAction?: ButtonAction;
};

export function ErrorState({ title, message, onRetry, secondaryAction }: ErrorStateProps): ReactElement {
  const { t } = useI18n();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
