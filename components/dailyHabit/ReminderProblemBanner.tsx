import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useReminders } from '@/hooks/useReminders';

import { Banner } from '@/components/ui/Banner';

/** Explains why reminders do not follow their settings. Renders `fallback` if they do. */
export function ReminderProblemBanner({
  fallback = null,
}: {
  fallback?: ReactElement | null;
}): ReactElement | null {
  const { t } = useI18n();
  const { notifications } = useServices();
  const { settings, hasPermission, hasSchedulingFailed, hasStorageFailed, refreshReminders } = useReminders();

  if (settings.status === 'enabled' && !hasPermission) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('reminders.denied.title')}
        message={t('reminders.denied.message')}
        action={{ label: t('common.openSettings'), onPress: () => notifications.openPermissionSettings() }}
      />
    );
  }
  if (hasSchedulingFailed || hasStorageFailed) {
    return (
      <Banner
        tone="danger"
        message={t('reminders.failed')}
        action={{ label: t('common.retry'), onPress: refreshReminders }}
      />
    );
  }
  return fallback;
}
