import { t } from '../../i18n';
import type { ApiClient } from '../api/client';
import type { Inquiry, NewInquiry } from '../api/inquiries';
import { fetchOrder } from '../api/orders';
import { fetchProduct } from '../api/products';

const FIELD_LABEL_KEYS = {
  type: 'inquiries.correction.type',
  subject: 'inquiries.form.subject',
  productId: 'inquiries.form.product',
  orderId: 'inquiries.form.order',
  orderLineId: 'inquiries.claim.orderLine',
  category: 'inquiries.claim.category',
  lotNumber: 'inquiries.claim.lotNumber',
} as const;

type FieldName = keyof typeof FIELD_LABEL_KEYS;

function getChangedFields(request: NewInquiry, stored: Inquiry): FieldName[] {
  // The server replaces an empty subject with the product's name.
  const values = { ...request, subject: request.subject || stored.subject };
  const fieldNames = Object.keys(FIELD_LABEL_KEYS) as FieldName[];
  return fieldNames.filter((name) => (values[name] ?? '') !== (stored[name] ?? ''));
}

async function fetchDisplayValues(
  api: ApiClient,
  { type, subject, productId, orderId, orderLineId, category, lotNumber }: NewInquiry,
): Promise<Record<FieldName, string | undefined>> {
  const product = productId ? await fetchProduct(api, productId) : undefined;
  const order = orderId ? await fetchOrder(api, orderId) : undefined;
  return {
    type: t(`inquiries.typeNames.${type}`),
    subject,
    productId: product?.name,
    orderId: order?.number,
    orderLineId: order?.lines.find(({ id }) => id === orderLineId)?.productName,
    category: category ? t(`inquiries.categories.${category}`) : undefined,
    lotNumber,
  };
}

/** Lists the fields of `request` that differ from `stored`, as a message. Undefined if none do. */
export async function describeCorrections(
  api: ApiClient,
  request: NewInquiry,
  stored: Inquiry,
): Promise<string | undefined> {
  const changedFields = getChangedFields(request, stored);
  if (changedFields.length === 0) return undefined;

  const displayValues = await fetchDisplayValues(api, request);
  const lines = changedFields.map((name) =>
    t('inquiries.correction.field', {
      label: t(FIELD_LABEL_KEYS[name]),
      value: displayValues[name] || t('inquiries.correction.none'),
    }),
  );
  return [t('inquiries.correction.heading'), ...lines].join('\n');
}
