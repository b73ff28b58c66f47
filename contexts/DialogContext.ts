import { createContext } from 'react';

import type { IconName } from '@/constants/icons';

import { useRequiredContext } from './useRequiredContext';

export type AlertOptions = { title: string; message?: string; icon?: IconName };

export type ConfirmOptions = AlertOptions & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type DialogValue = {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showAlert: (options: AlertOptions) => Promise<void>;
};

export const DialogContext = createContext<DialogValue | null>(null);

export function useDialog(): DialogValue {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
