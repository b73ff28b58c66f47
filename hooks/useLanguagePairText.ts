import { useI18n } from '@/contexts/I18nContext';
import type { CourseFields } from '@/domain/course';

/** Returns a function that names a course's languages, the one being learned first: "Spanish – English". */
export function useLanguagePairText(): (course: Pick<CourseFields, 'langTo' | 'langFrom'>) => string {
  const { getLanguageName } = useI18n();
  return ({ langTo, langFrom }) => [...new Set([langTo, langFrom])].map(getLanguageName).join(' – ');
}
