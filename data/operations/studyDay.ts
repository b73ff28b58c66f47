import type { LocalState } from '@/data/LocalState';
import { type AccessContext, createAccessContext } from '@/domain/access';
import type { DailyStats } from '@/domain/dailyStats';
import { addDays, getDayStartTime, getLocalDate } from '@/domain/localDate';
import { type DailyAllowance, getDailyAllowance } from '@/domain/studyQueue';
import { DEFAULT_PROFILE_FIELDS } from '@/domain/user';

export interface StudyDay {
  readonly today: DailyStats;
  /** The first instant of tomorrow. */
  readonly dayEndsAt: number;
  readonly allowance: DailyAllowance;
  readonly access: AccessContext;
}

export function getStudyDay({ clock, view, publisher }: LocalState, now: number): StudyDay {
  const timeZone = clock.getTimeZone();
  const today = view.stats.getDailyStats(getLocalDate(now, timeZone));
  const allowance = getDailyAllowance(view.profile ?? DEFAULT_PROFILE_FIELDS, today.date, today);
  // Until a long pull ends, a studied card can lack its review item. Grading it as new would replace its schedule.
  const { profile, position } = view.checkpoint.account;
  const isPullUnfinished = profile !== null && position.revision === null;
  return {
    today,
    dayEndsAt: getDayStartTime(addDays(today.date, 1), timeZone),
    allowance: isPullUnfinished ? { ...allowance, newCount: 0 } : allowance,
    access: createAccessContext(publisher.snapshot, now),
  };
}
