import type { ReactElement } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import type { CardWithReviewItem } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';

import { CardStatus } from './CardStatus';

type BrowserCardRowProps = {
  entry: CardWithReviewItem;
  course: UserCourse;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
};

export function BrowserCardRow({ entry, isSelected, ...rowProps }: BrowserCardRowProps): ReactElement {
  return (
    <CardRow
      {...rowProps}
      card={entry.card}
      accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      isHighlighted={isSelected === true}
      leading={isSelected !== undefined && <SelectionMark isSelected={isSelected} shape="square" />}
      status={<CardStatus reviewItem={entry.reviewItem} />}
    />
  );
}
