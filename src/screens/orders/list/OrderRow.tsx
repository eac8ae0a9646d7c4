import { memo, type ReactElement } from 'react';

import { StripedRow } from '../../../components/StripedRow';
import { t } from '../../../i18n';
import type { OrderSummary } from '../../../types/orders';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { formatProductSummary, getStatusPill } from '../../../utils/orders';
import { describeOrderArrival } from '../arrival';

/** Adds the "PO" prefix unless the customer's number already has it. */
function formatPoNumber(poNumber: string): string {
  return /^PO[^a-z]/i.test(poNumber) ? poNumber : t('orders.po', { po: poNumber });
}

interface OrderRowProps {
  order: OrderSummary;
  showsCompany: boolean;
  onOpen: (orderId: string) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  showsCompany,
  onOpen,
}: OrderRowProps): ReactElement {
  const arrival = describeOrderArrival(order);
  return (
    <StripedRow
      title={order.number}
      pill={getStatusPill(order.status)}
      summary={joinDetails(showsCompany && order.company.name, formatProductSummary(order))}
      caption={joinDetails(
        formatDate(order.orderDate),
        order.poNumber && formatPoNumber(order.poNumber),
      )}
      highlight={arrival?.text}
      highlightTone={arrival?.tone}
      onPress={() => onOpen(order.id)}
    />
  );
});
