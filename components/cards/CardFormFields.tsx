import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import {
  type CardText,
  MAX_CARD_EXAMPLE_LENGTH,
  MAX_CARD_NOTE_LENGTH,
  MAX_CARD_SIDE_LENGTH,
} from '@/domain/card';
import type { UserCourse } from '@/domain/course';

import { DuplicateWarning, type DuplicateWarningProps } from './DuplicateWarning';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';

const FIELDS = {
  front: { maxLength: MAX_CARD_SIDE_LENGTH, languageKey: 'langTo', autoCapitalize: 'none' },
  back: { maxLength: MAX_CARD_SIDE_LENGTH, languageKey: 'langFrom', autoCapitalize: 'none' },
  example: { maxLength: MAX_CARD_EXAMPLE_LENGTH, languageKey: 'langTo', autoCapitalize: 'sentences' },
  note: { maxLength: MAX_CARD_NOTE_LENGTH, languageKey: 'langFrom', autoCapitalize: 'sentences' },
} as const;

type CardFormFieldsProps = Pick<DuplicateWarningProps, 'editedCardId' | 'addedCards'> & {
  form: UseFormReturn<CardText>;
  /** Without `id`, the card has no course yet and gets no duplicate warning. */
  course: Pick<UserCourse, 'langTo' | 'langFrom'> & { id?: string };
  /** With it, the return key goes to the next field and submits from the last. Without, it breaks the line. */
  onSubmit?: () => void;
};

export function CardFormFields({
  form,
  course,
  onSubmit,
  ...duplicateProps
}: CardFormFieldsProps): ReactElement {
  const { t, getLanguageName } = useI18n();
  const [hasOptionalFields, setHasOptionalFields] = useState(() =>
    form.getValues(['example', 'note']).some(Boolean),
  );
  const [autoFocusedName, setAutoFocusedName] = useState(onSubmit ? 'front' : null);

  function showOptionalFields(): void {
    setHasOptionalFields(true);
    setAutoFocusedName('example');
  }

  function getReturnKeyProps(nextName: keyof CardText | null): TextInputProps {
    if (!onSubmit) return { multiline: true };
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => (nextName ? form.setFocus(nextName) : onSubmit()),
    };
  }

  function renderField(name: keyof CardText, nextName: keyof CardText | null): ReactElement {
    const { maxLength, languageKey, autoCapitalize } = FIELDS[name];
    return (
      <FormTextField
        testID={`card-${name}-input`}
        control={form.control}
        name={name}
        label={t(`courseEditor.card.${name}`, { language: getLanguageName(course[languageKey]) })}
        lang={course[languageKey]}
        errorMessages={{ too_long: t('courseEditor.tooLong', { limit: maxLength }) }}
        autoCapitalize={autoCapitalize}
        // The keyboard would correct foreign words into the user's own language.
        autoCorrect={languageKey === 'langFrom'}
        autoFocus={name === autoFocusedName}
        {...getReturnKeyProps(nextName)}
      />
    );
  }

  return (
    <>
      {renderField('front', 'back')}
      {renderField('back', hasOptionalFields ? 'example' : null)}
      {course.id !== undefined && (
        <DuplicateWarning control={form.control} courseId={course.id} {...duplicateProps} />
      )}
      {hasOptionalFields ? (
        <>
          {renderField('example', 'note')}
          {renderField('note', null)}
        </>
      ) : (
        <Button
          label={t('courseEditor.card.showOptionalFields')}
          icon="add"
          variant="ghost"
          size="compact"
          onPress={showOptionalFields}
          style={styles.optionalFieldsButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  optionalFieldsButton: {
    alignSelf: 'flex-start',
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
