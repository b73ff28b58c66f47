import { toFile } from 'openai';
import { z } from 'zod';

import { parseSettings } from '@/domain/settings';
import type { Transcriber, TranscriptionRequest } from '@/functions/src/ai/models';

import { baseUrlSchema, createEndpointClient, requiredSettingSchema, sendWithRetry } from './endpointClient';
import { getProtocolLanguage } from './getProtocolLanguage';

const CONTENT_TYPES: Readonly<Record<TranscriptionRequest['format'], string>> = {
  m4a: 'audio/mp4',
  webm: 'audio/webm',
  wav: 'audio/wav',
  mp3: 'audio/mpeg',
};

const settingsSchema = z.object({
  AI_TRANSCRIPTION_BASE_URL: baseUrlSchema,
  AI_TRANSCRIPTION_API_KEY: requiredSettingSchema,
  AI_TRANSCRIPTION_MODEL: requiredSettingSchema,
  AI_TRANSCRIPTION_LANGUAGE_FIELD: z.enum(['language', 'languages']).default('language'),
});

const responseSchema = z.object({ text: z.string() });

export function createHttpTranscriber(environment: NodeJS.ProcessEnv): Transcriber {
  const settings = parseSettings(settingsSchema, environment);
  const client = createEndpointClient(settings.AI_TRANSCRIPTION_BASE_URL, settings.AI_TRANSCRIPTION_API_KEY);

  return {
    async transcribeAudio({ bytes, format, lang }, signal) {
      const language = getProtocolLanguage(lang);
      const body = {
        file: await toFile(bytes, `recording.${format}`, { type: CONTENT_TYPES[format] }),
        model: settings.AI_TRANSCRIPTION_MODEL,
        response_format: 'json' as const,
        ...(settings.AI_TRANSCRIPTION_LANGUAGE_FIELD === 'language'
          ? { language }
          : { languages: [language] }),
      };
      const response = await sendWithRetry(
        () => client.audio.transcriptions.create(body, { signal }),
        signal,
      );
      return responseSchema.parse(response).text;
    },
  };
}
