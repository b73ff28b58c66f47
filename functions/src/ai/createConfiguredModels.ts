import { z } from 'zod';

import { parseSettings } from '@/domain/settings';

import type { Models, Moderator } from './models';
import { wordListModerator } from './wordListModerator';

const moderationSettingsSchema = z.object({ AI_MODERATION: z.enum(['endpoint', 'word_list']) });

async function loadModerator(environment: NodeJS.ProcessEnv): Promise<Moderator> {
  const { AI_MODERATION } = parseSettings(moderationSettingsSchema, environment);
  if (AI_MODERATION === 'word_list') return wordListModerator;
  const { createHttpModerator } = await import('./http/createHttpModerator');
  return createHttpModerator(environment);
}

/**
 * Each call loads its adapter and reads its settings: secrets exist only at run time, and most functions
 * never need the HTTP client.
 */
export function createConfiguredModels(environment: NodeJS.ProcessEnv): Models {
  return {
    chatModel: {
      async completeChat(prompt, signal) {
        const { createHttpChatModel } = await import('./http/createHttpChatModel');
        return createHttpChatModel(environment).completeChat(prompt, signal);
      },
    },
    transcriber: {
      async transcribeAudio(request, signal) {
        const { createHttpTranscriber } = await import('./http/createHttpTranscriber');
        return createHttpTranscriber(environment).transcribeAudio(request, signal);
      },
    },
    moderator: {
      isUnsafe: async (content, signal) => (await loadModerator(environment)).isUnsafe(content, signal),
    },
    speechSynthesizer: {
      async synthesizeSpeech(request, signal) {
        const { createHttpSynthesizer } = await import('./http/createHttpSynthesizer');
        return createHttpSynthesizer(environment).synthesizeSpeech(request, signal);
      },
    },
  };
}
