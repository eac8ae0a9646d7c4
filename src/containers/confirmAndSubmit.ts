import type { ApiMutation } from '../hooks/useApiMutation';
import { checkOnline } from '../services/networkToasts';
import { showConfirmDialog, type DialogOptions } from '../utils/dialog';

/** Asks only when the write can start: online, and with no earlier one pending. */
export async function confirmAndSubmit<Result>(
  mutation: ApiMutation<Result>,
  dialog: DialogOptions,
  onSuccess?: () => void,
): Promise<void> {
  if (mutation.isPending || !checkOnline()) return;
  if (await showConfirmDialog(dialog)) mutation.submit(undefined, { onSuccess });
}
