import * as logger from 'firebase-functions/logger';

import { translateContract } from '@/domain/ai/contracts';
import type { Translation } from '@/domain/ai/translation';
import type { RequestOf, ResponseOf } from '@/domain/callable';

import { type AiOperation, runWithinDeadline, startOperation } from './aiOperation';
import type { AiDependencies } from './models';
import { assertSafe, parseReplyText, readUserText, requestReply } from './modelSteps';
import { buildTranslationPrompt } from './prompts/translationPrompt';
import { runMeteredOperation } from './runMeteredOperation';

type TranslateRequest = RequestOf<typeof translateContract>;

async function createTranslation(
  { transcriber, chatModel, moderator, getTime }: AiDependencies,
  { recordId, userId, signal }: AiOperation,
  request: TranslateRequest,
): Promise<Translation> {
  const { srcLang, dstLang } = request;
  const transcript = await readUserText(transcriber, request, srcLang, signal);
  const reply = await requestReply(chatModel, buildTranslationPrompt(request, transcript), signal);
  const translated = parseReplyText(reply.translated);
  await assertSafe(moderator, [{ lang: dstLang, texts: [translated] }], signal);
  return { id: recordId, userId, srcLang, dstLang, transcript, translated, createdAt: getTime() };
}

/** Resolves to MP3 in base64, or to null if synthesis fails or misses the deadline. */
async function synthesizeTranslation(
  { speechSynthesizer }: AiDependencies,
  operation: AiOperation,
  { translated, dstLang }: Translation,
): Promise<string | null> {
  try {
    const { bytes } = await runWithinDeadline(operation, () =>
      speechSynthesizer.synthesizeSpeech({ text: translated, lang: dstLang }, operation.signal),
    );
    return Buffer.from(bytes).toString('base64');
  } catch (error) {
    logger.warn(`Speech synthesis failed for dstLang "${dstLang}": ${String(error)}`);
    return null;
  }
}

export async function translateInput(
  dependencies: AiDependencies,
  request: TranslateRequest,
  userId: string,
): Promise<ResponseOf<typeof translateContract>> {
  const operation = startOperation(translateContract.name, userId, request);
  let isRepeat = true;
  const response = await runMeteredOperation(dependencies, operation, async (batch) => {
    isRepeat = false;
    const translation = await createTranslation(dependencies, operation, request);
    batch.set(dependencies.firestore.doc(`users/${userId}/translations/${translation.id}`), translation);
    return translation;
  });
  if (response.status !== 'ok') return response;

  // A repeat is not counted, so it must not reach the speech model either.
  const audioBase64 = isRepeat ? null : await synthesizeTranslation(dependencies, operation, response);
  return { ...response, audioBase64 };
}
