import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import type { DraftForm } from '@/hooks/useDraftForm';

import { BottomSheet } from './ui/BottomSheet';
import { Button } from './ui/Button';

type FormSheetProps<Values extends Record<string, string>> = {
  draftForm: DraftForm<Values>;
  isVisible: boolean;
  title: string;
  submitLabel: string;
  submitTestID?: string;
  onSubmit: (values: Values) => Promise<void> | void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a submit button, which asks before it closes with unsaved changes. */
export function FormSheet<Values extends Record<string, string>>({
  draftForm: { form, discardChanges },
  submitLabel,
  submitTestID,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const { isSubmitting } = useFormState({ control: form.control });

  async function requestClose(): Promise<void> {
    if (!isSubmitting && (await discardChanges())) onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <Button
          testID={submitTestID}
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(onSubmit)}
        />
      }
    />
  );
}
