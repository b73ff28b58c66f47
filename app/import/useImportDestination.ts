import { useCallback, useState } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { splitAtLength } from '@/data/import/fitCardText';
import type { PreviewCard } from '@/data/import/importPreview';
import { ImportTask } from '@/data/import/ImportTask';
import { countExistingCards, type ImportDestination } from '@/data/import/saveImport';
import { type CourseFields, MAX_COURSE_TITLE_LENGTH, type UserCourse } from '@/domain/course';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useProfile } from '@/hooks/useProfile';
import { useUserData } from '@/hooks/useUserData';

export interface DestinationSelection {
  readonly destination: ImportDestination;
  readonly ownCourses: readonly UserCourse[];
  /** Undefined if the cards go to a new course. */
  readonly selectedCourse: UserCourse | undefined;
  readonly newCourseFields: CourseFields;
  /** How many of the cards the selected course already has. 0 until they have been counted. */
  readonly existingCount: number;
  selectDestination(destination: ImportDestination): void;
}

function createTitleFromFileName(fileName: string): string {
  const baseName = fileName
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .trim();
  return splitAtLength(baseName, MAX_COURSE_TITLE_LENGTH)[0];
}

export function useImportDestination(
  initialCourseId: string | undefined,
  fileName: string | null,
  cards: readonly PreviewCard[],
): DestinationSelection {
  const { t } = useI18n();
  const { clock } = useServices();
  const { database } = useUserStores();
  const { nativeLang, targetLang } = useProfile();
  const ownCourses = useUserData((state) => state.courses).filter(({ kind }) => kind === 'own');
  const [selectedCourseId, setSelectedCourseId] = useState(initialCourseId);
  const [newCourseFields, setNewCourseFields] = useState<CourseFields>({
    title: createTitleFromFileName(fileName ?? '') || t('import.destination.defaultTitle'),
    description: '',
    langFrom: nativeLang,
    langTo: targetLang,
  });

  const selectedCourse = ownCourses.find(({ id }) => id === selectedCourseId);
  const loadExistingCount = useCallback(
    async () =>
      selectedCourseId ? countExistingCards(database, selectedCourseId, cards, new ImportTask(clock)) : 0,
    [cards, clock, database, selectedCourseId],
  );
  const { data: existingCount = 0 } = useAsyncResult(loadExistingCount);

  return {
    destination: selectedCourse
      ? { kind: 'existing', courseId: selectedCourse.id }
      : { kind: 'new', fields: newCourseFields },
    ownCourses,
    selectedCourse,
    newCourseFields,
    existingCount: selectedCourse ? existingCount : 0,
    selectDestination(destination) {
      setSelectedCourseId(destination.kind === 'existing' ? destination.courseId : undefined);
      if (destination.kind === 'new') setNewCourseFields(destination.fields);
    },
  };
}
