import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useI18n } from '@/contexts/I18nContext';

import { CARD_FILTERS, type CardFilter } from './cardFilters';

type FilterChipsProps = {
  value: CardFilter;
  onChange: (filter: CardFilter) => void;
  /** Undefined until the cards have loaded. */
  matchesByFilter: Record<CardFilter, readonly unknown[]> | undefined;
};

export function FilterChips({ value, onChange, matchesByFilter }: FilterChipsProps): ReactElement {
  const { t, formatNumber } = useI18n();

  return (
    <ChipGroup isScrollable>
      {CARD_FILTERS.map((filter) => {
        const name = t(`cardBrowser.filters.${filter}`);
        return (
          <Chip
            key={filter}
            testID={`filter-${filter}`}
            label={matchesByFilter ? `${name} · ${formatNumber(matchesByFilter[filter].length)}` : name}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipGroup>
  );
}
