import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import type { Notifications } from '@/services/notifications';

/** A browser cannot schedule notifications. Set `localStorage.notificationPermission = 'denied'` to refuse them. */
export function createBrowserNotifications(): Notifications {
  const notifications = new FakeNotifications();
  notifications.permission =
    localStorage.getItem('notificationPermission') === 'denied' ? 'denied' : 'granted';
  return notifications;
}
