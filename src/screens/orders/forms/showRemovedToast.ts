import { t } from '../../../i18n';
import { showInfoToast } from '../../../utils/toast';

export function showRemovedToast(onUndo: () => void): void {
  showInfoToast(t('orderForm.lineRemoved'), {
    action: { label: t('common.actions.undo'), onPress: onUndo },
  });
}
