import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import { type CourseSource, parseCourseSource } from '@/domain/catalog/courseSource';
import { MEDIA_KINDS } from '@/domain/catalog/media';

/** The value of the `speechText` column for a card without audio. */
const NO_SPEECH = '-';

type CardRow = Readonly<Record<string, string | undefined>>;

async function parseFile<Result>(filePath: string, parseText: (text: string) => Result): Promise<Result> {
  try {
    return parseText(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`Could not read ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** Omits empty cells, so that they count as absent fields. */
function parseCardRows(csv: string): CardRow[] {
  const { data, errors } = Papa.parse<CardRow>(csv, {
    header: true,
    delimiter: ',',
    skipEmptyLines: 'greedy',
  });
  if (errors.length > 0) throw new Error(`near card ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return data.map((row) => Object.fromEntries(Object.entries(row).filter(([, cell]) => cell?.trim())));
}

function toCardSource({ speechText, speechLang, ...fields }: CardRow): unknown {
  if (speechText === NO_SPEECH) return { ...fields, speech: null };
  if (speechText === undefined && speechLang === undefined) return fields;
  return { ...fields, speech: { text: speechText ?? fields.front, lang: speechLang } };
}

/** Reads only files that the directory lists, so no cell can name a path outside it. */
async function readMediaFiles(
  mediaDirectory: string,
  rows: readonly CardRow[],
): Promise<Map<string, Uint8Array>> {
  const usedFileNames = new Set(rows.flatMap((row) => MEDIA_KINDS.map((kind) => row[`${kind}File`])));
  const mediaFiles = new Map<string, Uint8Array>();
  for (const fileName of existsSync(mediaDirectory) ? await readdir(mediaDirectory) : []) {
    if (usedFileNames.has(fileName))
      mediaFiles.set(fileName, await readFile(path.join(mediaDirectory, fileName)));
  }
  return mediaFiles;
}

/** Reads and validates `course.json`, `cards.csv` and `media/`. docs/catalog.md describes them. */
export async function readCourseDirectory(directory: string): Promise<CourseSource> {
  const manifest: unknown = await parseFile(path.join(directory, 'course.json'), JSON.parse);
  const rows = await parseFile(path.join(directory, 'cards.csv'), parseCardRows);
  const mediaFiles = await readMediaFiles(path.join(directory, 'media'), rows);
  return parseCourseSource({ manifest, cards: rows.map(toCardSource), mediaFiles });
}
