import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  DialogContext,
  type AlertOptions,
  type ConfirmOptions,
  type DialogValue,
} from '@/contexts/DialogContext';

import { Dialog, type DialogProps } from './Dialog';
import { useIsTopLayer } from './modalStack';

export const ActiveDialogContext = createContext<DialogProps | undefined>(undefined);

/** Shows one dialog at a time, in the order of the requests. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly DialogProps[]>([]);

  const value = useMemo((): DialogValue => {
    function enqueueDialog(options: AlertOptions | ConfirmOptions): Promise<boolean> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const dialog: DialogProps = {
          ...options,
          onResult: (isConfirmed) => {
            setQueue((dialogs) => dialogs.filter((queuedDialog) => queuedDialog !== dialog));
            resolve(isConfirmed);
          },
        };
        setQueue((dialogs) => [...dialogs, dialog]);
      });
    }

    return {
      confirm: enqueueDialog,
      showAlert: async (options) => {
        await enqueueDialog(options);
      },
    };
  }, []);

  return (
    <DialogContext value={value}>
      <ActiveDialogContext value={queue.at(0)}>
        <DialogHost>{children}</DialogHost>
      </ActiveDialogContext>
    </DialogContext>
  );
}

/** Draws the active dialog over `children`, and hides them from screen readers, in the topmost layer. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const activeDialog = useContext(ActiveDialogContext);
  const dialog = useIsTopLayer() ? activeDialog : undefined;

  return (
    <>
      <View collapsable={false} aria-hidden={dialog !== undefined} style={styles.content}>
        {children}
      </View>
      {dialog && <Dialog key={dialog.title} {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
