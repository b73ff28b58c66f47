import { z } from 'zod';

import { parseSettings } from '@/domain/settings';
import type { Moderator } from '@/functions/src/ai/models';

import { baseUrlSchema, createEndpointClient, requiredSettingSchema, sendWithRetry } from './endpointClient';

const settingsSchema = z.object({
  AI_MODERATION_BASE_URL: baseUrlSchema,
  AI_MODERATION_API_KEY: requiredSettingSchema,
  AI_MODERATION_MODEL: requiredSettingSchema.optional(),
});

const responseSchema = z.object({ results: z.array(z.object({ flagged: z.boolean() })).min(1) });

export function createHttpModerator(environment: NodeJS.ProcessEnv): Moderator {
  const settings = parseSettings(settingsSchema, environment);
  const client = createEndpointClient(settings.AI_MODERATION_BASE_URL, settings.AI_MODERATION_API_KEY);

  return {
    async isUnsafe(content, signal) {
      const body = {
        input: content.flatMap(({ texts }) => texts).join('\n'),
        model: settings.AI_MODERATION_MODEL,
      };
      const response = await sendWithRetry(() => client.moderations.create(body, { signal }), signal);
      return responseSchema.parse(response).results.some(({ flagged }) => flagged);
    },
  };
}
