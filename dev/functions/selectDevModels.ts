import { createConfiguredModels } from '@/functions/src/ai/createConfiguredModels';
import type { Models } from '@/functions/src/ai/models';
import { wordListModerator } from '@/functions/src/ai/wordListModerator';

import { createEspeakSynthesizer } from './createEspeakSynthesizer';
import { fakeChatModel, fakeTranscriber } from './scriptedModel/fakeModels';

/**
 * Uses each real endpoint whose base URL is set. Only `npm run dev` sets WORDTIDE_ALLOW_REAL_MODELS, so
 * tests and benchmarks reach no endpoint even in a shell that configures one.
 */
export function selectDevModels(environment: NodeJS.ProcessEnv): Models {
  const realModels = createConfiguredModels(environment);

  function isConfigured(endpointName: string): boolean {
    return environment.WORDTIDE_ALLOW_REAL_MODELS === 'true' && !!environment[`AI_${endpointName}_BASE_URL`];
  }

  return {
    chatModel: isConfigured('CHAT') ? realModels.chatModel : fakeChatModel,
    transcriber: isConfigured('TRANSCRIPTION') ? realModels.transcriber : fakeTranscriber,
    moderator: isConfigured('MODERATION') ? realModels.moderator : wordListModerator,
    speechSynthesizer: isConfigured('SPEECH') ? realModels.speechSynthesizer : createEspeakSynthesizer(),
  };
}
