export const SCENARIO_IDS = [
  'small_talk',
  'introductions',
  'cafe',
  'restaurant',
  'shopping',
  'directions',
  'hotel',
  'airport',
  'doctor',
  'job_interview',
  'renting',
  'debate',
] as const;

export type ScenarioId = (typeof SCENARIO_IDS)[number];

export const DEFAULT_SCENARIO_ID: ScenarioId = 'small_talk';

/** Any other `scenario` is the user's own description. */
export function isScenarioId(scenario: string): scenario is ScenarioId {
  return SCENARIO_IDS.some((scenarioId) => scenarioId === scenario);
}
