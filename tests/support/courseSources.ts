import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const SERIES_BY_CARD_KIND = { text: 'comprehensive', image: 'picture', kids: 'kids', video: 'film' };

/** One second of FFmpeg's test pattern with a tone. */
export const TEST_VIDEO = readFileSync(path.join(__dirname, 'fixtures/testPattern.mp4'));

function renderTestImage(cardNumber) {
  const circle = `<circle cx="48" cy="48" r="40" fill="hsl(${(cardNumber * 47) % 360}, 70%, 50%)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96">${circle}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

/** The cards "word 1" / "meaning 1" and so on, with the keys "card-1" and so on. */
export function createCardSources(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => ({
    key: `card-${index + 1}`,
    front: `word ${index + 1}`,
    back: `meaning ${index + 1}`,
  }));
}

/** A free English course for Polish speakers. The other options are manifest fields. */
export function createCourseSource({
  cardKind = 'text',
  cardCount = 10,
  cards = createCardSources(cardCount),
  mediaFiles = new Map(),
  ...manifest
} = {}) {
  const cardsWithMedia = cards.map((card, index) => {
    if (cardKind === 'text') return card;
    if (cardKind === 'video') {
      mediaFiles.set('segment.mp4', TEST_VIDEO);
      return { videoFile: 'segment.mp4', ...card };
    }
    mediaFiles.set(`${card.key}.png`, renderTestImage(index + 1));
    return { imageFile: `${card.key}.png`, ...card };
  });

  return {
    manifest: {
      key: randomUUID(),
      title: 'Test course',
      description: 'A course for tests.',
      langFrom: 'pl',
      langTo: 'en',
      series: SERIES_BY_CARD_KIND[cardKind],
      level: 'A1',
      cardKind,
      premium: false,
      ...manifest,
    },
    cards: cardsWithMedia,
    mediaFiles,
  };
}
