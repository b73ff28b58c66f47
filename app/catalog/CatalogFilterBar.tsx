import type { ReactElement } from 'react';

import { SeriesArtwork } from '@/components/catalog/SeriesArtwork';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { LevelBadge } from '@/components/ui/LevelBadge';
import { useI18n } from '@/contexts/I18nContext';
import { COURSE_ORIGINS } from '@/domain/catalog/catalogEntry';
import type { CatalogFilters } from '@/domain/catalog/catalogQuery';
import { COURSE_SERIES } from '@/domain/catalog/series';
import { CEFR_LEVELS } from '@/domain/level';

import { LanguageFilterChip } from './LanguageFilterChip';
import { OptionFilterChip } from './OptionFilterChip';

type CatalogFilterBarProps = {
  filters: CatalogFilters;
  isDisabled: boolean;
  onChange: (changes: Partial<CatalogFilters>) => void;
};

export function CatalogFilterBar({ filters, isDisabled, onChange }: CatalogFilterBarProps): ReactElement {
  const { t } = useI18n();

  return (
    <ChipGroup isScrollable>
      <LanguageFilterChip
        testID="filter-lang-to"
        name={t('catalog.filters.langTo')}
        value={filters.langTo}
        isDisabled={isDisabled}
        onChange={(langTo) => onChange({ langTo })}
      />
      <OptionFilterChip
        testID="filter-level"
        name={t('common.level')}
        options={CEFR_LEVELS.map((level) => ({
          value: level,
          label: t(`common.levels.${level}.name`),
          leading: <LevelBadge level={level} />,
        }))}
        value={filters.level}
        isDisabled={isDisabled}
        onChange={(level) => onChange({ level })}
      />
      <OptionFilterChip
        testID="filter-series"
        name={t('catalog.filters.series')}
        options={COURSE_SERIES.map((series) => ({
          value: series,
          label: t(`catalog.series.${series}`),
          leading: <SeriesArtwork series={series} size={36} />,
        }))}
        value={filters.series}
        isDisabled={isDisabled}
        onChange={(series) => onChange({ series })}
      />
      <OptionFilterChip
        testID="filter-price"
        name={t('catalog.filters.price')}
        options={[
          { value: false, label: t('catalog.free') },
          { value: true, label: t('catalog.premium') },
        ]}
        value={filters.premium}
        isDisabled={isDisabled}
        onChange={(premium) => onChange({ premium })}
      />
      <OptionFilterChip
        testID="filter-source"
        name={t('catalog.filters.source')}
        options={COURSE_ORIGINS.map((source) => ({ value: source, label: t(`catalog.sources.${source}`) }))}
        value={filters.source}
        isDisabled={isDisabled}
        onChange={(source) => onChange({ source })}
      />
      <Chip
        testID="filter-kids"
        label={t('catalog.kids')}
        icon={filters.isKidsOnly ? 'checkmark' : 'happy-outline'}
        isSelected={filters.isKidsOnly}
        isDisabled={isDisabled}
        onPress={() => onChange({ isKidsOnly: !filters.isKidsOnly })}
      />
      <LanguageFilterChip
        testID="filter-lang-from"
        name={t('catalog.filters.langFrom')}
        value={filters.langFrom}
        isDisabled={isDisabled}
        onChange={(langFrom) => onChange({ langFrom })}
      />
    </ChipGroup>
  );
}
