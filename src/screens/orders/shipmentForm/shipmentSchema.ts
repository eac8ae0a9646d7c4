import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { t } from '../../../i18n';
import { formatQuantityInput, quantityInputSchema } from '../../../utils/quantityInput';
import { optionalTextSchema } from '../forms/textRules';
import { getRemainingQuantity, type ShipmentTarget } from './shipmentQuantities';

export const MODES = ['truck', 'ship'] as const;

function createCoordinateSchema(limit: number): z.ZodType<number | null, string> {
  const message = t('shipments.coordinateRange', { limit });
  return z
    .string()
    .trim()
    .regex(/^(-?\d+([.,]\d+)?)?$/, message)
    .transform((text) => (text ? Number(text.replace(',', '.')) : null))
    .refine((degrees) => Math.abs(degrees ?? 0) <= limit, message);
}

const destinationSchema = z
  .object({
    name: optionalTextSchema,
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) === (lng === null)) return;
    const path = [lat === null ? 'lat' : 'lng'];
    context.addIssue({ code: 'custom', path, message: t('shipments.coordinateMissing') });
  });

const lotSchema = z.object({
  orderLineId: z.string(),
  quantity: quantityInputSchema,
  lotNumber: optionalTextSchema,
  bestBefore: z.string().nullable(),
});

export const shipmentSchema = z.object({
  mode: z.enum(MODES),
  carrierRef: optionalTextSchema,
  eta: z.string().nullable(),
  destination: destinationSchema,
  lines: z.array(lotSchema),
  note: optionalTextSchema,
});

export type ShipmentInput = z.input<typeof shipmentSchema>;
export type ShipmentValues = z.output<typeof shipmentSchema>;
export type ShipmentControl = Control<ShipmentInput, unknown, ShipmentValues>;
type LotInput = z.input<typeof lotSchema>;

export function createLotInput(orderLineId: string, quantity: string | null): LotInput {
  return {
    orderLineId,
    quantity: formatQuantityInput(quantity ?? ''),
    lotNumber: '',
    bestBefore: null,
  };
}

function getDefaultLots(target: ShipmentTarget): LotInput[] {
  if (target.shipment) {
    return target.shipment.lines.map(({ orderLineId, quantity, lotNumber, bestBefore }) => ({
      ...createLotInput(orderLineId, quantity),
      lotNumber: lotNumber ?? '',
      bestBefore,
    }));
  }
  return target.order.lines.flatMap((orderLine) => {
    const remainingQuantity = getRemainingQuantity(target, orderLine);
    return remainingQuantity ? [createLotInput(orderLine.id, remainingQuantity)] : [];
  });
}

/** A new shipment takes its mode and destination from another one of the order. */
export function getDefaultShipmentInput(target: ShipmentTarget): ShipmentInput {
  const { order, shipment } = target;
  const template = shipment ?? order.shipments.at(-1);
  return {
    mode: template?.mode ?? 'truck',
    carrierRef: shipment?.carrierRef ?? '',
    eta: shipment?.eta ?? null,
    destination: {
      name: (template ? template.destination.name : order.shipTo) ?? '',
      lat: String(template?.destination.lat ?? ''),
      lng: String(template?.destination.lng ?? ''),
    },
    lines: getDefaultLots(target),
    note: '',
  };
}
