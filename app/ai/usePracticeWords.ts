import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { listPracticeWords } from '@/data/listPracticeWords';
import type { UserDatabase } from '@/data/userDatabase';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Empty while loading, and for a null `lang`. */
export function usePracticeWords(lang: string | null): string[] {
  const { clock } = useServices();
  const queryWords = useCallback(
    async (database: UserDatabase) =>
      lang === null ? [] : listPracticeWords(database, lang, clock.getTime()),
    [lang, clock],
  );
  return useDatabaseQuery(queryWords).data ?? [];
}
