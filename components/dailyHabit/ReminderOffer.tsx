import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { DEFAULT_REMINDER_TIME } from '@/domain/reminders';
import { useReminders } from '@/hooks/useReminders';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardHeading } from '@/components/ui/CardHeading';
import { ReminderProblemBanner } from './ReminderProblemBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

/** Explains reminders before the system's permission prompt. It appears until the user accepts or declines. */
export function ReminderOffer(): ReactElement | null {
  const { t, formatTimeOfDay } = useI18n();
  const navigation = useNavigation();
  const { isLoaded, settings, enableReminders, disableReminders } = useReminders();
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptOffer(): void {
    setIsAccepted(true);
    void enableReminders();
  }

  if (isAccepted && settings.status === 'enabled') {
    const action = { label: t('reminders.offer.customize'), onPress: () => navigation.navigate('Reminders') };
    return (
      <ReminderProblemBanner
        fallback={<Banner tone="success" message={t('reminders.offer.accepted')} action={action} />}
      />
    );
  }
  if (!isLoaded || settings.status !== 'undecided') return null;

  const time = formatTimeOfDay(DEFAULT_REMINDER_TIME.hour, DEFAULT_REMINDER_TIME.minute);
  return (
    <Card testID="reminder-offer">
      <CardHeading
        icon="notifications"
        title={t('reminders.offer.title')}
        message={t('reminders.offer.message', { time })}
      />
      <ButtonRow>
        <Button label={t('common.notNow')} variant="ghost" size="compact" onPress={disableReminders} />
        <Button
          label={t('reminders.offer.accept')}
          variant="secondary"
          size="compact"
          onPress={acceptOffer}
        />
      </ButtonRow>
    </Card>
  );
}
