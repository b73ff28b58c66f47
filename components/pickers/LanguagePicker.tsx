import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OptionCard } from '@/components/ui/OptionCard';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { STUDY_LANGUAGES, type StudyLanguage } from '@/domain/languages';
import { searchLanguages } from '@/locales/searchLanguages';

export type LanguagePickerProps<Language extends StudyLanguage> = {
  value: string | null | undefined;
  onChange: (language: NoInfer<Language>) => void;
  /** Defaults to STUDY_LANGUAGES. */
  languages?: readonly Language[];
  /** Listed first, in this order. Defaults to the initial `value`. */
  pinnedLanguages?: readonly string[];
  /** Shown above the search field, except during a search, when the results need the space. */
  heading?: ReactNode;
};

export function LanguagePicker<Language extends StudyLanguage = StudyLanguage>({
  value,
  onChange,
  languages = STUDY_LANGUAGES as readonly StudyLanguage[] as readonly Language[],
  pinnedLanguages,
  heading,
}: LanguagePickerProps<Language>): ReactElement {
  const { t, locale } = useI18n();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that a row does not move when it is selected.
  const [initialPinnedLanguages] = useState(pinnedLanguages ?? (value ? [value] : []));
  const options = useMemo(
    () => searchLanguages({ languages, locale, query, pinnedLanguages: initialPinnedLanguages }),
    [languages, locale, query, initialPinnedLanguages],
  );

  return (
    <FlashList
      data={options}
      extraData={value}
      keyExtractor={(option) => option.language}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item: { language, name, endonym } }) => (
        <OptionCard
          title={name}
          description={endonym === name ? undefined : endonym}
          descriptionLang={language}
          accessibilityLabel={name}
          isSelected={language === value}
          onPress={() => onChange(language)}
          style={styles.option}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {query === '' && heading}
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('common.languagePicker.search')}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="language"
          title={t('common.languagePicker.emptyTitle')}
          message={t('common.languagePicker.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  option: { minHeight: 62, marginBottom: SPACING.sm, paddingVertical: SPACING.sm },
});
