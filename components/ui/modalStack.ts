import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { Platform, type ModalProps } from 'react-native';
import { create } from 'zustand';

// iOS lets a view controller present one modal at a time, and a presented modal covers every other
// view. This module tracks the presented modals, so that a modal waits for its sibling's dismissal and
// dialogs and toasts are drawn inside the topmost one.

/** Bounds the wait for `onDismiss`, so that a lost event cannot block every later modal. */
const DISMISSAL_TIMEOUT_MS = 1000;

const useModalStack = create<{ modalIds: readonly string[] }>(() => ({ modalIds: [] }));

/** The id of the enclosing modal; undefined outside any modal. */
export const ModalIdContext = createContext<string | undefined>(undefined);

function pushModal(modalId: string, parentModalId: string | undefined): void {
  useModalStack.setState((state) =>
    state.modalIds.at(-1) === parentModalId ? { modalIds: [...state.modalIds, modalId] } : state,
  );
}

function removeModal(modalId: string): void {
  useModalStack.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}

function startTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** Returns true while no modal covers the calling component. */
export function useIsTopLayer(): boolean {
  const modalId = useContext(ModalIdContext);
  return useModalStack(({ modalIds }) => modalIds.at(-1) === modalId);
}

type ModalPresentation = {
  modalId: string;
  /** Turns true once no sibling is presented, and false once the modal has left the screen. */
  isPresented: boolean;
  nativeModalProps: Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'>;
};

/** The modal stays presented for `exitDurationMs` after `isVisible` turns false. */
export function useModalPresentation(isVisible: boolean, exitDurationMs: number): ModalPresentation {
  const modalId = useId();
  const parentModalId = useContext(ModalIdContext);
  const isPresented = useModalStack(({ modalIds }) => modalIds.includes(modalId));
  const shouldPresent = useModalStack(({ modalIds }) => isVisible && modalIds.at(-1) === parentModalId);
  // iOS dismisses a view controller asynchronously, and meanwhile refuses to present another.
  const [controllerStatus, setControllerStatus] = useState<'none' | 'shown' | 'dismissing'>('none');

  const finishDismissal = useCallback(() => {
    removeModal(modalId);
    setControllerStatus('none');
  }, [modalId]);

  useEffect(() => {
    if (shouldPresent) pushModal(modalId, parentModalId);
  }, [shouldPresent, modalId, parentModalId]);

  useEffect(() => {
    if (controllerStatus === 'dismissing') return startTimer(finishDismissal, DISMISSAL_TIMEOUT_MS);
    if (isVisible || !isPresented) return undefined;
    if (controllerStatus === 'shown')
      return startTimer(() => setControllerStatus('dismissing'), exitDurationMs);
    return startTimer(finishDismissal, exitDurationMs);
  }, [isVisible, isPresented, controllerStatus, exitDurationMs, finishDismissal]);

  useEffect(() => (): void => removeModal(modalId), [modalId]);

  return {
    modalId,
    isPresented,
    nativeModalProps:
      Platform.OS === 'ios'
        ? {
            visible: controllerStatus !== 'dismissing',
            onShow: () => setControllerStatus('shown'),
            onDismiss: finishDismissal,
          }
        : {},
  };
}
