import { z } from 'zod';

import { addDays, getLocalDate, getWeekdayIndex, type LocalDate } from './localDate';
import type { StudyCounts } from './studyQueue';
import { getZonedTime, type TimeOfDay, timeOfDaySchema } from './timeOfDay';

/** Each day has its own trigger, so that one can be skipped. iOS holds at most 64. */
const REMINDER_HORIZON_DAYS = 28;
export const DEFAULT_REMINDER_TIME: TimeOfDay = { hour: 19, minute: 0 };

const weekdayReminderSchema = z.object({ isEnabled: z.boolean(), time: timeOfDaySchema });

export const reminderSettingsSchema = z.object({
  /** `undecided` until the user accepts or declines reminders. */
  status: z.enum(['undecided', 'enabled', 'disabled']),
  /** Index 0 is Sunday. */
  weekdays: z.array(weekdayReminderSchema).length(7),
});

export type WeekdayReminder = Readonly<z.infer<typeof weekdayReminderSchema>>;
export type ReminderSettings = Readonly<z.infer<typeof reminderSettingsSchema>>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  status: 'undecided',
  weekdays: Array.from({ length: 7 }, () => ({ isEnabled: true, time: DEFAULT_REMINDER_TIME })),
};

export interface ReminderTrigger {
  readonly date: LocalDate;
  readonly time: TimeOfDay;
  /** `date` and `time` in the current time zone, as epoch milliseconds. */
  readonly firesAt: number;
}

export function isStudyDayFinished({ dueCount, dueLaterTodayCount, newCount }: StudyCounts): boolean {
  return dueCount + dueLaterTodayCount + newCount === 0;
}

export function listReminderTriggers(
  settings: ReminderSettings,
  { now, timeZone, isTodayFinished }: { now: number; timeZone: string; isTodayFinished: boolean },
): ReminderTrigger[] {
  if (settings.status !== 'enabled') return [];

  const today = getLocalDate(now, timeZone);
  const triggers: ReminderTrigger[] = [];
  for (let dayIndex = isTodayFinished ? 1 : 0; dayIndex < REMINDER_HORIZON_DAYS; dayIndex++) {
    const date = addDays(today, dayIndex);
    const { isEnabled, time } = settings.weekdays[getWeekdayIndex(date)];
    const firesAt = getZonedTime(date, time, timeZone);
    if (isEnabled && firesAt > now) triggers.push({ date, time, firesAt });
  }
  return triggers;
}
