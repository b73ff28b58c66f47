import { useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import type { TranslationKey } from '@/locales';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Localised text by the schema's custom message or by zod issue code. */
  errorMessages?: Partial<Record<string, string>>;
};

const DEFAULT_ERROR_KEYS: Partial<Record<string, TranslationKey>> = {
  too_small: 'common.validation.required',
  too_big: 'common.validation.tooLong',
};

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorMessages = {},
  error,
  onChangeText,
  onBlur,
  ref,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t } = useI18n();
  const {
    field: { ref: registerInput, ...field },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  // Both the form (`setFocus`, focus on error) and the caller need the input.
  useImperativeHandle<TextInput | null, TextInput | null>(registerInput, () => inputRef.current);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  function getErrorText({ type, message = type }: FieldError): string {
    return (
      errorMessages[message] ??
      errorMessages[type] ??
      t(DEFAULT_ERROR_KEYS[type] ?? 'common.validation.invalid')
    );
  }

  return (
    <TextField
      {...textFieldProps}
      ref={inputRef}
      value={field.value ?? ''}
      error={fieldState.error ? getErrorText(fieldState.error) : error}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
