import { z } from 'zod';

import { type CardText, cardTextSchema } from '@/domain/card';
import { idSchema } from '@/domain/ids';
import { levelSchema } from '@/domain/level';
import { timestampSchema } from '@/domain/localDate';

export const chatModeSchema = z.enum(['conversation', 'assistant']);

/** A range of a sentence's text in UTF-16 code units, with `end` exclusive. An unknown `gloss` is empty. */
const glossedSpanSchema = z.object({ start: z.int(), end: z.int(), gloss: z.string() });

const sentenceSchema = z.object({
  text: z.string(),
  translation: z.string(),
  /** Every word of `text`, in order. */
  words: z.array(glossedSpanSchema),
  /** Expressions whose meaning is not that of their words. */
  phrases: z.array(glossedSpanSchema),
});

const correctionSchema = z.object({ text: z.string(), translation: z.string(), reason: z.string() });

/** `users/{userId}/chatThreads/{threadId}/messages/{id}`. */
export const chatMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  role: z.enum(['user', 'ai']),
  text: z.string(),
  createdAt: timestampSchema,
  /** Only on a user's message in a conversation. */
  correction: correctionSchema.optional(),
  /** Only on a reply in a conversation. */
  sentences: z.array(sentenceSchema).optional(),
});

/** `users/{userId}/chatThreads/{id}`. */
export const chatThreadSchema = z.object({
  id: idSchema,
  userId: z.string(),
  mode: chatModeSchema,
  lang: z.string(),
  /** The language of translations, glosses, reasons and the assistant's answers. */
  nativeLang: z.string(),
  level: levelSchema,
  /** A ScenarioId or the user's own description. Null for the assistant. */
  scenario: z.string().nullable(),
  /** The card that an assistant thread is about. */
  card: cardTextSchema.nullable(),
  practiceWords: z.array(z.string()),
  /** The entries of `practiceWords` that the user has used. */
  usedWords: z.array(z.string()),
  firstMessagePreview: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type GlossedSpan = Readonly<z.infer<typeof glossedSpanSchema>>;
export type Sentence = Readonly<z.infer<typeof sentenceSchema>>;
export type Correction = Readonly<z.infer<typeof correctionSchema>>;
export type ChatMessage = Readonly<z.infer<typeof chatMessageSchema>>;
export type ChatThread = Readonly<z.infer<typeof chatThreadSchema>>;
export type ThreadLanguages = Pick<ChatThread, 'mode' | 'lang' | 'nativeLang'>;

export function getMessageLanguage({ mode, lang, nativeLang }: ThreadLanguages): string {
  return mode === 'assistant' ? nativeLang : lang;
}

export function createCorrectionCard({ text, translation, reason }: Correction): CardText {
  return { front: text, back: translation, example: '', note: reason };
}

/** Appends a space, except after full-width punctuation, which includes its own. */
export function appendSentenceSeparator(text: string): string {
  return /[。！？」』]$/.test(text) ? text : `${text} `;
}

export function joinSentences(texts: readonly string[]): string {
  return texts.map(appendSentenceSeparator).join('').trimEnd();
}
