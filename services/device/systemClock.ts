import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  // Read from the system on each call: Hermes caches Intl's default time zone, which travel makes stale.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
