import type { ReminderTrigger } from '@/domain/reminders';

export interface ReminderText {
  readonly title: string;
  readonly body: string;
  /** Names the reminders in Android's notification settings. */
  readonly channelName: string;
}

/** Calls that change notifications take effect in the order in which they were made. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether the permission is granted. Shows no prompt if the user has already decided. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Opens the system's page where the user can grant the permission. */
  openPermissionSettings(): Promise<void>;
  /** Replaces every pending reminder. */
  scheduleReminders(triggers: readonly ReminderTrigger[], text: ReminderText): Promise<void>;
  /** Cancels the pending reminders and removes the delivered ones. */
  clearReminders(): Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
