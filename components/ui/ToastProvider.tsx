import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, type ToastValue } from '@/contexts/ToastContext';

import { useIsTopLayer } from './modalStack';
import { Toast, type ToastProps } from './Toast';

const TOAST_DURATION_MS = 3600;
const ACTION_TOAST_DURATION_MS = 7000;

const ActiveToastContext = createContext<ToastProps | null>(null);

/** Shows one toast at a time: a new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const value = useMemo(
    (): ToastValue => ({
      showToast: (message, options) => {
        setToast({ ...options, message, onDismiss: () => setToast(null) });
        AccessibilityInfo.announceForAccessibility(message);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(toast.onDismiss, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={value}>
      <ActiveToastContext value={toast}>
        {children}
        <ToastHost />
      </ActiveToastContext>
    </ToastContext>
  );
}

/** Draws the active toast while its layer is the topmost one. */
export function ToastHost(): ReactElement | null {
  const toast = useContext(ActiveToastContext);
  const isTopLayer = useIsTopLayer();
  return toast && isTopLayer ? <Toast key={toast.message} {...toast} /> : null;
}
