import { once } from 'node:events';

import type { ChatModel, Transcriber } from '@/functions/src/ai/models';

import { joinLines, REPLY_FACTORIES } from './scriptedReplies';

/** Replies from a script. A message that is one of the commands below produces that failure instead. */
export const fakeChatModel: ChatModel = {
  async completeChat(prompt, signal) {
    const reply = REPLY_FACTORIES[prompt.name](prompt);
    switch (prompt.input.message) {
      case '/empty':
        return { ...reply, sentences: [], answer: '', translated: '', cards: [] };
      case '/unsafe':
        return { ...reply, refused: true };
      case '/malformed':
        return { unexpectedField: true };
      case '/slow':
        await once(signal, 'abort');
        throw signal.reason;
      case '/fail':
        throw new Error('The scripted model received the message "/fail"');
      default:
        return reply;
    }
  },
};

/** Returns the same two sentences for every recording. */
export const fakeTranscriber: Transcriber = {
  transcribeAudio: async ({ lang }) => joinLines(['notice', 'station'], lang),
};
