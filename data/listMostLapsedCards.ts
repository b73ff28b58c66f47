import type { ScheduledCard, ScheduledCardQuery, UserDatabase } from './userDatabase';

const LAPSE_THRESHOLDS = [12, 8, 4, 2, 1];

/**
 * Resolves to matches of `query` that include the `requiredCount` with the most lapses. A collection has few
 * cards with many lapses, so trying the high thresholds first avoids listing most of it.
 */
export async function listMostLapsedCards(
  database: UserDatabase,
  query: ScheduledCardQuery,
  requiredCount: number,
): Promise<ScheduledCard[]> {
  for (const minLapses of LAPSE_THRESHOLDS.filter((threshold) => threshold > (query.minLapses ?? 0))) {
    const cards = await database.listScheduledCards({ ...query, minLapses });
    if (cards.length >= requiredCount) return cards;
  }
  return database.listScheduledCards(query);
}
