import type { Entitlement } from '@/domain/entitlement';
import { INTRO_DURATION_MS } from '@/domain/user';

import { parseProfileDocument, type ProfileDocument } from './documents';

/** The documents that a new account starts with. */
export function createIntroDocuments(
  userId: string,
  createdAt: number,
): { profile: ProfileDocument; entitlement: Entitlement } {
  const introEndsAt = createdAt + INTRO_DURATION_MS;
  return {
    profile: parseProfileDocument(userId, { createdAt, introEndsAt }),
    entitlement: {
      id: 'intro',
      userId,
      kind: 'intro',
      courseId: null,
      startsAt: createdAt,
      endsAt: introEndsAt,
      state: 'active',
    },
  };
}
