import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { StudyLanguage } from '@/domain/languages';

import { LanguagePicker, type LanguagePickerProps } from './LanguagePicker';

type LanguageSheetProps<Language extends StudyLanguage> = LanguagePickerProps<Language> & {
  isVisible: boolean;
  onClose: () => void;
  title: string;
};

export function LanguageSheet<Language extends StudyLanguage = StudyLanguage>({
  isVisible,
  onClose,
  title,
  onChange,
  ...pickerProps
}: LanguageSheetProps<Language>): ReactElement {
  function selectLanguage(language: Language): void {
    onChange(language);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={title} isScrollable={false}>
      <LanguagePicker<Language> {...pickerProps} onChange={selectLanguage} />
    </BottomSheet>
  );
}
