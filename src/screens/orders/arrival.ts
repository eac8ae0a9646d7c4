import type { Tone } from '../../constants/theme';
import { t } from '../../i18n';
import type { OrderSummary, Shipment } from '../../types/orders';
import { formatDate } from '../../utils/dates';
import { isOrderDelayed, isPastDate, isShipmentDelayed } from '../../utils/orders';

interface Arrival {
  text: string;
  tone?: Tone;
}

function describeEta(eta: string | null, isDelayed: boolean): Arrival {
  if (!eta) return { text: t('orders.etaUnknown') };
  const date = formatDate(eta);
  if (isDelayed) return { text: t('orders.delayedSince', { date }), tone: 'orange' };
  return { text: t('orders.eta', { date }) };
}

function describeDelivery(deliveredAt: string): Arrival {
  return { text: t('orders.deliveredOn', { date: formatDate(deliveredAt) }) };
}

export function getOrderEta(order: OrderSummary): string | null {
  return order.eta ?? order.nextShipmentEta;
}

/** Returns the ETA of a shipment that is overdue while the order's own ETA is not. */
export function getOverdueShipmentEta(order: OrderSummary): string | null {
  return isOrderDelayed(order) && !isPastDate(getOrderEta(order)) ? order.nextShipmentEta : null;
}

/** Returns null for a cancelled order, and for an imported one without a delivery date. */
export function describeOrderArrival(order: OrderSummary): Arrival | null {
  if (order.status === 'cancelled') return null;
  if (order.status === 'delivered') {
    return order.deliveredAt ? describeDelivery(order.deliveredAt) : null;
  }
  return describeEta(getOverdueShipmentEta(order) ?? getOrderEta(order), isOrderDelayed(order));
}

export function describeShipmentArrival(shipment: Shipment): Arrival {
  if (shipment.deliveredAt) return describeDelivery(shipment.deliveredAt);
  return describeEta(shipment.eta, isShipmentDelayed(shipment));
}
