import { z } from 'zod';

import { readSourceTable } from '@/content/sourceTable';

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
  return readSourceTable('film/lines', filmLineSchema);
}
