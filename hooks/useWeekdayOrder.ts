import { getCalendars } from 'expo-localization';
import { useState } from 'react';

/** expo-localization numbers the weekdays from 1, which is Sunday. */
const DEFAULT_FIRST_WEEKDAY = 2;

function listWeekdayIndexes(): number[] {
  const firstIndex = (getCalendars()[0].firstWeekday ?? DEFAULT_FIRST_WEEKDAY) - 1;
  return Array.from({ length: 7 }, (_, offset) => (firstIndex + offset) % 7);
}

/** The weekday indexes (0 is Sunday), starting with the first day of the week in the device's region. */
export function useWeekdayOrder(): readonly number[] {
  return useState(listWeekdayIndexes)[0];
}
