import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` omits the button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogState {
  request: (DialogOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** Mounted hosts in mount order. Only the last one renders the dialog. */
  hostIds: string[];
}

export const useDialogStore = create<DialogState>(() => ({ request: null, hostIds: [] }));

export function isDialogOpen(): boolean {
  return useDialogStore.getState().request !== null;
}

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Resolves to true on confirmation, and to false on cancellation or replacement by another dialog. */
export function showConfirmDialog(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}

/** Returns the function that unregisters the host. */
export function registerDialogHost(hostId: string): () => void {
  useDialogStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useDialogStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
