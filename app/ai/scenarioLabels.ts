import type { IconName } from '@/components/ui/Icon';
import { isScenarioId, type ScenarioId } from '@/domain/ai/scenarios';
import type { Translate } from '@/locales/createTranslate';

const SCENARIO_ICONS: Readonly<Record<ScenarioId, IconName>> = {
  small_talk: 'chatbubbles-outline',
  introductions: 'people-outline',
  cafe: 'cafe-outline',
  restaurant: 'restaurant-outline',
  shopping: 'shirt-outline',
  directions: 'map-outline',
  hotel: 'bed-outline',
  airport: 'airplane-outline',
  doctor: 'medkit-outline',
  job_interview: 'briefcase-outline',
  renting: 'key-outline',
  debate: 'bulb-outline',
};

/** A null `scenario` is one of the user's own that has no description yet. */
export function getScenarioIcon(scenario: string | null): IconName {
  return scenario !== null && isScenarioId(scenario) ? SCENARIO_ICONS[scenario] : 'create-outline';
}

export function getScenarioTitle(scenario: string | null, t: Translate): string {
  if (scenario === null) return t('ai.conversation.ownScenario');
  return isScenarioId(scenario) ? t(`ai.scenarios.${scenario}`) : scenario;
}
