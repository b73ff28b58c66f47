import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import type { Clock } from '@/services/clock';

const resolvedTimeZones = new Map<string, string>();

function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    // Hermes on iOS can reject a name such as "Asia/Kolkata" until it has resolved it as the default zone.
    return new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone;
  }
}

/** Reads the system's zone on each call, because it changes with travel. */
function getTimeZone(): string {
  const systemTimeZone = getCalendars()[0].timeZone ?? 'UTC';
  const timeZone = resolvedTimeZones.get(systemTimeZone) ?? resolveTimeZone(systemTimeZone);
  resolvedTimeZones.set(systemTimeZone, timeZone);
  return timeZone;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone,
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop: () =>
    new Promise((resolve) => {
      // Android fires timers once per frame, and never in the background. On iOS, consecutive idle callbacks
      // would block the run loop that drives the timers.
      if (Platform.OS === 'android') requestIdleCallback(() => resolve());
      else setTimeout(resolve, 0);
    }),
};
