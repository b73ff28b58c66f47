import { useState, type ReactElement } from 'react';

import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { useI18n } from '@/contexts/I18nContext';
import type { StudyLanguage } from '@/domain/languages';

import type { LanguagePickerProps } from './LanguagePicker';
import { LanguageSheet } from './LanguageSheet';

type LanguageFieldProps<Language extends StudyLanguage> = LanguagePickerProps<Language> &
  Pick<SelectFieldProps, 'label' | 'error' | 'isDisabled' | 'style'>;

export function LanguageField<Language extends StudyLanguage = StudyLanguage>({
  label,
  error,
  isDisabled,
  style,
  ...pickerProps
}: LanguageFieldProps<Language>): ReactElement {
  const { t, getLanguageName } = useI18n();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        valueText={pickerProps.value ? getLanguageName(pickerProps.value) : undefined}
        placeholder={t('common.languagePicker.placeholder')}
        error={error}
        isDisabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <LanguageSheet<Language>
        {...pickerProps}
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
