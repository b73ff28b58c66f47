import type { CardText } from './card';
import type { CourseSeries } from './catalog/series';
import type { CourseMetadata } from './course';

type LanguagePair = Pick<CourseMetadata, 'langTo' | 'langFrom'>;

const GAP_FILL_SERIES: CourseSeries = 'grammar';

/** Back to front makes no sense if an image or a video is the prompt, or if the back only fills a gap. */
export function canReverseCourse({ cardKind, series }: Pick<CourseMetadata, 'cardKind' | 'series'>): boolean {
  return cardKind === 'text' && series !== GAP_FILL_SERIES;
}

/** Swaps the sides of `text`, whose languages are `source`, if `course` has the opposite pair. */
export function orientCardText(
  text: Partial<CardText>,
  source: LanguagePair,
  course: LanguagePair,
): Partial<CardText> {
  const { langTo, langFrom } = source;
  const isOpposite = langTo !== langFrom && course.langTo === langFrom && course.langFrom === langTo;
  return isOpposite ? { ...text, front: text.back, back: text.front } : text;
}
