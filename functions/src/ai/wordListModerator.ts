import { findObjectionableTerm } from '@/functions/src/publishing/findObjectionableTerm';

import type { Moderator } from './models';

/** For a provider without a moderation endpoint. It finds obscenities and slurs, not harmful meaning. */
export const wordListModerator: Moderator = {
  isUnsafe: async (content) => content.some(({ texts, lang }) => findObjectionableTerm(texts, lang) !== null),
};
