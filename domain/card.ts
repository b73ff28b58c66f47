import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from './validation';

export const MAX_CARD_SIDE_LENGTH = 500;
export const MAX_CARD_EXAMPLE_LENGTH = 1000;
export const MAX_CARD_NOTE_LENGTH = 4000;

export const cardTextSchema = z.object({
  /** In the language being learned (the course's `langTo`). */
  front: createRequiredTextSchema(MAX_CARD_SIDE_LENGTH),
  /** In the user's language (the course's `langFrom`). */
  back: createRequiredTextSchema(MAX_CARD_SIDE_LENGTH),
  example: createOptionalTextSchema(MAX_CARD_EXAMPLE_LENGTH),
  note: createOptionalTextSchema(MAX_CARD_NOTE_LENGTH),
});

export type CardText = Readonly<z.infer<typeof cardTextSchema>>;
export type CardTextInput = Pick<CardText, 'front' | 'back'> & Partial<CardText>;

export interface Card extends CardText {
  /** Unique across courses, because it is also the id of the card's review item. */
  readonly id: string;
  readonly courseId: string;
  /** A sort key, not an index: own cards leave gaps so that a move changes only the moved card. */
  readonly position: number;
  /** This field and the media ids exist only on catalog cards. */
  readonly phoneticReading?: string;
  readonly audioId?: string;
  readonly imageId?: string;
  readonly videoId?: string;
}

export interface CardReference {
  readonly courseId: string;
  readonly cardId: string;
}
