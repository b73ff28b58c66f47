import { useState } from 'react';

import { useStudyState } from '@/app/study/StudyStoreContext';
import type { CardMediaUris } from '@/data/downloads/resolveCardMedia';
import { useCardMedia } from '@/hooks/useCardMedia';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StudyCard } from '@/stores/study/studyState';

export type StudyMedia = CardMediaUris & {
  /** The URIs are null meanwhile. */
  isLoading: boolean;
  /** Whether the image or video that the course's card kind requires cannot be shown. */
  isVisualUnavailable: boolean;
  reportVisualError: () => void;
};

const NO_URIS: CardMediaUris = { audioUri: null, imageUri: null, videoUri: null };

export function useStudyMedia({ card, course }: StudyCard): StudyMedia {
  const uris = useCardMedia(card);
  const isOnline = useIsOnline();
  const presentationId = useStudyState((state) => state.presentationId);
  // The next card, or a change of the connection, is a new attempt.
  const attemptKey = `${presentationId} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const isVisualMissing = uris !== null && !(course.cardKind === 'video' ? uris.videoUri : uris.imageUri);

  return {
    ...(uris ?? NO_URIS),
    isLoading: uris === null,
    isVisualUnavailable: course.cardKind !== 'text' && (isVisualMissing || failedAttemptKey === attemptKey),
    reportVisualError: () => setFailedAttemptKey(attemptKey),
  };
}
