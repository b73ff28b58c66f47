import type { ReminderTrigger } from '@/domain/reminders';
import type { Notifications, ReminderText } from '@/services/notifications';

/** Records reminders and delivers none. */
export class FakeNotifications implements Notifications {
  permission: 'granted' | 'denied' | 'undetermined' = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  isFailing = false;
  settingsOpenCount = 0;
  pendingReminders: (ReminderTrigger & ReminderText)[] = [];
  private tapListener: (() => void) | null = null;
  private hasUnreportedTap = false;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.hasPermission();
  }

  async openPermissionSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  async scheduleReminders(triggers: readonly ReminderTrigger[], text: ReminderText): Promise<void> {
    if (this.isFailing) throw new Error('The notification scheduler is unavailable');
    this.pendingReminders = triggers.map((trigger) => ({ ...trigger, ...text }));
  }

  async clearReminders(): Promise<void> {
    this.pendingReminders = [];
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListener = listener;
    if (this.hasUnreportedTap) this.tapReminder();
    return () => {
      this.tapListener = null;
    };
  }

  tapReminder(): void {
    this.hasUnreportedTap = this.tapListener === null;
    this.tapListener?.();
  }
}
