import { readFileSync } from 'node:fs';

import { parse } from 'papaparse';
import { z } from 'zod';

export const ACTOR_NAMES = ['Angus', 'Ben', 'Maya', 'Rosie'] as const;
export type ActorName = (typeof ACTOR_NAMES)[number];

const filmLineSchema = z.object({
  id: z.string(),
  scene: z.string(),
  speaker: z.enum(ACTOR_NAMES),
  text: z.string().min(1),
});
export type FilmLine = z.infer<typeof filmLineSchema>;

export function readFilmLines(): FilmLine[] {
  const source = readFileSync('content/sources/film/lines.tsv', 'utf8');
  const { data } = parse(source, { delimiter: '\t', header: true, skipEmptyLines: true, fastMode: true });
  return z.array(filmLineSchema).parse(data);
}
