import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { getFileExtension, MEDIA_CONTENT_TYPES } from '@/domain/catalog/media';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import type { SpeechSynthesizer } from '@/functions/src/speech/speechSynthesizer';

import { type MediaFile, openMediaFile, writeMediaFile } from './mediaFiles';
import type { MediaSettings } from './mediaSettings';
import { type MediaGrant, verifyMediaUrl } from './mediaUrls';

const SYNTHESIS_TIMEOUT_MS = 20_000;

export interface MediaDependencies extends ServerDependencies {
  readonly mediaSettings: MediaSettings;
  readonly speechSynthesizer: SpeechSynthesizer;
}

async function openOrSynthesizeFile(
  dependencies: MediaDependencies,
  { mediaId, speech }: MediaGrant,
): Promise<MediaFile | null> {
  const storedFile = await openMediaFile(dependencies.firestore, mediaId);
  if (storedFile || !speech) return storedFile;

  const signal = AbortSignal.timeout(SYNTHESIS_TIMEOUT_MS);
  const { bytes } = await dependencies.speechSynthesizer.synthesizeSpeech(speech, signal);
  if (bytes.length === 0) throw new Error(`The synthesizer returned no audio for lang "${speech.lang}"`);
  await writeMediaFile(dependencies.firestore, mediaId, bytes);
  return { sizeBytes: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}

/** Sends one byte range if the request asks for exactly one, and otherwise the whole file. */
async function sendFile(request: Request, response: Response, file: MediaFile): Promise<void> {
  const ranges = request.range(file.sizeBytes, { combine: true });
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${file.sizeBytes}`).end();
  } else if (Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1) {
    const [{ start, end }] = ranges;
    const bytes = await file.readRange(start, end + 1);
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${file.sizeBytes}`);
    response.send(Buffer.from(bytes));
  } else {
    response.send(Buffer.from(await file.readRange(0, file.sizeBytes)));
  }
}

export async function serveMedia(
  dependencies: MediaDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const now = dependencies.getTime();
  const grant = verifyMediaUrl(dependencies.mediaSettings.signingKey, request, now);
  if (!grant) {
    response.sendStatus(403);
    return;
  }

  try {
    const file = await openOrSynthesizeFile(dependencies, grant);
    if (!file) {
      response.sendStatus(404);
      return;
    }
    response.set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': `private, max-age=${Math.floor((grant.expiresAt - now) / 1000)}`,
      'Content-Type': MEDIA_CONTENT_TYPES.get(getFileExtension(grant.mediaId)),
      'X-Content-Type-Options': 'nosniff',
    });
    await sendFile(request, response, file);
  } catch (error) {
    logger.error(`Could not serve mediaId ${grant.mediaId}`, error);
    response.set('Cache-Control', 'no-store').sendStatus(503);
  }
}
