import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readOptionalValue, writeOptionalValue } from '@/data/storedValue';
import { getUserKeyPrefix } from '@/data/userStorage';
import {
  DEFAULT_REMINDER_SETTINGS,
  isStudyDayFinished,
  listReminderTriggers,
  type ReminderSettings,
  reminderSettingsSchema,
  type WeekdayReminder,
} from '@/domain/reminders';
import type { Notifications, ReminderText } from '@/services/notifications';

import type { AuthStore } from './authStore';
import type { UserStoreDependencies } from './userStoreDependencies';

export interface RemindersState {
  /** False until the stored settings and the permission have been read. */
  readonly isLoaded: boolean;
  readonly settings: ReminderSettings;
  readonly hasPermission: boolean;
  readonly hasStorageFailed: boolean;
  readonly hasSchedulingFailed: boolean;
  /** Nothing is scheduled until the UI has supplied the translated text. */
  setReminderText(text: ReminderText): void;
  /** Asks for the permission. After a refusal, reminders start once it is granted in the system's settings. */
  enableReminders(): Promise<void>;
  disableReminders(): Promise<void>;
  updateWeekdays(weekdayIndexes: readonly number[], changes: Partial<WeekdayReminder>): Promise<void>;
  /** Reads the permission again, renews the triggers and repeats a write that failed. */
  refreshReminders(): Promise<void>;
}

export type RemindersStore = StoreApi<RemindersState>;

/**
 * Keeps the system's triggers in step with the settings and with today's study counts. The settings belong to
 * one account on one device. Disposal leaves the triggers in place, because closing the app also disposes.
 */
export function createRemindersStore({
  userId,
  services,
  userDataStore,
  disposeSignal,
}: UserStoreDependencies): RemindersStore {
  const { clock, keyValueStorage, notifications } = services;
  const storageKey = `${getUserKeyPrefix(userId)}reminders/settings`;
  let text: ReminderText | null = null;
  /** What the pending triggers were computed from. Most grades leave it unchanged. */
  let scheduledInputs: object | null = null;

  async function renewTriggers(): Promise<void> {
    const { isLoaded, settings, hasPermission } = store.getState();
    if (!isLoaded || !text || disposeSignal.aborted) return;

    const { today, total } = userDataStore.getState().overview;
    const day = {
      date: today.date,
      timeZone: clock.getTimeZone(),
      isTodayFinished: isStudyDayFinished(total),
    };
    const inputs = { ...day, settings, hasPermission, text };
    if (shallow<object | null>(inputs, scheduledInputs)) return;
    scheduledInputs = inputs;

    try {
      const triggers = hasPermission ? listReminderTriggers(settings, { ...day, now: clock.getTime() }) : [];
      await (triggers.length > 0
        ? notifications.scheduleReminders(triggers, text)
        : notifications.clearReminders());
      store.setState({ hasSchedulingFailed: false });
    } catch (error) {
      console.warn('Could not schedule the reminders', error);
      store.setState({ hasSchedulingFailed: true });
    }
  }

  async function saveSettings(changes: Partial<ReminderSettings>): Promise<void> {
    if (disposeSignal.aborted) return;
    const settings = { ...store.getState().settings, ...changes };
    store.setState({ settings });
    store.setState({ hasStorageFailed: !(await writeOptionalValue(keyValueStorage, storageKey, settings)) });
    await renewTriggers();
  }

  async function updatePermission(permissionRequest: Promise<boolean>): Promise<void> {
    try {
      store.setState({ hasPermission: await permissionRequest });
    } catch (error) {
      console.warn('Could not read the notification permission; keeping the previous value', error);
    }
  }

  async function loadState(): Promise<void> {
    const storedSettings = await readOptionalValue(keyValueStorage, storageKey, reminderSettingsSchema);
    await updatePermission(notifications.hasPermission());
    store.setState({ isLoaded: true, settings: storedSettings ?? DEFAULT_REMINDER_SETTINGS });
    await renewTriggers();
  }

  const store: RemindersStore = createStore<RemindersState>((_setState, getState) => ({
    isLoaded: false,
    settings: DEFAULT_REMINDER_SETTINGS,
    hasPermission: false,
    hasStorageFailed: false,
    hasSchedulingFailed: false,

    setReminderText(translatedText) {
      text = translatedText;
      void renewTriggers();
    },

    async enableReminders() {
      if (!text) throw new Error('enableReminders was called before setReminderText');
      await updatePermission(notifications.requestPermission(text.channelName));
      await saveSettings({ status: 'enabled' });
    },

    disableReminders: () => saveSettings({ status: 'disabled' }),

    updateWeekdays: (weekdayIndexes, changes) =>
      saveSettings({
        weekdays: getState().settings.weekdays.map((weekday, index) =>
          weekdayIndexes.includes(index) ? { ...weekday, ...changes } : weekday,
        ),
      }),

    async refreshReminders() {
      await updatePermission(notifications.hasPermission());
      const { hasSchedulingFailed, hasStorageFailed } = getState();
      if (hasSchedulingFailed) scheduledInputs = null;
      await (hasStorageFailed ? saveSettings({}) : renewTriggers());
    },
  }));

  disposeSignal.addEventListener('abort', userDataStore.subscribe(renewTriggers));
  void loadState();
  return store;
}

/** Covers sign-out, an expired auth session and account deletion, also if the app was closed during one. */
export function clearRemindersWhileSignedOut(notifications: Notifications, authStore: AuthStore): void {
  function clearIfSignedOut(): void {
    if (authStore.getState().user) return;
    notifications.clearReminders().catch((error) => console.warn('Could not clear the reminders', error));
  }

  authStore.subscribe(clearIfSignedOut);
  clearIfSignedOut();
}
