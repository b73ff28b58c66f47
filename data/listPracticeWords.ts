import { termSchema } from '@/domain/ai/contracts';
import { MAX_PRACTICE_WORD_COUNT } from '@/domain/ai/limits';
import { hasGap } from '@/domain/catalog/media';
import { getDuplicateKey } from '@/domain/duplicateKey';
import { getPrimaryLanguage } from '@/domain/languages';

import { listMostLapsedCards } from './listMostLapsedCards';
import type { ScheduledCard, UserDatabase } from './userDatabase';

/** Bounds the look-ups for a user whose due cards are mostly sentences. */
const MAX_CANDIDATE_COUNT = 200;

function compareCandidates(first: ScheduledCard, second: ScheduledCard): number {
  return second.lapses - first.lapses || first.dueAt - second.dueAt;
}

/**
 * Returns the fronts in `lang` that the user is most likely to forget, from courses that are not locked: due
 * cards, then lapsed cards that are not due.
 */
export async function listPracticeWords(
  database: UserDatabase,
  lang: string,
  now: number,
): Promise<string[]> {
  const primaryLanguage = getPrimaryLanguage(lang);
  const courseIds = database
    .getSnapshot()
    .courses.filter(({ langTo }) => getPrimaryLanguage(langTo) === primaryLanguage)
    .map(({ id }) => id);

  const wordsByKey = new Map<string, string>();
  for (const filter of [{ maxDueAt: now }, { minLapses: 1 }]) {
    const candidates = await listMostLapsedCards(database, { courseIds, ...filter }, MAX_CANDIDATE_COUNT);
    for (const reference of candidates.sort(compareCandidates).slice(0, MAX_CANDIDATE_COUNT)) {
      const entry = await database.getCard(reference);
      const { data: word } = termSchema.safeParse(entry?.card.front);
      if (word && !hasGap(word)) wordsByKey.set(getDuplicateKey(word), word);
      if (wordsByKey.size === MAX_PRACTICE_WORD_COUNT) return [...wordsByKey.values()];
    }
  }
  return [...wordsByKey.values()];
}
