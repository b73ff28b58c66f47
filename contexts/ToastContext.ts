import { createContext } from 'react';

import type { Tone } from '@/constants/theme';

import { useRequiredContext } from './useRequiredContext';

export type ToastOptions = { tone?: Tone; action?: { label: string; onPress: () => void } };

export type ToastValue = { showToast: (message: string, options?: ToastOptions) => void };

export const ToastContext = createContext<ToastValue | null>(null);

export function useToast(): ToastValue {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
