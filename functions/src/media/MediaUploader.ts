import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { hasMediaFile, writeMediaFile } from './mediaFiles';
import { getFileMediaId } from './mediaIds';

const MAX_PARALLEL_UPLOADS = 8;

/** Stores each distinct content once. Imports that share an uploader also share its existence checks. */
export class MediaUploader {
  private readonly firestore: Firestore;
  private readonly uploadsByMediaId = new Map<string, Promise<void>>();
  private readonly limitConcurrency = pLimit(MAX_PARALLEL_UPLOADS);

  constructor(firestore: Firestore) {
    this.firestore = firestore;
  }

  /** Resolves to the file's media id. */
  async uploadFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const mediaId = getFileMediaId(fileName, bytes);
    if (!this.uploadsByMediaId.has(mediaId)) {
      const upload = this.limitConcurrency(async () => {
        if (!(await hasMediaFile(this.firestore, mediaId)))
          await writeMediaFile(this.firestore, mediaId, bytes);
      });
      this.uploadsByMediaId.set(mediaId, upload);
    }
    await this.uploadsByMediaId.get(mediaId);
    return mediaId;
  }
}
