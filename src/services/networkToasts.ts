import { onlineManager } from '@tanstack/react-query';

import { t } from '../i18n';
import { showErrorToast, showOfflineToast, type HideToast } from '../utils/toast';
import { getErrorMessage } from './api/errorMessage';

/** Guards an action that needs the server: when offline, shows the offline toast and returns false. */
export function checkOnline(): boolean {
  const isOnline = onlineManager.isOnline();
  if (!isOnline) {
    showOfflineToast();
  }
  return isOnline;
}

export function showRetryToast(error: unknown, retry: () => void): HideToast {
  return showErrorToast(getErrorMessage(error), {
    action: { label: t('common.actions.retry'), onPress: retry },
  });
}
