import { z } from 'zod';

import type { CardSource } from '@/domain/ai/contracts';
import { MAX_GENERATED_CARD_COUNT } from '@/domain/ai/limits';
import type { ChatPrompt } from '@/functions/src/ai/models';

import { DATA_RULE, getLanguageName, OUTPUT_RULE } from './promptParts';

const TASKS: Readonly<Record<CardSource['sourceKind'], string>> = {
  topic: `"message" is a topic. Choose its ${MAX_GENERATED_CARD_COUNT} most useful words and short phrases.`,
  text: `"message" is a text. Choose up to ${MAX_GENERATED_CARD_COUNT} of its words and short phrases that are most worth learning, and translate them if the text is in another language. Skip names and numbers.`,
};

const replySchema = z.object({
  refused: z.boolean(),
  cards: z.array(z.object({ front: z.string(), back: z.string(), example: z.string(), note: z.string() })),
});

export type CardsReply = z.infer<typeof replySchema>;

interface CardsInput {
  readonly excludedFronts: readonly string[];
  readonly message: string;
}

interface CardsRequest {
  readonly source: CardSource;
  readonly nativeLang: string;
  readonly excludedFronts: readonly string[];
}

export function buildCardsPrompt({
  source,
  nativeLang,
  excludedFronts,
}: CardsRequest): ChatPrompt<CardsReply> {
  const { lang, level, sourceKind, text } = source;
  const language = getLanguageName(lang);
  const nativeLanguage = getLanguageName(nativeLang);
  const input: CardsInput = { excludedFronts, message: text };

  const instructions = `You write flashcards for a learner of ${language} at CEFR level ${level}, whose native language is ${nativeLanguage}.

${DATA_RULE} ${TASKS[sourceKind]} Suit the learner's level, and leave out the entries of "excludedFronts", which the learner already has.

${OUTPUT_RULE}
- "cards": the cards, the most useful first, each with:
  - "front": the word or phrase in ${language}, in its dictionary form and usual script, with the article if that shows a noun's gender.
  - "back": ${language === nativeLanguage ? 'a short definition' : `its meaning in ${nativeLanguage}`}.
  - "example": one short sentence in ${language} that uses it.
  - "note": its standard romanisation if the front is not in Latin letters, and otherwise empty.`;

  return { name: 'cards', lang, nativeLang, instructions, input, replySchema };
}
