import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';

/** Supplies the reminders' text and opens Study at a tap. Call it from a screen that stays mounted. */
export function useReminderEffects(): void {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { clock, notifications } = useServices();
  const { database, remindersStore } = useUserStores();

  useEffect(() => {
    remindersStore.getState().setReminderText({
      title: t('reminders.notification.title'),
      body: t('reminders.notification.body'),
      channelName: t('reminders.title'),
    });
  }, [remindersStore, t]);

  useAppStateChange((status) => {
    if (status === 'active') void remindersStore.getState().refreshReminders();
  });

  const openStudy = useEffectEvent(() => {
    if (navigation.getState()?.routes.some((route) => route.name === 'Study')) return;
    const { dueCount, newCount } = database.getStudyOverview(clock.getTime()).total;
    navigation.navigate('Study', { includeDueLaterToday: dueCount + newCount === 0 });
  });
  useEffect(() => notifications.subscribeToTaps(() => openStudy()), [notifications]);
}
