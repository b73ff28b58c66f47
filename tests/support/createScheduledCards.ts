import { DAY_MS } from '@/domain/localDate';

import { createSchedule } from './syncFixtures';

const INTERVALS_DAYS = [1, 6, 15, 15, 38, 38, 95];

/** Rows for createCourse with mixed intervals, whose due times are spread evenly over `dayCount` days. */
export function createScheduledCards({ cardCount, firstDueAt, dayCount }) {
  return Array.from({ length: cardCount }, (_, index) => {
    const stepIndex = index % INTERVALS_DAYS.length;
    const schedule = createSchedule({
      repetitions: stepIndex + 1,
      intervalDays: INTERVALS_DAYS[stepIndex],
      dueAt: firstDueAt + Math.floor((index / cardCount) * dayCount * DAY_MS),
    });
    return [`front ${index}`, `back ${index}`, { schedule }];
  });
}
