import { useCallback, useState } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import type { UserDatabase } from '@/data/userDatabase';
import { type Correction, createCorrectionCard } from '@/domain/ai/chat';
import { getDuplicateKey } from '@/domain/duplicateKey';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

interface CorrectionCard {
  readonly isSaved: boolean;
  readonly isSaving: boolean;
  saveCard(): Promise<void>;
}

function findOwnCourseId(database: UserDatabase, title: string): string | undefined {
  return database.getSnapshot().courses.find((course) => course.kind === 'own' && course.title === title)?.id;
}

/** Saves `correction` into the user's corrections course for `lang`, which it creates on first use. */
export function useCorrectionCard(correction: Correction, lang: string, nativeLang: string): CorrectionCard {
  const { t, getLanguageName } = useI18n();
  const { showToast } = useToast();
  const runDatabaseAction = useDatabaseAction();
  const [isSaving, setIsSaving] = useState(false);
  const title = t('ai.correction.setTitle', { language: getLanguageName(lang) });
  const sourceKey = getDuplicateKey(correction.text);

  const queryIsSaved = useCallback(
    async (database: UserDatabase) => {
      const courseId = findOwnCourseId(database, title);
      return courseId !== undefined && (await database.countExistingSourceKeys(courseId, [sourceKey])) > 0;
    },
    [title, sourceKey],
  );

  async function addCard(database: UserDatabase): Promise<void> {
    const courseId =
      findOwnCourseId(database, title) ??
      (await database.createCourse({ title, description: '', langTo: lang, langFrom: nativeLang }));
    await database.importCards(courseId, [{ ...createCorrectionCard(correction), sourceKey }]);
  }

  async function saveCard(): Promise<void> {
    setIsSaving(true);
    if (await runDatabaseAction(addCard))
      showToast(t('courseEditor.card.addedTo', { title }), { tone: 'success' });
    setIsSaving(false);
  }

  return { isSaved: useDatabaseQuery(queryIsSaved).data ?? false, isSaving, saveCard };
}
