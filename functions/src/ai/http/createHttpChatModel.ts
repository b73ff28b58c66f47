import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletion, ChatCompletionCreateParamsNonStreaming } from 'openai/resources';
import { z } from 'zod';

import { parseSettings } from '@/domain/settings';
import type { ChatModel } from '@/functions/src/ai/models';

import { baseUrlSchema, createEndpointClient, requiredSettingSchema, sendWithRetry } from './endpointClient';

const settingsSchema = z.object({
  AI_CHAT_BASE_URL: baseUrlSchema,
  AI_CHAT_API_KEY: requiredSettingSchema,
  AI_CHAT_MODEL: requiredSettingSchema,
  AI_CHAT_TOKEN_LIMIT: z.coerce.number().int().positive().default(6000),
  AI_CHAT_TOKEN_LIMIT_FIELD: z.enum(['max_completion_tokens', 'max_tokens']).default('max_completion_tokens'),
});

function parseCompletion(completion: ChatCompletion): unknown {
  const choice = completion.choices?.at(0);
  if (choice?.finish_reason !== 'stop') {
    throw new Error(`Expected finish_reason "stop", received "${choice?.finish_reason}"`);
  }
  if (choice.message.refusal) throw new Error('The completion has a refusal');
  if (!choice.message.content) throw new Error('The completion has no content');
  try {
    return JSON.parse(choice.message.content);
  } catch {
    // The SyntaxError quotes the content, which must stay out of the logs.
    throw new Error('The content of the completion is not JSON');
  }
}

export function createHttpChatModel(environment: NodeJS.ProcessEnv): ChatModel {
  const settings = parseSettings(settingsSchema, environment);
  const client = createEndpointClient(settings.AI_CHAT_BASE_URL, settings.AI_CHAT_API_KEY);

  return {
    async completeChat({ name, instructions, input, replySchema }, signal) {
      const body: ChatCompletionCreateParamsNonStreaming = {
        model: settings.AI_CHAT_MODEL,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: zodResponseFormat(replySchema, name),
        store: false,
        [settings.AI_CHAT_TOKEN_LIMIT_FIELD]: settings.AI_CHAT_TOKEN_LIMIT,
      };
      return parseCompletion(
        await sendWithRetry(() => client.chat.completions.create(body, { signal }), signal),
      );
    },
  };
}
