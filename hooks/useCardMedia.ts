import { useCallback } from 'react';

import type { CardMediaUris } from '@/data/downloads/resolveCardMedia';
import type { Card } from '@/domain/card';

import { useAsyncResult } from './useAsyncResult';
import { useDownloadsState } from './useDownloadsState';
import { useIsOnline } from './useIsOnline';

/** Returns null while the media of `card` is being resolved. It resolves again when the connection changes. */
export function useCardMedia(card: Card): CardMediaUris | null {
  const resolveCardMedia = useDownloadsState((state) => state.resolveCardMedia);
  const isOnline = useIsOnline();
  const resolveMedia = useCallback(() => resolveCardMedia(card), [resolveCardMedia, card]);
  return useAsyncResult(resolveMedia, isOnline).data ?? null;
}
