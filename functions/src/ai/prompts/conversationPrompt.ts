import { z } from 'zod';

import type { ChatThread } from '@/domain/ai/chat';
import { DEFAULT_SCENARIO_ID, isScenarioId, type ScenarioId } from '@/domain/ai/scenarios';
import type { Level } from '@/domain/level';
import type { ChatPrompt } from '@/functions/src/ai/models';
import type { HistoryEntry } from '@/functions/src/ai/threadDocument';

import { DATA_RULE, getLanguageName, OUTPUT_RULE } from './promptParts';

export const LEVEL_GUIDES: Readonly<Record<Level, { maxWordCount: number; style: string }>> = {
  A1: { maxWordCount: 16, style: 'very short sentences, the present tense and only the most common words' },
  A2: { maxWordCount: 25, style: 'short sentences, everyday words and simple past and future forms' },
  B1: { maxWordCount: 35, style: 'connected sentences in standard language, with few idioms' },
  B2: { maxWordCount: 45, style: 'complex sentences, opinions with reasons and common idioms' },
  C1: { maxWordCount: 55, style: 'natural, idiomatic language with precise and less frequent vocabulary' },
  C2: { maxWordCount: 65, style: 'the full range of an educated native speaker, with nuance and humour' },
};

const SCENARIO_DESCRIPTIONS: Readonly<Record<ScenarioId, string>> = {
  small_talk: 'You are a friend, chatting with the learner about their day, hobbies and plans.',
  introductions: 'You meet the learner for the first time at a party.',
  cafe: 'You are a barista, and the learner orders a drink and a snack.',
  restaurant: 'You are a waiter, and the learner orders dinner and pays.',
  shopping: 'You work in a clothes shop, and the learner asks about sizes, colours and prices.',
  directions: 'You are a local, and the learner asks the way in your town.',
  hotel: 'You are a hotel receptionist, and the learner checks in.',
  airport: 'You work at an airline desk, and the learner checks in for a delayed flight.',
  doctor: 'You are a doctor in a role-play, and the learner describes a minor illness.',
  job_interview: 'You interview the learner for a job in their field.',
  renting: 'You show the learner a flat that they may rent.',
  debate: 'You politely take the other side of an everyday question that the learner has a view on.',
};

const glossSchema = z.object({ text: z.string(), gloss: z.string() });

const replySchema = z.object({
  refused: z.boolean(),
  correction: z.object({ text: z.string(), translation: z.string(), reason: z.string() }).nullable(),
  usedWords: z.array(z.string()),
  sentences: z.array(
    z.object({
      text: z.string(),
      translation: z.string(),
      words: z.array(glossSchema),
      phrases: z.array(glossSchema),
    }),
  ),
});

export type Gloss = z.infer<typeof glossSchema>;
export type ConversationReply = z.infer<typeof replySchema>;

export interface ConversationInput {
  readonly scenario: string;
  readonly practiceWords: readonly string[];
  readonly history: readonly HistoryEntry[];
  /** Null asks for the opening line. */
  readonly message: string | null;
}

export type ConversationContext = Pick<ChatThread, 'lang' | 'nativeLang' | 'level' | 'scenario'> &
  Pick<ConversationInput, 'practiceWords' | 'history'>;

function describeScenario(scenario: string): string {
  return isScenarioId(scenario) ? SCENARIO_DESCRIPTIONS[scenario] : scenario;
}

export function buildConversationPrompt(
  { lang, nativeLang, level, scenario, practiceWords, history }: ConversationContext,
  message: string | null,
): ChatPrompt<ConversationReply> {
  const language = getLanguageName(lang);
  const nativeLanguage = getLanguageName(nativeLang);
  const { maxWordCount, style } = LEVEL_GUIDES[level];
  const input: ConversationInput = {
    scenario: describeScenario(scenario ?? DEFAULT_SCENARIO_ID),
    practiceWords,
    history,
    message,
  };

  const instructions = `You are a warm conversation partner for a learner of ${language} at CEFR level ${level}, whose native language is ${nativeLanguage}.

${DATA_RULE} "scenario" is the situation to play, "history" the latest messages (yours have the role "ai"), "practiceWords" the words that the learner is about to forget, and "message" what the learner just said. If "message" is null, open the conversation.

Reply only in ${language}, in its usual script, even if the learner uses another language. Use ${style}. Write at most ${maxWordCount} words in total. Stay in the scenario, do not mention mistakes in the reply, and end with a question. If there are practice words, use one or two of them, and ask something that invites the learner to use another.

${OUTPUT_RULE}
- "correction": null if "message" is null or is correct ${language}; ignore capitals and punctuation. Otherwise take the one sentence with the most important mistake, or one written in another language, and give "text" (that sentence in correct ${language}), "translation" (its meaning in ${nativeLanguage}) and "reason" (one short sentence in ${nativeLanguage}).
- "usedWords": the entries of "practiceWords" that "message" uses in any inflected form, copied exactly.
- "sentences": your reply, one entry per sentence, each with:
  - "text": the sentence.
  - "translation": its natural translation into ${nativeLanguage}.
  - "words": each word in order, as "text" (exactly as written in the sentence, with its affixes and without punctuation) and "gloss" (its meaning here, in one to three words of ${nativeLanguage}). In a script without spaces, split into words, not characters.
  - "phrases": the sentence's idioms and fixed expressions of several adjacent words, as "text" and "gloss". Usually empty.`;

  return { name: 'conversation', lang, nativeLang, instructions, input, replySchema };
}
