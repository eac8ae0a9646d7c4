import type { ApiMutation } from '../../../hooks/useApiMutation';
import { checkOnline } from '../../../services/networkToasts';
import { showConfirmDialog, type DialogOptions } from '../../../utils/dialog';

export async function confirmAndSubmit(
  mutation: ApiMutation<void>,
  dialog: DialogOptions,
  onSuccess?: () => void,
): Promise<void> {
  if (mutation.isPending || !checkOnline()) return;
  if (await showConfirmDialog(dialog)) mutation.submit(undefined, { onSuccess });
}
