import { t } from '../../../i18n';
import type { OrderStatus, OrderSummary } from '../../../types/orders';
import type { DialogOptions } from '../../../utils/dialog';
import { getStatusLabel } from '../../../utils/orders';

export function buildStatusDialog(order: OrderSummary, status: OrderStatus): DialogOptions {
  const values = { number: order.number, company: order.company.name };
  if (status === 'cancelled') {
    return {
      title: t('orders.statusSheet.cancelTitle', values),
      message: t('orders.statusSheet.cancelMessage', values),
      confirmLabel: t('orders.statusSheet.cancelConfirm'),
      cancelLabel: t('orders.statusSheet.cancelKeep'),
      isDestructive: true,
    };
  }
  const messageKey = status === 'delivered' ? 'confirmDelivery' : 'confirmMessage';
  return {
    title: t('orders.statusSheet.confirmTitle', { status: getStatusLabel(status) }),
    message: t(`orders.statusSheet.${messageKey}`, values),
    confirmLabel: t('orders.statusSheet.confirm'),
  };
}
