import type { UserDatabase } from '@/data/userDatabase';
import { type AiSuccess, type CardSource, generateCardsContract, termSchema } from '@/domain/ai/contracts';
import { MAX_EXCLUDED_FRONT_COUNT } from '@/domain/ai/limits';
import type { ResponseOf } from '@/domain/callable';
import type { UserStoreDependencies } from '@/stores/userStoreDependencies';

import type { AiOutcome, AiRequestStore } from './aiRequestStore';

/** With `courseId`, the model avoids the fronts at the end of that course. */
export type GenerateCards = (
  source: CardSource,
  nativeLang: string,
  courseId?: string,
) => Promise<AiOutcome<Extract<ResponseOf<typeof generateCardsContract>, AiSuccess>>>;

async function listExcludedFronts(database: UserDatabase, courseId: string): Promise<string[]> {
  try {
    const cards = await database.listCardsWithoutItems(courseId);
    return cards
      .slice(-MAX_EXCLUDED_FRONT_COUNT)
      .flatMap((card) => termSchema.safeParse(card.front).data ?? []);
  } catch (error) {
    console.warn(`Could not list the cards of courseId ${courseId}; generating without exclusions`, error);
    return [];
  }
}

export function createCardGenerator(
  { services, database }: UserStoreDependencies,
  requestStore: AiRequestStore,
): GenerateCards {
  return async (source, nativeLang, courseId) => {
    const excludedFronts = courseId ? await listExcludedFronts(database, courseId) : [];
    return requestStore
      .getState()
      .sendRequest({ source, nativeLang, excludedFronts }, (request) =>
        services.backend.callFunction(generateCardsContract, request),
      );
  };
}
