import type { Tone } from '../constants/theme';
import { t } from '../i18n';
import type { OrderStatus, OrderSummary, Shipment } from '../types/orders';
import { toCalendarDate } from './dates';

export const OPEN_STATUSES: OrderStatus[] = [
  'received',
  'confirmed',
  'in_production',
  'shipped',
  'in_transit',
];

const TONE_BY_STATUS: Record<OrderStatus, Tone> = {
  received: 'neutral',
  confirmed: 'blue',
  in_production: 'orange',
  shipped: 'purple',
  in_transit: 'sky',
  delivered: 'green',
  cancelled: 'red',
};

export function getStatusLabel(status: OrderStatus): string {
  return t(`orders.status.${status}`);
}

export function getStatusTone(status: OrderStatus): Tone {
  return TONE_BY_STATUS[status];
}

/** The props of a `Pill`. */
export function getStatusPill(status: OrderStatus): { label: string; tone: Tone } {
  return { label: getStatusLabel(status), tone: getStatusTone(status) };
}

export function isOrderOpen(order: Pick<OrderSummary, 'status'>): boolean {
  return OPEN_STATUSES.includes(order.status);
}

export function isPastDate(date: string | null): boolean {
  return date !== null && date < toCalendarDate(new Date());
}

export function isOrderDelayed(order: OrderSummary): boolean {
  return isOrderOpen(order) && (isPastDate(order.eta) || isPastDate(order.nextShipmentEta));
}

export function isShipmentDelayed(shipment: Pick<Shipment, 'eta' | 'deliveredAt'>): boolean {
  return shipment.deliveredAt === null && isPastDate(shipment.eta);
}

/** "Waxy Maize Starch + 2 more" */
export function formatProductSummary({
  firstProductName,
  lineCount,
}: Pick<OrderSummary, 'firstProductName' | 'lineCount'>): string {
  if (!firstProductName) return t('orders.noItems');
  if (lineCount <= 1) return firstProductName;
  return t('orders.productSummary', { name: firstProductName, count: lineCount - 1 });
}

/** The carrier's reference, which is the name on delivery papers, or else the shipment's number. */
export function getShipmentName(shipment: Pick<Shipment, 'carrierRef' | 'number'>): string {
  return shipment.carrierRef ?? shipment.number;
}
