import { randomBytes, randomUUID } from 'node:crypto';

import { MEDIA_URL_LIFETIME_MS } from '@/domain/catalog/media';
import { MEDIA_CHUNK_BYTES } from '@/functions/src/media/mediaFiles';
import { fetchCards, importTestCourse } from '@/tests/support/catalog';
import { server } from '@/tests/support/server';

const VIDEO_BYTES = randomBytes(MEDIA_CHUNK_BYTES + 1000);

let courseId;
let videoCard;
let spokenCard;
let cardWithoutVoice;

beforeAll(async () => {
  ({ id: courseId } = await importTestCourse({
    cards: [
      { key: 'video', front: 'Hello', back: 'b', videoFile: 'long.mp4' },
      { key: 'spoken', front: `Fish & chips + 5% <b>? ${randomUUID().slice(0, 4)}`, back: 'b' },
      { key: 'zulu', front: 'sawubona', back: 'b', speech: { text: 'sawubona', lang: 'zu' } },
    ],
    mediaFiles: new Map([['long.mp4', VIDEO_BYTES]]),
  }));
  [videoCard, spokenCard, cardWithoutVoice] = await fetchCards(courseId);
});

async function fetchMedia(url, headers) {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

test('a file larger than a document is served whole', async () => {
  const { status, headers, bytes } = await fetchMedia(videoCard.videoUrl);

  expect([status, headers.get('content-type'), headers.get('accept-ranges')]).toEqual([
    200,
    'video/mp4',
    'bytes',
  ]);
  expect(bytes.equals(VIDEO_BYTES)).toBe(true);
});

test.each([
  ['0-1', 0, 1],
  ['899990-900009', 899_990, 900_009],
  ['900000-', 900_000, 900_999],
  ['-10', 900_990, 900_999],
])('the range %s is served', async (range, start, end) => {
  const { status, headers, bytes } = await fetchMedia(videoCard.videoUrl, { Range: `bytes=${range}` });

  expect([status, headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/901000`]);
  expect(bytes.equals(VIDEO_BYTES.subarray(start, end + 1))).toBe(true);
});

test('a range past the end is refused', async () => {
  expect((await fetchMedia(videoCard.videoUrl, { Range: 'bytes=901000-' })).status).toBe(416);
});

test('speech is synthesized as MP3 on first use, and then served from storage', async () => {
  const reference = server.firestore.doc(`mediaFiles/${spokenCard.audioId}`);
  const { headers, bytes } = await fetchMedia(spokenCard.audioUrl);
  const { updateTime } = await reference.get();

  expect(headers.get('content-type')).toBe('audio/mpeg');
  expect(bytes.readUInt16BE(0) >> 5).toBe(0b111_1111_1111);
  expect((await fetchMedia(spokenCard.audioUrl)).bytes.equals(bytes)).toBe(true);
  expect((await reference.get()).updateTime).toEqual(updateTime);
});

test('a failed synthesis is a temporary error and stores nothing', async () => {
  expect((await fetchMedia(cardWithoutVoice.audioUrl)).status).toBe(503);
  expect((await server.firestore.doc(`mediaFiles/${cardWithoutVoice.audioId}`).get()).exists).toBe(false);
});

test.each([
  ['text', 'other text'],
  ['lang', 'de'],
  ['expiresAt', '4102444800000'],
  ['signature', ''],
])('a URL with a changed %s is refused', async (name, value) => {
  const url = new URL(spokenCard.audioUrl);
  url.searchParams.set(name, value);

  expect((await fetchMedia(url)).status).toBe(403);
});

test("one file's signature does not open another file", async () => {
  expect((await fetchMedia(spokenCard.audioUrl.replace(spokenCard.audioId, videoCard.videoId))).status).toBe(
    403,
  );
});

test('a URL expires after an hour', async () => {
  const [{ videoUrl }] = await fetchCards(courseId, { time: Date.now() - MEDIA_URL_LIFETIME_MS });

  expect((await fetchMedia(videoUrl)).status).toBe(403);
});
