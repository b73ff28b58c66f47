import { generateCardsContract } from '@/domain/ai/contracts';
import { MAX_GENERATED_CARD_COUNT } from '@/domain/ai/limits';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { type CardText, cardTextSchema } from '@/domain/card';
import { getDuplicateKey } from '@/domain/duplicateKey';

import { startOperation } from './aiOperation';
import type { AiDependencies } from './models';
import { assertSafe, requestReply } from './modelSteps';
import { buildCardsPrompt, type CardsReply } from './prompts/cardsPrompt';
import { runMeteredOperation } from './runMeteredOperation';

/** Drops invalid, repeated and excluded cards. Throws if none remains. */
function selectUsableCards(reply: CardsReply, excludedFronts: readonly string[]): CardText[] {
  const seenKeys = new Set(excludedFronts.map(getDuplicateKey));
  const cards: CardText[] = [];
  for (const candidate of reply.cards) {
    const { data: card } = cardTextSchema.safeParse(candidate);
    if (!card || seenKeys.has(getDuplicateKey(card.front))) continue;
    seenKeys.add(getDuplicateKey(card.front));
    cards.push(card);
  }
  if (cards.length === 0) throw new Error(`None of the reply's ${reply.cards.length} cards is usable`);
  return cards.slice(0, MAX_GENERATED_CARD_COUNT);
}

export function generateCards(
  dependencies: AiDependencies,
  request: RequestOf<typeof generateCardsContract>,
  userId: string,
): Promise<ResponseOf<typeof generateCardsContract>> {
  const operation = startOperation(generateCardsContract.name, userId, request);

  return runMeteredOperation(dependencies, operation, async () => {
    const reply = await requestReply(dependencies.chatModel, buildCardsPrompt(request), operation.signal);
    const cards = selectUsableCards(reply, request.excludedFronts);
    const content = [
      { lang: request.source.lang, texts: cards.flatMap(({ front, example }) => [front, example]) },
      { lang: request.nativeLang, texts: cards.flatMap(({ back, note }) => [back, note]) },
    ];
    await assertSafe(dependencies.moderator, content, operation.signal);
    return { cards };
  });
}
