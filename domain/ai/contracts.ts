import { z } from 'zod';

import type { CallableContract } from '@/domain/callable';
import { cardTextSchema } from '@/domain/card';
import { idSchema } from '@/domain/ids';
import { getPrimaryLanguage, isStudyLanguage } from '@/domain/languages';
import { levelSchema } from '@/domain/level';
import { createRequiredTextSchema, languageTagSchema } from '@/domain/validation';

import { chatMessageSchema, chatModeSchema, chatThreadSchema } from './chat';
import {
  AI_DEADLINE_MS,
  MAX_AUDIO_BYTES,
  MAX_CARD_SOURCE_LENGTHS,
  MAX_EXCLUDED_FRONT_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_PRACTICE_WORD_COUNT,
  MAX_SCENARIO_LENGTH,
  MAX_TERM_LENGTH,
} from './limits';
import { aiUsageSchema, quotaTierSchema } from './quota';
import { translationSchema } from './translation';

/** The margin is for the upload and a cold start, which precede the server's deadline. */
const CLIENT_TIMEOUT_MS = AI_DEADLINE_MS + 10_000;
const MAX_AUDIO_BASE64_LENGTH = (MAX_AUDIO_BYTES / 3) * 4;

export const messageTextSchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);
export const scenarioSchema = createRequiredTextSchema(MAX_SCENARIO_LENGTH);
export const termSchema = createRequiredTextSchema(MAX_TERM_LENGTH);

const studyLanguageSchema = languageTagSchema.refine(
  (languageTag) => isStudyLanguage(getPrimaryLanguage(languageTag)),
  'Expected one of STUDY_LANGUAGES',
);

// The canonical name bounds the caches of domain/localDate.ts, since Intl accepts any letter case.
const timeZoneSchema = z.string().transform((timeZone, context) => {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    context.addIssue('Expected an IANA time zone name');
    return z.NEVER;
  }
});

const recordedAudioSchema = z.object({
  audioBase64: z.string().min(1).max(MAX_AUDIO_BASE64_LENGTH).pipe(z.base64()),
  audioFormat: z.enum(['m4a', 'webm', 'wav', 'mp3']),
});

export type RecordedAudio = Readonly<z.infer<typeof recordedAudioSchema>>;
export type TextOrAudio = { readonly text: string } | RecordedAudio;

const userInputSchema = z.object({
  text: messageTextSchema.optional(),
  audioBase64: recordedAudioSchema.shape.audioBase64.optional(),
  audioFormat: recordedAudioSchema.shape.audioFormat.default('m4a'),
});

export type UserInput = Readonly<z.infer<typeof userInputSchema>>;

const meteredRequestSchema = z.object({
  timeZone: timeZoneSchema,
  /** An idempotency key: a repeat gets the first request's result and is not counted. */
  requestId: idSchema.optional(),
});

export type MeteredRequest = Readonly<z.infer<typeof meteredRequestSchema>>;

const successSchema = z.object({ status: z.literal('ok'), usage: aiUsageSchema });

const refusalReasonSchema = z.enum(['no_reply', 'no_speech', 'thread_not_found', 'refund_limit']);

const failureSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('refused'), reason: refusalReasonSchema }),
  z.object({ status: z.literal('quota_exceeded'), tier: quotaTierSchema, usage: aiUsageSchema }),
]);

export type RefusalReason = z.infer<typeof refusalReasonSchema>;
export type AiSuccess = Readonly<z.infer<typeof successSchema>>;
export type AiFailure = Readonly<z.infer<typeof failureSchema>>;

function hasExactlyOneValue(...values: readonly unknown[]): boolean {
  return values.filter((value) => value !== undefined).length === 1;
}

/** The request that creates a thread fixes its mode, languages, level, scenario, card and practice words. */
export const aiRequestContract = {
  name: 'aiRequest',
  timeoutMs: CLIENT_TIMEOUT_MS,
  requestSchema: meteredRequestSchema
    .extend({
      ...userInputSchema.shape,
      /** Asks the model to speak first. */
      isOpening: z.literal(true).optional(),
      threadId: idSchema.optional(),
      mode: chatModeSchema,
      lang: studyLanguageSchema,
      /** Defaults to the profile's. */
      nativeLang: studyLanguageSchema.optional(),
      level: levelSchema,
      scenario: scenarioSchema.optional(),
      card: cardTextSchema.optional(),
      practiceWords: z.array(termSchema).max(MAX_PRACTICE_WORD_COUNT).default([]),
    })
    .refine(
      ({ text, audioBase64, isOpening }) => hasExactlyOneValue(text, audioBase64, isOpening),
      'Expected exactly one of text, audioBase64 and isOpening',
    )
    .refine(
      ({ isOpening, mode, threadId }) => !isOpening || (mode === 'conversation' && threadId === undefined),
      'isOpening requires mode "conversation" and no threadId',
    ),
  responseSchema: z.discriminatedUnion('status', [
    successSchema.extend({
      text: z.string(),
      threadId: idSchema,
      thread: chatThreadSchema,
      /** The messages that this turn added, oldest first. */
      messages: z.array(chatMessageSchema),
    }),
    failureSchema,
  ]),
} satisfies CallableContract;

export const translateContract = {
  name: 'translate',
  timeoutMs: CLIENT_TIMEOUT_MS,
  requestSchema: meteredRequestSchema
    .extend({ ...userInputSchema.shape, srcLang: studyLanguageSchema, dstLang: studyLanguageSchema })
    .refine(
      ({ text, audioBase64 }) => hasExactlyOneValue(text, audioBase64),
      'Expected exactly one of text and audioBase64',
    ),
  responseSchema: z.discriminatedUnion('status', [
    successSchema.extend({
      ...translationSchema.shape,
      /** MP3. Null if synthesis failed, and for a repeated request. */
      audioBase64: z.string().nullable(),
    }),
    failureSchema,
  ]),
} satisfies CallableContract;

const cardSourceFields = { lang: studyLanguageSchema, level: levelSchema };

export const cardSourceSchema = z.discriminatedUnion('sourceKind', [
  z.object({
    ...cardSourceFields,
    sourceKind: z.literal('topic'),
    text: createRequiredTextSchema(MAX_CARD_SOURCE_LENGTHS.topic),
  }),
  z.object({
    ...cardSourceFields,
    sourceKind: z.literal('text'),
    text: createRequiredTextSchema(MAX_CARD_SOURCE_LENGTHS.text),
  }),
]);

export type CardSource = z.infer<typeof cardSourceSchema>;

export const generateCardsContract = {
  name: 'generateCards',
  timeoutMs: CLIENT_TIMEOUT_MS,
  requestSchema: meteredRequestSchema.extend({
    source: cardSourceSchema,
    nativeLang: studyLanguageSchema,
    /** Fronts that the course already has. */
    excludedFronts: z.array(termSchema).max(MAX_EXCLUDED_FRONT_COUNT).default([]),
  }),
  responseSchema: z.discriminatedUnion('status', [
    successSchema.extend({ cards: z.array(cardTextSchema) }),
    failureSchema,
  ]),
} satisfies CallableContract;

export const deleteAiRecordContract = {
  name: 'deleteAiRecord',
  requestSchema: z.object({ collectionName: z.enum(['chatThreads', 'translations']), recordId: idSchema }),
  responseSchema: z.object({}),
} satisfies CallableContract;
