import type { Card } from '@/domain/card';
import type { MediaKind } from '@/domain/catalog/media';

import { type DownloadContext, findEnrolledCourse, isCourseLocked } from './downloadContext';
import { getMediaPath } from './downloadFiles';

/** A URI is null if the card has no such media, or if the media is unavailable. */
export type CardMediaUris = Readonly<Record<`${MediaKind}Uri`, string | null>>;

/** Prefers a downloaded file, then a signed URL if `canUseServer`. A locked course has no media. Never rejects. */
export async function resolveCardMedia(
  context: DownloadContext,
  card: Card,
  canUseServer: boolean,
): Promise<CardMediaUris> {
  const course = findEnrolledCourse(context, card.courseId);

  async function resolveUri(mediaId: string | undefined): Promise<string | null> {
    if (!mediaId || !course || isCourseLocked(context, course)) return null;
    try {
      const fileUri = await context.fileStorage.getFileUri(getMediaPath(context, course.id, mediaId));
      return fileUri ?? (canUseServer ? await context.pageClient.getMediaUrl(card, mediaId) : null);
    } catch (error) {
      console.warn(`Could not resolve mediaId ${mediaId}`, error);
      return null;
    }
  }

  const [audioUri, imageUri, videoUri] = await Promise.all(
    [card.audioId, card.imageId, card.videoId].map(resolveUri),
  );
  return { audioUri, imageUri, videoUri };
}
