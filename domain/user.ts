import { z } from 'zod';

import { levelSchema } from './level';
import { DAY_MS, type LocalDate, localDateSchema, timestampSchema } from './localDate';
import { createOptionalTextSchema, languageTagSchema } from './validation';

export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 50;
export const DEFAULT_DAILY_GOAL = 10;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BLOCKED_AUTHOR_COUNT = 1000;
export const INTRO_DURATION_MS = 3 * DAY_MS;

const backlogPlanSchema = z.object({
  dailyReviewLimit: z.int().min(1),
  startDate: localDateSchema,
  /** The last date on which the plan applies. */
  endDate: localDateSchema,
});

export type BacklogPlan = Readonly<z.infer<typeof backlogPlanSchema>>;

/** The fields that the owner may write. firestore.rules enforces the same list and limits. */
export const profileFieldsSchema = z.object({
  nativeLang: languageTagSchema,
  targetLang: languageTagSchema,
  level: levelSchema,
  uiLang: languageTagSchema,
  dailyGoal: z.int('out_of_range').min(MIN_DAILY_GOAL, 'out_of_range').max(MAX_DAILY_GOAL, 'out_of_range'),
  /** Null until onboarding is complete; the languages and the level are only defaults until then. */
  onboardedAt: timestampSchema.nullable(),
  displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH),
  blockedAuthorIds: z.array(z.string().max(128)).max(MAX_BLOCKED_AUTHOR_COUNT).readonly(),
  aiConsentAt: timestampSchema.nullable(),
  backlogPlan: backlogPlanSchema.nullable(),
});

export type ProfileFields = Readonly<z.infer<typeof profileFieldsSchema>>;

export const DEFAULT_PROFILE_FIELDS: ProfileFields = {
  nativeLang: 'en',
  targetLang: 'en',
  level: 'A1',
  uiLang: 'en',
  dailyGoal: DEFAULT_DAILY_GOAL,
  onboardedAt: null,
  displayName: '',
  blockedAuthorIds: [],
  aiConsentAt: null,
  backlogPlan: null,
};

export const userProfileSchema = profileFieldsSchema.extend({
  id: z.string(),
  authSubject: z.string(),
  introEndsAt: timestampSchema,
  createdAt: timestampSchema,
});

export type UserProfile = Readonly<z.infer<typeof userProfileSchema>>;

export function isBacklogPlanActive(plan: BacklogPlan | null, date: LocalDate): boolean {
  return plan !== null && plan.startDate <= date && date <= plan.endDate;
}
