import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
  const titleText = title ?? t('common.error.title');
  useAnnouncement(titleText);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={titleText}
      message={message ?? t('common.error.message')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
