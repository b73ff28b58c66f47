import { useI18n } from '@/contexts/I18nContext';
import { isCourseSeries } from '@/domain/catalog/series';
import type { CourseMetadata } from '@/domain/course';

import { useLanguagePairText } from './useLanguagePairText';

interface CourseLabels {
  /** The series of a publisher course, or the author of a user course. */
  readonly origin: string;
  readonly languages: string;
  /** The language of the title and description. Unknown for a user course. */
  readonly textLang: string | undefined;
}

export function useCourseLabels(course: CourseMetadata & { readonly authorName?: string }): CourseLabels {
  const { t } = useI18n();
  const getLanguagePairText = useLanguagePairText();
  const { series, authorName, langFrom } = course;
  const author = authorName ? t('catalog.author', { name: authorName }) : t('catalog.anonymousAuthor');

  return {
    origin: isCourseSeries(series) ? t(`catalog.series.${series}`) : author,
    languages: getLanguagePairText(course),
    textLang: series === null ? undefined : langFrom,
  };
}
