import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';
import { renderAsync } from '@resvg/resvg-js';

import { LEXICON_ENTRIES, type LexiconEntry } from './lexicon';

const FILM_DIRECTORY = path.join(__dirname, 'media/film');
const IMAGE_SIZE_PIXELS = 384;

export function getImageFileName(entry: LexiconEntry): string {
  return `${entry.image}.png`;
}

async function renderIcon(iconName: string): Promise<Uint8Array> {
  if (!(iconName in iconSet.icons)) throw new Error(`Fluent Emoji has no icon named "${iconName}"`);
  const { body, width = iconSet.width, height = iconSet.height } = iconSet.icons[iconName];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: IMAGE_SIZE_PIXELS },
    font: { loadSystemFonts: false },
  });
  return image.asPng();
}

/** Every image and video segment, by the file name that cards use. */
export async function loadMediaFiles(): Promise<Map<string, Uint8Array>> {
  const images = await Promise.all(
    LEXICON_ENTRIES.filter((entry) => entry.image).map(
      async (entry) => [getImageFileName(entry), await renderIcon(entry.image)] as const,
    ),
  );
  const videos = readdirSync(FILM_DIRECTORY).map(
    (fileName) => [fileName, readFileSync(path.join(FILM_DIRECTORY, fileName))] as const,
  );
  return new Map([...images, ...videos]);
}
