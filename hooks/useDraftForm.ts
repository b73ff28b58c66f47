import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useUserStores } from '@/contexts/StoresContext';
import type { DraftTarget } from '@/stores/draftStore';

import { useConfirmDiscard } from './useConfirmDiscard';

type TextValues = Record<string, string>;

interface DraftFormOptions<Values extends TextValues> {
  readonly schema: z.ZodType<Values, Values>;
  readonly initialValues: Values;
  /** Null keeps no draft. */
  readonly draftTarget: DraftTarget | null;
}

export interface DraftForm<Values extends TextValues> {
  readonly form: UseFormReturn<Values>;
  /** Whether the form started from a stored draft that has not been discarded since. */
  readonly isDraftRestored: boolean;
  /** Returns the fields of `values` that differ from the initial values. */
  pickChanges(values: Values): Partial<Values>;
  removeDraft(): void;
  /** Asks first if the form is edited or `hasOtherInput` is true. Resolves to false if the user declines. */
  discardChanges(hasOtherInput?: boolean): Promise<boolean>;
}

/** A validated form whose edits are stored as a draft until `removeDraft` or `discardChanges`. */
export function useDraftForm<Values extends TextValues>({
  schema,
  initialValues,
  draftTarget,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const confirmDiscard = useConfirmDiscard();
  const drafts = useUserStores().draftStore.getState();
  const [restoredDraft, setRestoredDraft] = useState(() => draftTarget && drafts.getDraft(draftTarget));
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...restoredDraft?.changes } as DefaultValues<Values>,
  });

  function pickChanges(values: Values): Partial<Values> {
    const changedEntries = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);
    return Object.fromEntries(changedEntries) as Partial<Values>;
  }

  function removeDraft(): void {
    if (draftTarget) drafts.removeDraft(draftTarget);
    setRestoredDraft(null);
  }

  async function discardChanges(hasOtherInput = false): Promise<boolean> {
    const hasInput = hasOtherInput || Object.keys(pickChanges(form.getValues())).length > 0;
    const isConfirmed = !hasInput || (await confirmDiscard());
    if (isConfirmed) removeDraft();
    return isConfirmed;
  }

  const saveDraft = useEffectEvent((values: Values) => {
    if (draftTarget) drafts.saveDraft(draftTarget, pickChanges(values));
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') saveDraft(values);
        },
      }),
    [form],
  );

  return { form, isDraftRestored: Boolean(restoredDraft), pickChanges, removeDraft, discardChanges };
}
