import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { LanguageField } from '@/components/LanguageField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useI18n } from '@/contexts/I18nContext';
import { type CourseFields, MAX_COURSE_TITLE_LENGTH } from '@/domain/course';

export function NewCourseFields({ control }: { control: Control<CourseFields> }): ReactElement {
  const { t } = useI18n();
  const { field: langTo } = useController({ control, name: 'langTo' });
  const { field: langFrom } = useController({ control, name: 'langFrom' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('import.destination.titleLabel')}
        maxLength={MAX_COURSE_TITLE_LENGTH}
        returnKeyType="done"
      />
      <LanguageField
        label={t('import.destination.frontLanguage')}
        value={langTo.value}
        onChange={langTo.onChange}
      />
      <LanguageField
        label={t('import.destination.backLanguage')}
        value={langFrom.value}
        onChange={langFrom.onChange}
      />
    </>
  );
}
