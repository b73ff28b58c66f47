import { type Correction, createCorrectionCard, joinSentences, type Sentence } from '@/domain/ai/chat';
import { cardTextSchema } from '@/domain/card';
import { getDuplicateKey } from '@/domain/duplicateKey';

import type { Models } from './models';
import { assertSafe, parseReplyText, requestReply } from './modelSteps';
import { buildAssistantPrompt } from './prompts/assistantPrompt';
import { buildConversationPrompt, type ConversationReply } from './prompts/conversationPrompt';
import type { ThreadDocument } from './threadDocument';
import { alignWords, findTermSpans, locateGlosses } from './wordSpans';

export interface Turn {
  /** Null if the model spoke first. */
  readonly userText: string | null;
  readonly correction?: Correction;
  /** The practice words that `userText` is the first to use. */
  readonly usedWords: readonly string[];
  readonly replyText: string;
  readonly sentences?: Sentence[];
}

function readSentences({ sentences }: ConversationReply, lang: string): Sentence[] {
  return sentences
    .map((sentence) => ({ ...sentence, text: sentence.text.trim() }))
    .map(({ text, translation, words, phrases }) => ({
      text,
      translation: translation.trim(),
      words: alignWords(text, words, lang),
      phrases: locateGlosses(text, phrases, lang),
    }))
    .filter(({ words }) => words.length > 0);
}

/** Ignores a correction that changes nothing, or that is incomplete and so could not become a card. */
function readCorrection({ correction }: ConversationReply, userText: string): Correction | undefined {
  const card = correction && cardTextSchema.safeParse(createCorrectionCard(correction)).data;
  if (!card || card.front === userText) return undefined;
  return { text: card.front, translation: card.back, reason: card.note };
}

/** A literal use always counts. Only the model can recognise an inflected form. */
function findUsedWords(
  reply: ConversationReply,
  words: readonly string[],
  userText: string,
  lang: string,
): string[] {
  const reportedKeys = new Set(reply.usedWords.map(getDuplicateKey));
  return words.filter(
    (word) => reportedKeys.has(getDuplicateKey(word)) || findTermSpans(userText, word, lang).length > 0,
  );
}

async function generateConversationTurn(
  { chatModel, moderator }: Models,
  thread: ThreadDocument,
  userText: string | null,
  signal: AbortSignal,
): Promise<Turn> {
  const { lang, nativeLang } = thread;
  const practiceWords = thread.practiceWords.filter((word) => !thread.usedWords.includes(word));
  const reply = await requestReply(
    chatModel,
    buildConversationPrompt({ ...thread, practiceWords }, userText),
    signal,
  );

  const sentences = readSentences(reply, lang);
  const replyText = parseReplyText(joinSentences(sentences.map(({ text }) => text)));
  const translation = parseReplyText(joinSentences(sentences.map((sentence) => sentence.translation)));
  const correction = userText === null ? undefined : readCorrection(reply, userText);
  const usedWords = userText === null ? [] : findUsedWords(reply, practiceWords, userText, lang);

  const glosses = sentences.flatMap(({ words, phrases }) => [...words, ...phrases]).map(({ gloss }) => gloss);
  const content = [
    { lang, texts: [replyText] },
    { lang: nativeLang, texts: [translation, ...glosses] },
  ];
  if (correction) {
    content.push(
      { lang, texts: [correction.text] },
      { lang: nativeLang, texts: [correction.translation, correction.reason] },
    );
  }
  await assertSafe(moderator, content, signal);
  return { userText, correction, usedWords, replyText, sentences };
}

async function generateAssistantTurn(
  { chatModel, moderator }: Models,
  thread: ThreadDocument,
  userText: string,
  signal: AbortSignal,
): Promise<Turn> {
  const { answer } = await requestReply(chatModel, buildAssistantPrompt(thread, userText), signal);
  const replyText = parseReplyText(answer);
  await assertSafe(moderator, [{ lang: thread.nativeLang, texts: [replyText] }], signal);
  return { userText, usedWords: [], replyText };
}

/** Makes one chat model call. Rejects if the reply is refused, malformed, empty or unsafe. */
export function generateTurn(
  models: Models,
  thread: ThreadDocument,
  userText: string | null,
  signal: AbortSignal,
): Promise<Turn> {
  return thread.mode === 'assistant' && userText !== null
    ? generateAssistantTurn(models, thread, userText, signal)
    : generateConversationTurn(models, thread, userText, signal);
}
