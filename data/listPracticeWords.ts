import { termSchema } from '@/domain/ai/contracts';
import { MAX_PRACTICE_WORD_COUNT } from '@/domain/ai/limits';
import type { CardReference } from '@/domain/card';
import { hasGap } from '@/domain/catalog/media';
import { getDuplicateKey } from '@/domain/duplicateKey';
import { getPrimaryLanguage } from '@/domain/languages';
import type { ReviewItem } from '@/domain/reviewItem';

import type { UserDatabase } from './userDatabase';

/** Bounds the look-ups for a user whose due cards are mostly sentences. */
const MAX_CANDIDATE_COUNT = 200;

/** Due items precede lapsed items that are not due. Each group is ordered by lapses, then by due time. */
function rankCandidates(items: readonly ReviewItem[], now: number): CardReference[] {
  return items
    .flatMap(({ courseId, cardId, schedule, isSuspended }) => {
      if (!schedule || isSuspended) return [];
      const isDue = schedule.dueAt <= now;
      return isDue || schedule.lapses > 0 ? [{ courseId, cardId, schedule, isDue }] : [];
    })
    .sort(
      (first, second) =>
        Number(second.isDue) - Number(first.isDue) ||
        second.schedule.lapses - first.schedule.lapses ||
        first.schedule.dueAt - second.schedule.dueAt,
    );
}

/** Returns the fronts in `lang` that the user is most likely to forget, from courses that are not locked. */
export async function listPracticeWords(
  database: UserDatabase,
  lang: string,
  now: number,
): Promise<string[]> {
  const { byCourseId } = database.getStudyOverview(now);
  const courses = database
    .getSnapshot()
    .courses.filter(
      ({ id, langTo }) =>
        getPrimaryLanguage(langTo) === getPrimaryLanguage(lang) && !byCourseId.get(id)?.isLocked,
    );
  const itemsByCourse = await Promise.all(courses.map(({ id }) => database.listReviewItems(id)));

  const wordsByKey = new Map<string, string>();
  for (const reference of rankCandidates(itemsByCourse.flat(), now).slice(0, MAX_CANDIDATE_COUNT)) {
    const entry = await database.getCard(reference);
    const { data: word } = termSchema.safeParse(entry?.card.front);
    if (word && !hasGap(word)) wordsByKey.set(getDuplicateKey(word), word);
    if (wordsByKey.size === MAX_PRACTICE_WORD_COUNT) break;
  }
  return [...wordsByKey.values()];
}
