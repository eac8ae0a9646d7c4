import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { t } from '../../../i18n';
import type { OrderDetail } from '../../../types/orders';
import { isPastDate } from '../../../utils/orders';
import { formatQuantityInput, quantityInputSchema } from '../../../utils/quantityInput';
import { optionalTextSchema } from '../forms/textRules';

export const UNITS = ['kg', 't', 'bag', 'drum'] as const;

const lineSchema = z.object({
  productId: z.string(),
  productName: z.string(),
  productCode: z.string(),
  quantity: quantityInputSchema,
  unit: z.enum(UNITS),
});

export const orderSchema = z.object({
  lines: z.array(lineSchema).min(1, t('orderForm.linesRequired')),
  poNumber: optionalTextSchema,
  shipTo: optionalTextSchema,
  requestedDate: z
    .string()
    .nullable()
    .refine((date) => !isPastDate(date), t('orderForm.requestedDateInPast')),
});

export type OrderInput = z.input<typeof orderSchema>;
export type OrderValues = z.output<typeof orderSchema>;
export type OrderControl = Control<OrderInput, unknown, OrderValues>;

/** The PO number and the date belong to `sourceOrder` alone, so they are not copied. */
export function getDefaultOrderInput(sourceOrder?: OrderDetail): OrderInput {
  const lines = (sourceOrder?.lines ?? []).map((line) => ({
    productId: line.productId,
    productName: line.productName,
    productCode: line.productCode,
    quantity: formatQuantityInput(line.quantity),
    unit: line.unit,
  }));
  return { lines, poNumber: '', shipTo: sourceOrder?.shipTo ?? '', requestedDate: null };
}

export function getArchivedProductIds(sourceOrder?: OrderDetail): Set<string> {
  const archivedLines = sourceOrder?.lines.filter((line) => line.isProductArchived);
  return new Set(archivedLines?.map((line) => line.productId));
}
