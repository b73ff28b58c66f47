import { messageTextSchema, type UserInput } from '@/domain/ai/contracts';

import type { ChatModel, ChatPrompt, Moderator, TextsInLanguage, Transcriber } from './models';
import { RefusalError } from './RefusalError';

/** Far above what the prompts ask for. It keeps a runaway reply out of the thread's history. */
const MAX_REPLY_LENGTH = 4000;

function containsWord(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Resolves to the typed text, or to the transcript of the recording. */
export async function readUserText(
  transcriber: Transcriber,
  { text, audioBase64, audioFormat }: UserInput,
  lang: string,
  signal: AbortSignal,
): Promise<string> {
  if (audioBase64 === undefined) return messageTextSchema.parse(text);
  const bytes = Buffer.from(audioBase64, 'base64');
  const transcript = await transcriber.transcribeAudio({ bytes, format: audioFormat, lang }, signal);
  if (!containsWord(transcript)) throw new RefusalError('no_speech', 'The transcript has no words');
  return messageTextSchema.parse(transcript);
}

export async function requestReply<Reply extends { refused: boolean }>(
  chatModel: ChatModel,
  prompt: ChatPrompt<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const reply = prompt.replySchema.parse(await chatModel.completeChat(prompt, signal));
  if (reply.refused) {
    throw new Error(
      `The model refused the ${prompt.name} prompt for lang "${prompt.lang}", nativeLang "${prompt.nativeLang}"`,
    );
  }
  return reply;
}

/** Returns `text` trimmed. Throws if it has no words or is too long. */
export function parseReplyText(text: string): string {
  if (!containsWord(text)) throw new Error('The reply has no words');
  if (text.length > MAX_REPLY_LENGTH) {
    throw new Error(`Expected a reply of at most ${MAX_REPLY_LENGTH} characters, received ${text.length}`);
  }
  return text.trim();
}

export async function assertSafe(
  moderator: Moderator,
  content: readonly TextsInLanguage[],
  signal: AbortSignal,
): Promise<void> {
  if (await moderator.isUnsafe(content, signal)) throw new Error('The moderator flagged the reply');
}
