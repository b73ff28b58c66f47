import { z } from 'zod';

import type { ChatThread } from '@/domain/ai/chat';
import type { CardText } from '@/domain/card';
import type { ChatPrompt } from '@/functions/src/ai/models';
import type { HistoryEntry } from '@/functions/src/ai/threadDocument';

import { DATA_RULE, getLanguageName, OUTPUT_RULE } from './promptParts';

export const MAX_ANSWER_WORD_COUNT = 150;

const replySchema = z.object({ refused: z.boolean(), answer: z.string() });

export type AssistantReply = z.infer<typeof replySchema>;

export interface AssistantInput {
  readonly card: CardText | null;
  readonly history: readonly HistoryEntry[];
  readonly message: string;
}

type AssistantContext = Pick<ChatThread, 'lang' | 'nativeLang' | 'level'> & Omit<AssistantInput, 'message'>;

export function buildAssistantPrompt(
  { lang, nativeLang, level, card, history }: AssistantContext,
  message: string,
): ChatPrompt<AssistantReply> {
  const language = getLanguageName(lang);
  const nativeLanguage = getLanguageName(nativeLang);
  const input: AssistantInput = { card, history, message };

  const instructions = `You are a precise, encouraging tutor for a learner of ${language} at CEFR level ${level}.

${DATA_RULE} "message" is the learner's question, "history" the latest messages (yours have the role "ai"), and "card", unless null, the flashcard that the question is about.

Always answer in ${nativeLanguage}, whatever language the question is in. Give the answer first, then one or two examples in ${language} at the learner's level, each on its own line with its translation. Write at most ${MAX_ANSWER_WORD_COUNT} words. Say so if you are unsure or if the card is wrong. If the question is not about languages, their cultures or studying, say briefly what you can help with instead.

${OUTPUT_RULE}
- "answer": your answer.`;

  return { name: 'assistant', lang, nativeLang, instructions, input, replySchema };
}
