import { z } from 'zod';

import { getPrimaryLanguage } from '@/domain/languages';
import { parseSettings } from '@/domain/settings';
import type { SpeechSynthesizer } from '@/functions/src/speech/speechSynthesizer';

import { convertWavToMp3 } from './convertWavToMp3';
import { baseUrlSchema, createEndpointClient, requiredSettingSchema, sendWithRetry } from './endpointClient';
import { getProtocolLanguage } from './getProtocolLanguage';

/** getMedia stores what it is given for good, so a body in any other format must not pass as MP3. */
const MP3_CONTENT_TYPE_PATTERN = /^(audio\/(mpeg|mp3)|application\/octet-stream)\b/;

const settingsSchema = z.object({
  AI_SPEECH_BASE_URL: baseUrlSchema,
  AI_SPEECH_API_KEY: requiredSettingSchema,
  AI_SPEECH_MODEL: requiredSettingSchema,
  AI_SPEECH_VOICE: requiredSettingSchema.optional(),
  AI_SPEECH_FORMAT: z.enum(['mp3', 'wav']).default('mp3'),
  AI_SPEECH_LANGUAGE_FIELD: z.enum(['lang', 'language']).optional(),
});

/** The protocol has no language field, so AI_SPEECH_VOICE_JA and AI_SPEECH_MODEL_JA select them for "ja". */
export function createHttpSynthesizer(environment: NodeJS.ProcessEnv): SpeechSynthesizer {
  const settings = parseSettings(settingsSchema, environment);
  const { AI_SPEECH_FORMAT: format, AI_SPEECH_LANGUAGE_FIELD: languageField } = settings;
  const client = createEndpointClient(settings.AI_SPEECH_BASE_URL, settings.AI_SPEECH_API_KEY);

  function selectVoice(lang: string): { model: string; voice: string } {
    const suffix = getPrimaryLanguage(lang).toUpperCase();
    const voice = environment[`AI_SPEECH_VOICE_${suffix}`] ?? settings.AI_SPEECH_VOICE;
    if (!voice) throw new Error(`Missing setting: AI_SPEECH_VOICE_${suffix} or AI_SPEECH_VOICE`);
    return { model: environment[`AI_SPEECH_MODEL_${suffix}`] ?? settings.AI_SPEECH_MODEL, voice };
  }

  async function readMp3(response: Response): Promise<Uint8Array> {
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length === 0) throw new Error('The speech response has no audio');
    if (format === 'wav') return convertWavToMp3(bytes);
    const contentType = response.headers.get('content-type') ?? '';
    if (!MP3_CONTENT_TYPE_PATTERN.test(contentType)) {
      throw new Error(`Expected MP3 for AI_SPEECH_FORMAT "mp3", received Content-Type "${contentType}"`);
    }
    return bytes;
  }

  return {
    async synthesizeSpeech({ text, lang }, signal) {
      const body = {
        ...selectVoice(lang),
        input: text,
        response_format: format,
        ...(languageField && { [languageField]: getProtocolLanguage(lang) }),
      };
      const response = await sendWithRetry(() => client.audio.speech.create(body, { signal }), signal);
      return { bytes: await readMp3(response), contentType: 'audio/mpeg' };
    },
  };
}
