import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '../i18n';
import { showConfirmDialog } from '../utils/dialog';

export function confirmDiscard(): Promise<boolean> {
  return showConfirmDialog({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}

/**
 * Asks before a screen with unsaved changes is removed by a button, a gesture or Android back.
 * Call the returned `disableGuard` before navigating away after a successful save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): { disableGuard: () => void } {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabled.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
