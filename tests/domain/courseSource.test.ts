import { parseCourseSource } from '@/domain/catalog/courseSource';
import { createCourseSource } from '@/tests/support/courseSources';

const CARD = { key: 'cat', front: 'cat', back: 'kot' };
const MEDIA_FILES = new Map([
  ['cat.png', new Uint8Array(1)],
  ['cat.mp3', new Uint8Array(1)],
  ['empty.mp3', new Uint8Array(0)],
]);

test.each([
  [{ cards: [] }, 'cards: Too small'],
  [{ cardCount: 10_001 }, 'cards: Too big'],
  [{ cards: [CARD, CARD] }, 'card "cat": duplicate key'],
  [{ cards: [CARD, { ...CARD, back: ' ' }] }, 'card 2 back: Too small'],
  [{ cards: [{ ...CARD, notes: 'x' }] }, 'Unrecognized key: "notes"'],
  [{ cards: [{ ...CARD, imageFile: 'dog.png' }] }, '"dog.png" is not among the media files'],
  [{ cards: [{ ...CARD, audioFile: 'cat.png' }] }, '"cat.png" is not a supported audio format'],
  [{ cards: [{ ...CARD, audioFile: 'empty.mp3' }] }, '"empty.mp3" has 0 bytes'],
  [{ cards: [{ ...CARD, audioFile: 'cat.mp3', speech: { text: 'cat' } }] }, 'has both speech and audioFile'],
  [{ cardKind: 'image', cards: [{ ...CARD, imageFile: undefined }] }, 'cardKind "image" requires imageFile'],
  [{ cardKind: 'kids', cardCount: 3 }, 'requires at least 4 cards'],
  [{ productId: 'course.cats' }, 'manifest.productId: requires premium'],
  [{ productId: 'premium_monthly', premium: true }, 'not the subscription'],
  [{ langTo: 'english' }, 'manifest.langTo: Invalid option'],
  [{ premium: undefined }, 'manifest.premium: Invalid input'],
])('source %# is refused', (options, expectedMessage) => {
  const source = createCourseSource({ ...options, mediaFiles: new Map(MEDIA_FILES) });

  expect(() => parseCourseSource(source)).toThrow(expectedMessage);
});
