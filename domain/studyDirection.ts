import type { CourseSeries } from './catalog/series';
import type { CourseMetadata } from './course';

const GAP_FILL_SERIES: CourseSeries = 'grammar';

/** Back to front makes no sense if an image or a video is the prompt, or if the back only fills a gap. */
export function canReverseCourse({ cardKind, series }: Pick<CourseMetadata, 'cardKind' | 'series'>): boolean {
  return cardKind === 'text' && series !== GAP_FILL_SERIES;
}
