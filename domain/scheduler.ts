import { z } from 'zod';

import { DAY_MS, timestampSchema } from './localDate';

export const GRADES = [0, 1, 2, 3, 4, 5] as const;
const MIN_PASSING_GRADE = 3;
export const INITIAL_EASINESS = 2.5;
export const MIN_EASINESS = 1.3;
export const MAX_INTERVAL_DAYS = 36_500;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 6;
/** Far above any value that reviews can reach; bounds what a client may send. */
const MAX_COUNTER_VALUE = 1_000_000;

export const REVIEW_STATES = ['new', 'learning', 'review', 'suspended'] as const;

export type Grade = (typeof GRADES)[number];
export type ReviewState = (typeof REVIEW_STATES)[number];

export const gradeSchema = z.literal(GRADES);

export const scheduleSchema = z.object({
  repetitions: z.int().min(0).max(MAX_COUNTER_VALUE),
  easiness: z.number().min(MIN_EASINESS).max(MAX_COUNTER_VALUE),
  intervalDays: z.int().min(0).max(MAX_INTERVAL_DAYS),
  dueAt: timestampSchema,
  /** Null for an imported schedule. */
  lastGrade: gradeSchema.nullable(),
  lapses: z.int().min(0).max(MAX_COUNTER_VALUE),
  state: z.enum(REVIEW_STATES),
});

export type Schedule = Readonly<z.infer<typeof scheduleSchema>>;

export function isPassingGrade(grade: Grade): boolean {
  return grade >= MIN_PASSING_GRADE;
}

/** Easiness is computed in whole hundredths, so that repeated grades accumulate no floating-point error. */
export function toHundredths(easiness: number): number {
  return Math.round(easiness * 100);
}

function getIntervalDays(repetitions: number, previousDays: number, easinessHundredths: number): number {
  if (repetitions <= 1) return FIRST_INTERVAL_DAYS;
  if (repetitions === 2) return SECOND_INTERVAL_DAYS;
  return Math.min(MAX_INTERVAL_DAYS, Math.round((previousDays * easinessHundredths) / 100));
}

/** SM-2. `previousSchedule` is null for a new card. The interval uses the easiness from before `grade`. */
export function scheduleReview(
  previousSchedule: Schedule | null,
  grade: Grade,
  reviewedAt: number,
): Schedule {
  if (!GRADES.includes(grade))
    throw new RangeError(`grade must be an integer from 0 to 5, received ${grade}`);
  if (!Number.isFinite(reviewedAt)) {
    throw new RangeError(`reviewedAt must be epoch milliseconds, received ${reviewedAt}`);
  }

  const previous = previousSchedule ?? {
    repetitions: 0,
    easiness: INITIAL_EASINESS,
    intervalDays: 0,
    lapses: 0,
  };
  const isPassed = isPassingGrade(grade);
  const repetitions = isPassed ? previous.repetitions + 1 : 0;
  const easinessHundredths = toHundredths(previous.easiness);
  const intervalDays = getIntervalDays(repetitions, previous.intervalDays, easinessHundredths);
  const changeHundredths = 10 - (5 - grade) * (8 + (5 - grade) * 2);
  return {
    repetitions,
    easiness: Math.max(MIN_EASINESS, (easinessHundredths + changeHundredths) / 100),
    intervalDays,
    dueAt: reviewedAt + intervalDays * DAY_MS,
    lastGrade: grade,
    lapses: isPassed ? previous.lapses : previous.lapses + 1,
    state: isPassed ? 'review' : 'learning',
  };
}
