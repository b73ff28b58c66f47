import type { z } from 'zod';

import type { RecordedAudio } from '@/domain/ai/contracts';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import type { SpeechSynthesizer } from '@/functions/src/speech/speechSynthesizer';

export interface ChatPrompt<Reply = unknown> {
  readonly name: 'conversation' | 'assistant' | 'translation' | 'cards';
  /** The language being learned or translated into. */
  readonly lang: string;
  /** The user's language, or the language translated from. */
  readonly nativeLang: string;
  /** The system prompt. It contains no text written by a user. */
  readonly instructions: string;
  /** Sent as JSON in the user message. */
  readonly input: { readonly message: string | null };
  readonly replySchema: z.ZodType<Reply>;
}

export interface ChatModel {
  /** Resolves to the reply's parsed JSON, which the caller validates. Rejects if there is no complete reply. */
  completeChat(prompt: ChatPrompt, signal: AbortSignal): Promise<unknown>;
}

export interface TranscriptionRequest {
  readonly bytes: Uint8Array;
  readonly format: RecordedAudio['audioFormat'];
  readonly lang: string;
}

export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest, signal: AbortSignal): Promise<string>;
}

export interface TextsInLanguage {
  readonly texts: readonly string[];
  readonly lang: string;
}

export interface Moderator {
  /** Rejects if the check could not be made. */
  isUnsafe(content: readonly TextsInLanguage[], signal: AbortSignal): Promise<boolean>;
}

export interface Models {
  readonly chatModel: ChatModel;
  readonly transcriber: Transcriber;
  readonly moderator: Moderator;
  readonly speechSynthesizer: SpeechSynthesizer;
}

export interface AiDependencies extends ServerDependencies, Models {}
