import { type Correction, joinSentences } from '@/domain/ai/chat';
import { foldText } from '@/domain/foldText';
import type { ChatPrompt } from '@/functions/src/ai/models';
import type { AssistantInput, AssistantReply } from '@/functions/src/ai/prompts/assistantPrompt';
import type { CardsReply } from '@/functions/src/ai/prompts/cardsPrompt';
import type { ConversationInput, ConversationReply } from '@/functions/src/ai/prompts/conversationPrompt';
import type { TranslationInput, TranslationReply } from '@/functions/src/ai/prompts/translationPrompt';

import { getLineText, LINE_NAMES, type LineName, listLineWords } from './scriptLines';

const TURNS: readonly (readonly LineName[])[] = [
  ['greeting', 'notice', 'drink'],
  ['praise', 'sugar'],
  ['weather', 'plans'],
];

const KNOWN_CORRECTIONS: ReadonlyMap<string, Correction> = new Map([
  [
    'yo quiere un cafe',
    {
      text: 'Yo quiero un café.',
      translation: 'I want a coffee.',
      reason: 'With “yo”, querer becomes “quiero”.',
    },
  ],
]);

function normalizeText(text: string): string {
  return foldText(text).replace(/\p{P}/gu, '').trim();
}

export function joinLines(names: readonly LineName[], lang: string): string {
  return joinSentences(names.map((name) => getLineText(name, lang)));
}

/** Corrects a known mistake, or else a lower-case first letter. */
function correctMessage(message: string): Correction | null {
  const knownCorrection = KNOWN_CORRECTIONS.get(normalizeText(message));
  if (knownCorrection) return knownCorrection;
  const text = message.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
  if (text === message) return null;
  return { text, translation: `[Scripted] ${text}`, reason: 'A sentence starts with a capital letter.' };
}

function createConversationReply({ input, lang, nativeLang }: ChatPrompt): ConversationReply {
  const { history, message, practiceWords } = input as ConversationInput;
  const previousTurnIndex = TURNS.findIndex((names) => joinLines(names, lang) === history.at(-1)?.text);
  const messageWords = normalizeText(message ?? '').split(' ');
  return {
    refused: false,
    correction: message === null ? null : correctMessage(message),
    // The last word of an entry is the one after its article.
    usedWords: practiceWords.filter((entry) =>
      messageWords.includes(normalizeText(entry).replace(/^.* /, '')),
    ),
    sentences: TURNS[(previousTurnIndex + 1) % TURNS.length].map((name) => ({
      text: getLineText(name, lang),
      translation: getLineText(name, nativeLang),
      words: listLineWords(name, lang),
      phrases: [],
    })),
  };
}

function createAssistantReply({ input }: ChatPrompt): AssistantReply {
  const { card, message } = input as AssistantInput;
  const paragraphs = [
    card ? `“${card.front}” means “${card.back}”.` : `You asked: “${message}”`,
    card?.example && `For example: ${card.example}`,
    'This answer is scripted. Set AI_CHAT_BASE_URL to get answers from a real model.',
  ];
  return { refused: false, answer: paragraphs.filter(Boolean).join('\n\n') };
}

function createTranslationReply({ input, lang, nativeLang }: ChatPrompt): TranslationReply {
  const { message } = input as TranslationInput;
  const names = LINE_NAMES.filter((name) =>
    normalizeText(message).includes(normalizeText(getLineText(name, nativeLang))),
  );
  return { refused: false, translated: names.length > 0 ? joinLines(names, lang) : `[Scripted] ${message}` };
}

function createCardsReply({ lang }: ChatPrompt): CardsReply {
  const cards = [...LINE_NAMES].reverse().flatMap((name) =>
    listLineWords(name, lang)
      .filter(({ gloss }) => /^[a-z ]{4,}$/.test(gloss))
      .map(({ text, gloss }) => ({
        front: text,
        back: gloss,
        example: getLineText(name, lang),
        note: 'Scripted card',
      })),
  );
  return { refused: false, cards };
}

export const REPLY_FACTORIES: Readonly<Record<ChatPrompt['name'], (prompt: ChatPrompt) => object>> = {
  conversation: createConversationReply,
  assistant: createAssistantReply,
  translation: createTranslationReply,
  cards: createCardsReply,
};
