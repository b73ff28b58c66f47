import { useCallback, type ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { indexCardsByFront } from '@/data/indexCardsByFront';
import type { CardText } from '@/domain/card';
import { getDuplicateKey } from '@/domain/duplicateKey';
import { useAsyncResult } from '@/hooks/useAsyncResult';

import { Banner } from '@/components/ui/Banner';

export type DuplicateWarningProps = {
  control: Control<CardText>;
  courseId: string;
  /** The card being edited, which is not its own duplicate. */
  editedCardId?: string;
  /** The cards added since the form opened. The course is indexed only once, because it may be large. */
  addedCards?: readonly CardText[];
};

export function DuplicateWarning({
  control,
  courseId,
  editedCardId,
  addedCards = [],
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useI18n();
  const { clock } = useServices();
  const { database } = useUserStores();
  const loadIndex = useCallback(
    async () => indexCardsByFront(await database.listCardsWithoutItems(courseId), clock, editedCardId),
    [clock, courseId, database, editedCardId],
  );
  const { data: cardsByKey } = useAsyncResult(loadIndex);

  const key = getDuplicateKey(useWatch({ control, name: 'front' }));
  const duplicate = addedCards.find((card) => getDuplicateKey(card.front) === key) ?? cardsByKey?.get(key);
  if (!duplicate) return null;
  return (
    <Banner
      testID="duplicate-warning"
      tone="warning"
      icon="copy-outline"
      message={t('courseEditor.card.duplicate', { back: duplicate.back })}
    />
  );
}
