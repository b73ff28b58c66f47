import { z } from 'zod';

import { isSubscriptionProduct } from '@/domain/billing/products';
import { MAX_CARD_EXAMPLE_LENGTH, MAX_CARD_NOTE_LENGTH, MAX_CARD_SIDE_LENGTH } from '@/domain/card';
import {
  CARD_KINDS,
  type CardKind,
  MAX_COURSE_DESCRIPTION_LENGTH,
  MAX_COURSE_TITLE_LENGTH,
} from '@/domain/course';
import { STUDY_LANGUAGES } from '@/domain/languages';
import { CEFR_LEVELS } from '@/domain/level';

import { MAX_CATALOG_CARD_COUNT } from './courseCards';
import {
  getFileExtension,
  MAX_MEDIA_FILE_BYTES,
  MEDIA_CONTENT_TYPES,
  MEDIA_KINDS,
  type MediaKind,
} from './media';
import { COURSE_SERIES } from './series';

const MAX_REPORTED_PROBLEM_COUNT = 20;
/** A children's card offers its image among those of three other cards. */
const MIN_KIDS_CARD_COUNT = 4;
const REQUIRED_MEDIA_KINDS: Partial<Record<CardKind, MediaKind>> = {
  image: 'image',
  kids: 'image',
  video: 'video',
};

const keySchema = z.string().trim().min(1).max(200);
const sideSchema = z.string().trim().min(1).max(MAX_CARD_SIDE_LENGTH);
const languageSchema = z.string().pipe(z.enum(STUDY_LANGUAGES));

const courseManifestSchema = z.strictObject({
  /** Identifies the course across imports. The catalog id derives from it. */
  key: keySchema,
  title: z.string().trim().min(1).max(MAX_COURSE_TITLE_LENGTH),
  description: z.string().trim().max(MAX_COURSE_DESCRIPTION_LENGTH),
  /** Equal to `langTo` for a course that needs no native language. */
  langFrom: languageSchema,
  langTo: languageSchema,
  series: z.enum(COURSE_SERIES),
  level: z.enum(CEFR_LEVELS),
  cardKind: z.enum(CARD_KINDS).default('text'),
  premium: z.boolean(),
  /** The characters that both stores accept in a product id. */
  productId: z
    .string()
    .regex(/^[a-z0-9][a-z0-9_.]{0,99}$/)
    .refine(
      (productId) => !isSubscriptionProduct(productId),
      "Expected a course's product, not the subscription",
    )
    .nullable()
    .default(null),
  credits: z.array(z.string().trim().min(1).max(1000)).max(10).readonly().default([]),
});

export const cardSourceSchema = z.strictObject({
  /** Identifies the card within its course across imports, so that a corrected card keeps its progress. */
  key: keySchema,
  front: sideSchema,
  back: sideSchema,
  example: z.string().trim().max(MAX_CARD_EXAMPLE_LENGTH).optional(),
  note: z.string().trim().max(MAX_CARD_NOTE_LENGTH).optional(),
  phoneticReading: z.string().trim().max(MAX_CARD_SIDE_LENGTH).optional(),
  /**
   * What to synthesize; `lang` defaults to `langTo`, and null means no audio. If absent, the front is
   * synthesized, unless it has a gap or the card has an audio or video file.
   */
  speech: z.strictObject({ text: sideSchema, lang: languageSchema.optional() }).nullish(),
  /** Keys of the course's `mediaFiles`. */
  audioFile: z.string().optional(),
  imageFile: z.string().optional(),
  videoFile: z.string().optional(),
});

const courseTextSchema = z.object({
  manifest: courseManifestSchema,
  cards: z.array(cardSourceSchema).min(1).max(MAX_CATALOG_CARD_COUNT),
});

export type CourseManifest = Readonly<z.input<typeof courseManifestSchema>>;
export type CardSource = Readonly<z.input<typeof cardSourceSchema>>;

/** A publisher course as plain data, whether it comes from a directory or from the content builder. */
export interface CourseSource {
  readonly manifest: CourseManifest;
  /** In study order. */
  readonly cards: readonly CardSource[];
  /** Contents by file name. Files that no card names are ignored, so courses can share one map. */
  readonly mediaFiles: ReadonlyMap<string, Uint8Array>;
}

type ValidCourseSource = z.output<typeof courseTextSchema> & Pick<CourseSource, 'mediaFiles'>;

function findFileProblem(kind: MediaKind, fileName: string, bytes: Uint8Array | undefined): string | null {
  if (!MEDIA_CONTENT_TYPES.get(getFileExtension(fileName))?.startsWith(kind)) {
    return `"${fileName}" is not a supported ${kind} format`;
  }
  if (!bytes) return `"${fileName}" is not among the media files`;
  if (bytes.length === 0 || bytes.length > MAX_MEDIA_FILE_BYTES) {
    return `"${fileName}" has ${bytes.length} bytes, expected 1 to ${MAX_MEDIA_FILE_BYTES}`;
  }
  return null;
}

function* findProblems({ manifest, cards, mediaFiles }: ValidCourseSource): Generator<string> {
  if (manifest.productId !== null && !manifest.premium) yield 'manifest.productId: requires premium';
  if (manifest.cardKind === 'kids' && cards.length < MIN_KIDS_CARD_COUNT) {
    yield `cards: cardKind "kids" requires at least ${MIN_KIDS_CARD_COUNT} cards`;
  }
  const seenKeys = new Set<string>();
  for (const card of cards) {
    if (seenKeys.has(card.key)) yield `card "${card.key}": duplicate key`;
    seenKeys.add(card.key);
    if (card.speech && card.audioFile) yield `card "${card.key}": has both speech and audioFile`;

    for (const kind of MEDIA_KINDS) {
      const fileName = card[`${kind}File`];
      if (fileName !== undefined) {
        const problem = findFileProblem(kind, fileName, mediaFiles.get(fileName));
        if (problem) yield `card "${card.key}": ${problem}`;
      } else if (REQUIRED_MEDIA_KINDS[manifest.cardKind] === kind) {
        yield `card "${card.key}": cardKind "${manifest.cardKind}" requires ${kind}File`;
      }
    }
  }
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const [section, index, ...fieldPath] = path;
  const isCardIssue = section === 'cards' && typeof index === 'number';
  return `${isCardIssue ? [`card ${index + 1}`, ...fieldPath].join(' ') : path.join('.')}: ${message}`;
}

function createSourceError(problems: readonly string[]): Error {
  const lines = problems.slice(0, MAX_REPORTED_PROBLEM_COUNT);
  if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
  return new Error(['Invalid course source:', ...lines].join('\n  '));
}

/** Applies the defaults, or throws an error that lists the problems of `source`. */
export function parseCourseSource(source: {
  readonly manifest: unknown;
  readonly cards: unknown;
  readonly mediaFiles: CourseSource['mediaFiles'];
}): ValidCourseSource {
  const result = courseTextSchema.safeParse(source);
  if (!result.success) throw createSourceError(result.error.issues.map(describeIssue));

  const validSource = { ...result.data, mediaFiles: source.mediaFiles };
  const problems = [...findProblems(validSource)];
  if (problems.length > 0) throw createSourceError(problems);
  return validSource;
}
