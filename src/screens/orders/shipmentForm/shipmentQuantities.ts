import type { OrderDetail, OrderLine, Shipment, ShipmentLine } from '../../../types/orders';
import { getExcessQuantity, sumQuantities } from '../../../utils/quantityMath';

type LineQuantity = Pick<ShipmentLine, 'orderLineId' | 'quantity'>;

/** The order, and the shipment that the form corrects, if any. */
export interface ShipmentTarget {
  order: OrderDetail;
  shipment?: Shipment;
}

export interface ExcessLine {
  orderLine: OrderLine;
  totalQuantity: string;
}

function sumLineQuantities(lines: readonly LineQuantity[], orderLine: OrderLine): string {
  const matchingLines = lines.filter((line) => line.orderLineId === orderLine.id);
  return sumQuantities(matchingLines.map((line) => line.quantity));
}

function getOtherShipmentLines({ order, shipment }: ShipmentTarget): ShipmentLine[] {
  return order.shipments.filter(({ id }) => id !== shipment?.id).flatMap(({ lines }) => lines);
}

/** What the other shipments leave of `orderLine`, or null when they cover it. */
export function getRemainingQuantity(target: ShipmentTarget, orderLine: OrderLine): string | null {
  const shippedQuantity = sumLineQuantities(getOtherShipmentLines(target), orderLine);
  return getExcessQuantity(orderLine.quantity, shippedQuantity);
}

/** The order lines whose shipped total `lines` raise to more than the ordered quantity. */
export function findExcessLines(
  target: ShipmentTarget,
  lines: readonly LineQuantity[],
): ExcessLine[] {
  const storedLines = target.order.shipments.flatMap((shipment) => shipment.lines);
  const nextLines = [...getOtherShipmentLines(target), ...lines];
  return target.order.lines
    .map((orderLine) => ({ orderLine, totalQuantity: sumLineQuantities(nextLines, orderLine) }))
    .filter(
      ({ orderLine, totalQuantity }) =>
        getExcessQuantity(totalQuantity, orderLine.quantity) !== null &&
        getExcessQuantity(totalQuantity, sumLineQuantities(storedLines, orderLine)) !== null,
    );
}
