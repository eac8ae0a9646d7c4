import { t } from '../../../i18n';
import { showConfirmDialog } from '../../../utils/dialog';
import { formatQuantity } from '../../../utils/format';
import type { ExcessLine } from './shipmentQuantities';

const MAX_LISTED_LINE_COUNT = 3;

function describeExcess({ orderLine, totalQuantity }: ExcessLine): string {
  return t('shipments.excess.line', {
    name: orderLine.productName,
    total: formatQuantity(totalQuantity, orderLine.unit),
    ordered: formatQuantity(orderLine.quantity, orderLine.unit),
  });
}

export function confirmExcess(excessLines: ExcessLine[]): Promise<boolean> {
  const sentences = excessLines.slice(0, MAX_LISTED_LINE_COUNT).map(describeExcess);
  const unlistedCount = excessLines.length - sentences.length;
  if (unlistedCount > 0) sentences.push(t('shipments.excess.more', { count: unlistedCount }));
  return showConfirmDialog({
    title: t('shipments.excess.title'),
    message: sentences.join('\n'),
    confirmLabel: t('shipments.excess.confirm'),
    cancelLabel: t('shipments.excess.cancel'),
  });
}
