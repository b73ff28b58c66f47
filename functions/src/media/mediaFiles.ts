import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

// A document holds at most 1 MiB. `mediaFiles/{id}` has a file's size and first chunk, which for audio and
// images is the whole file. Any other chunks are in its `chunks` subcollection.
export const MEDIA_CHUNK_BYTES = 900_000;

export interface MediaFile {
  readonly sizeBytes: number;
  /** `end` is exclusive. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

function getChunkReference(firestore: Firestore, mediaId: string, chunkIndex: number): DocumentReference {
  const fileReference = firestore.collection('mediaFiles').doc(mediaId);
  return chunkIndex === 0 ? fileReference : fileReference.collection('chunks').doc(String(chunkIndex));
}

export async function hasMediaFile(firestore: Firestore, mediaId: string): Promise<boolean> {
  const reference = getChunkReference(firestore, mediaId, 0);
  const [snapshot] = await firestore.getAll(reference, { fieldMask: ['sizeBytes'] });
  return snapshot.exists;
}

/** Writes the first chunk last, so that a file exists only when it is complete. */
export async function writeMediaFile(
  firestore: Firestore,
  mediaId: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let chunkIndex = Math.ceil(bytes.length / MEDIA_CHUNK_BYTES) - 1; chunkIndex >= 0; chunkIndex--) {
    const start = chunkIndex * MEDIA_CHUNK_BYTES;
    await getChunkReference(firestore, mediaId, chunkIndex).set({
      sizeBytes: bytes.length,
      bytes: Buffer.from(bytes.subarray(start, start + MEDIA_CHUNK_BYTES)),
    });
  }
}

export async function openMediaFile(firestore: Firestore, mediaId: string): Promise<MediaFile | null> {
  const firstChunk = await getChunkReference(firestore, mediaId, 0).get();
  if (!firstChunk.exists) return null;

  async function readChunk(chunkIndex: number): Promise<Buffer> {
    const chunk =
      chunkIndex === 0 ? firstChunk : await getChunkReference(firestore, mediaId, chunkIndex).get();
    return chunk.get('bytes');
  }

  return {
    sizeBytes: firstChunk.get('sizeBytes'),

    async readRange(start, end) {
      const firstIndex = Math.floor(start / MEDIA_CHUNK_BYTES);
      const chunkCount = Math.ceil(end / MEDIA_CHUNK_BYTES) - firstIndex;
      const chunks = await Promise.all(
        Array.from({ length: chunkCount }, (_, index) => readChunk(firstIndex + index)),
      );
      const offset = firstIndex * MEDIA_CHUNK_BYTES;
      return Buffer.concat(chunks).subarray(start - offset, end - offset);
    },
  };
}
