import { type ReactElement, useState } from 'react';

import { LanguageSheet } from '@/components/pickers/LanguageSheet';
import { Chip } from '@/components/ui/Chip';
import { OptionCard } from '@/components/ui/OptionCard';
import { useI18n } from '@/contexts/I18nContext';

import type { FilterChipProps } from './OptionFilterChip';

export function LanguageFilterChip({
  name,
  value,
  onChange,
  ...chipProps
}: FilterChipProps<string>): ReactElement {
  const { t, getLanguageName } = useI18n();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const anyLanguageLabel = t('catalog.filters.anyLanguage');

  function selectAnyLanguage(): void {
    setIsSheetVisible(false);
    onChange(null);
  }

  return (
    <>
      <Chip
        {...chipProps}
        label={t('catalog.filters.label', { name, value: value ? getLanguageName(value) : anyLanguageLabel })}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet
        isVisible={isSheetVisible}
        title={name}
        value={value}
        heading={
          <OptionCard title={anyLanguageLabel} isSelected={value === null} onPress={selectAnyLanguage} />
        }
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
