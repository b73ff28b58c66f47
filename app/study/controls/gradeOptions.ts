import type { Tone } from '@/constants/theme';
import type { Grade } from '@/domain/scheduler';

/** `name` is a key of `study.grades`. */
export const GRADE_OPTIONS = {
  0: { name: 'blank', tone: 'danger' },
  1: { name: 'wrong', tone: 'danger' },
  2: { name: 'almost', tone: 'danger' },
  3: { name: 'hard', tone: 'warning' },
  4: { name: 'good', tone: 'success' },
  5: { name: 'easy', tone: 'info' },
} as const satisfies Record<Grade, { name: string; tone: Tone }>;
