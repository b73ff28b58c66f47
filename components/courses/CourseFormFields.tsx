import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { type CourseFields, MAX_COURSE_DESCRIPTION_LENGTH, MAX_COURSE_TITLE_LENGTH } from '@/domain/course';

import { LanguageField } from '@/components/pickers/LanguageField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';

type CourseFormFieldsProps = {
  control: Control<CourseFields>;
  hasDescription?: boolean;
  autoFocus?: boolean;
};

export function CourseFormFields({
  control,
  hasDescription = false,
  autoFocus = false,
}: CourseFormFieldsProps): ReactElement {
  const { t } = useI18n();
  const { value: langTo, onChange: setLangTo } = useController({ control, name: 'langTo' }).field;
  const { value: langFrom, onChange: setLangFrom } = useController({ control, name: 'langFrom' }).field;

  function swapLanguages(): void {
    setLangTo(langFrom);
    setLangFrom(langTo);
  }

  return (
    <>
      <FormTextField
        testID="course-title-input"
        control={control}
        name="title"
        label={t('courseEditor.course.title')}
        placeholder={t('courseEditor.course.titlePlaceholder')}
        errorMessages={{
          required: t('courseEditor.course.titleRequired'),
          too_long: t('courseEditor.tooLong', { limit: MAX_COURSE_TITLE_LENGTH }),
        }}
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <View style={styles.languagePair}>
        <View style={styles.languageFields}>
          <LanguageField label={t('courseEditor.course.langTo')} value={langTo} onChange={setLangTo} />
          <LanguageField label={t('courseEditor.course.langFrom')} value={langFrom} onChange={setLangFrom} />
        </View>
        <IconButton
          icon="swap-vertical"
          variant="tinted"
          accessibilityLabel={t('courseEditor.course.swapLanguages')}
          onPress={swapLanguages}
          style={styles.swapButton}
        />
      </View>
      {hasDescription && (
        <FormTextField
          control={control}
          name="description"
          label={t('courseEditor.course.description')}
          placeholder={t('courseEditor.course.descriptionPlaceholder')}
          errorMessages={{ too_long: t('courseEditor.tooLong', { limit: MAX_COURSE_DESCRIPTION_LENGTH }) }}
          multiline
          style={styles.description}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  languagePair: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  languageFields: { flex: 1, gap: SPACING.md },
  // Offsets the first field's label, so that the button is centred between the two controls.
  swapButton: { marginTop: SPACING.xl },
  description: { minHeight: 88 },
});
