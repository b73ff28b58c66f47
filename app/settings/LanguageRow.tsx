import { type ReactElement, useState } from 'react';

import type { LanguagePickerProps } from '@/components/pickers/LanguagePicker';
import { LanguageSheet } from '@/components/pickers/LanguageSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';
import { useI18n } from '@/contexts/I18nContext';
import type { StudyLanguage } from '@/domain/languages';

type LanguageRowProps<Language extends StudyLanguage> = LanguagePickerProps<Language> & {
  icon: IconName;
  title: string;
  value: string;
};

export function LanguageRow<Language extends StudyLanguage = StudyLanguage>({
  icon,
  title,
  ...pickerProps
}: LanguageRowProps<Language>): ReactElement {
  const { getLanguageName } = useI18n();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLanguageName(pickerProps.value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet<Language>
        {...pickerProps}
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
