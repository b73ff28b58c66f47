import { type ReactElement, useState } from 'react';

import { ReminderProblemBanner } from '@/components/dailyHabit/ReminderProblemBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useI18n } from '@/contexts/I18nContext';
import { useReminders } from '@/hooks/useReminders';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useWeekdayOrder } from '@/hooks/useWeekdayOrder';

import { ReminderTimeSheet } from './ReminderTimeSheet';
import { WeekdayRow } from './WeekdayRow';

export function RemindersScreen(): ReactElement {
  const { t } = useI18n();
  const { isLoaded, settings, enableReminders, disableReminders } = useReminders();
  const weekdayOrder = useWeekdayOrder();
  const [editedWeekdayIndex, setEditedWeekdayIndex] = useState<number | null>(null);
  const sheet = useSheetTarget(editedWeekdayIndex);
  const isEnabled = settings.status === 'enabled';

  if (!isLoaded) {
    return (
      <Screen title={t('reminders.title')}>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen testID="reminders-screen" title={t('reminders.title')}>
      <ListGroup>
        <SwitchRow
          title={t('reminders.toggle')}
          subtitle={t('reminders.description')}
          value={isEnabled}
          onValueChange={isEnabled ? disableReminders : enableReminders}
        />
      </ListGroup>
      <ReminderProblemBanner />
      {isEnabled ? (
        <>
          <SectionHeader title={t('reminders.schedule')} />
          <ListGroup>
            {weekdayOrder.map((index) => (
              <WeekdayRow key={index} weekdayIndex={index} onEditTime={() => setEditedWeekdayIndex(index)} />
            ))}
          </ListGroup>
        </>
      ) : (
        <EmptyState
          icon="notifications"
          title={t('reminders.offer.title')}
          message={t('reminders.benefit')}
          action={{ label: t('reminders.offer.accept'), onPress: enableReminders }}
        />
      )}
      {sheet && (
        <ReminderTimeSheet
          key={sheet.key}
          weekdayIndex={sheet.target}
          isVisible={sheet.isVisible}
          onClose={() => setEditedWeekdayIndex(null)}
        />
      )}
    </Screen>
  );
}
