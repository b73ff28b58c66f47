import { createContext, useContext, useEffect, useId } from 'react';
import { create } from 'zustand';

// iOS lets a view controller present one modal at a time, and a presented modal covers every other
// view. This module tracks the presented modals, so that a modal waits for its sibling's dismissal and
// dialogs and toasts are drawn inside the topmost one.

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

/** Returns true while no modal covers the calling component. */
export function useIsTopLayer(): boolean {
  const modalId = useContext(ModalIdContext);
  return useModalStack(({ modalIds }) => modalIds.at(-1) === modalId);
}

/** `isPresented` turns true once no sibling is presented, and false `exitDurationMs` after `isVisible`. */
export function useModalPresentation(
  isVisible: boolean,
  exitDurationMs: number,
): { modalId: string; isPresented: boolean } {
  const modalId = useId();
  const parentModalId = useContext(ModalIdContext);
  const isPresented = useModalStack(({ modalIds }) => modalIds.includes(modalId));
  const shouldPresent = useModalStack(({ modalIds }) => isVisible && modalIds.at(-1) === parentModalId);

  useEffect(() => {
    if (shouldPresent) pushModal(modalId, parentModalId);
  }, [shouldPresent, modalId, parentModalId]);

  useEffect(() => {
    if (isVisible || !isPresented) return undefined;
    const timer = setTimeout(() => removeModal(modalId), exitDurationMs);
    return (): void => clearTimeout(timer);
  }, [isVisible, isPresented, modalId, exitDurationMs]);

  useEffect(() => (): void => removeModal(modalId), [modalId]);

  return { modalId, isPresented };
}
