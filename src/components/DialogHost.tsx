import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  closeDialog,
  registerDialogHost,
  useDialogStore,
  type DialogOptions,
} from '../utils/dialog';
import { Dialog } from './Dialog';
import { ModalWindow } from './ModalWindow';

/** Registers a host, and returns the open dialog while that host is the topmost one. */
function useHostedDialog(): DialogOptions | null {
  const hostId = useId();
  useEffect(() => registerDialogHost(hostId), [hostId]);
  return useDialogStore((state) => (state.hostIds.at(-1) === hostId ? state.request : null));
}

export function DialogHost(): ReactElement | null {
  const dialog = useHostedDialog();
  if (!dialog) return null;
  return (
    <ModalWindow accessibilityLabel={dialog.title} onRequestClose={() => closeDialog(false)}>
      <Dialog {...dialog} />
    </ModalWindow>
  );
}

/**
 * Draws dialogs over the content of an open modal. A second native modal would be unsafe: iOS
 * ignores the dismissal of a modal whose child modal is still closing.
 */
export function InlineDialogHost({ children }: { children: ReactNode }): ReactElement {
  const dialog = useHostedDialog();
  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog && (
        <View role="dialog" aria-modal aria-label={dialog.title} style={StyleSheet.absoluteFill}>
          <Dialog {...dialog} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
