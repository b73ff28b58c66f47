import { useContext, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

import { DURATION_MS } from '@/constants/motion';

import { ActiveDialogContext, DialogHost } from './DialogProvider';
import { ModalIdContext, useModalPresentation } from './modalStack';
import { ToastHost } from './ToastProvider';

export type AppModalProps = {
  isVisible: boolean;
  /** Called when the user asks to close the modal. */
  onClose: () => void;
  /** Called after the modal has left the screen. */
  onClosed?: () => void;
  children: ReactNode;
};

export const MODAL_EXIT_DURATION_MS = DURATION_MS.fast;

/** A transparent native modal that waits for its siblings and shows dialogs and toasts above its content. */
export function AppModal({ isVisible, onClose, onClosed, children }: AppModalProps): ReactElement | null {
  const { modalId, isPresented, nativeModalProps } = useModalPresentation(isVisible, MODAL_EXIT_DURATION_MS);
  const activeDialog = useContext(ActiveDialogContext);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    if (!isPresented) return undefined;
    return (): void => notifyClosed();
  }, [isPresented]);

  // Inside a modal, Android's back button calls `onRequestClose` instead of BackHandler's listeners.
  function handleRequestClose(): void {
    if (activeDialog) activeDialog.onResult(false);
    else onClose();
  }

  if (!isPresented) return null;
  return (
    <Modal
      {...nativeModalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleRequestClose}
    >
      <ModalIdContext value={modalId}>
        <DialogHost>{children}</DialogHost>
        <ToastHost />
      </ModalIdContext>
    </Modal>
  );
}
