import { useState } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { indexCardsByFront } from '@/data/indexCardsByFront';
import type { CardText } from '@/domain/card';
import { getDuplicateKey } from '@/domain/duplicateKey';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';

interface AddCardsAction {
  readonly isAdding: boolean;
  /** Adds, in one write, the cards whose front the course lacks. Resolves to false if the write fails. */
  addCards(courseId: string, cards: readonly CardText[]): Promise<boolean>;
}

export function useAddCards(): AddCardsAction {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { clock, createUuid } = useServices();
  const runDatabaseAction = useDatabaseAction();
  const [isAdding, setIsAdding] = useState(false);

  function addCards(courseId: string, cards: readonly CardText[]): Promise<boolean> {
    setIsAdding(true);
    return runDatabaseAction(async (database) => {
      const existingCards = await indexCardsByFront(await database.listCardsWithoutItems(courseId), clock);
      const newCards = cards
        .filter(({ front }) => !existingCards.has(getDuplicateKey(front)))
        .map((card) => ({ ...card, sourceKey: createUuid() }));
      await database.importCards(courseId, newCards);

      const title = database.getSnapshot().courses.find(({ id }) => id === courseId)?.title ?? '';
      if (newCards.length === 0) showToast(t('ai.generate.allDuplicates', { title }));
      else showToast(t('ai.generate.added', { count: newCards.length, title }), { tone: 'success' });
    }).finally(() => setIsAdding(false));
  }

  return { isAdding, addCards };
}
