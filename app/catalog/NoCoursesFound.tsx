import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useI18n } from '@/contexts/I18nContext';
import { type CatalogFilters, EMPTY_CATALOG_FILTERS } from '@/domain/catalog/catalogQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type NoCoursesFoundProps = { filters: CatalogFilters; onChange: (filters: CatalogFilters) => void };

export function NoCoursesFound({ filters, onChange }: NoCoursesFoundProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { searchText, langFrom, langTo } = filters;
  const languageFilters = { ...EMPTY_CATALOG_FILTERS, searchText, langFrom, langTo };
  const hasOtherFilters = !shallow(filters, languageFilters);
  // The languages are cleared only when no other filter is left.
  const clearedFilters = hasOtherFilters ? languageFilters : { ...EMPTY_CATALOG_FILTERS, searchText };
  const hasOnlyLanguageFilters = !hasOtherFilters && searchText === '';
  const title = t(hasOnlyLanguageFilters ? 'catalog.empty.languageTitle' : 'catalog.empty.title');
  useAnnouncement(title);

  const generateAction: ButtonAction = {
    label: t('catalog.empty.generate'),
    icon: 'sparkles',
    onPress: () => navigation.navigate('GenerateCards', { lang: langTo ?? undefined }),
  };
  const clearAction: ButtonAction | undefined = shallow(filters, clearedFilters)
    ? undefined
    : { label: t('catalog.filters.clear'), onPress: () => onChange(clearedFilters) };

  if (hasOnlyLanguageFilters) {
    return (
      <EmptyState
        icon="sparkles"
        title={title}
        message={t('catalog.empty.languageMessage')}
        action={generateAction}
        secondaryAction={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={title}
      message={t('catalog.empty.message')}
      action={clearAction}
      secondaryAction={generateAction}
    />
  );
}
