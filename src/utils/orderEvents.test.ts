import {
  createOrderEvent,
  createShipment,
  createShippingDocument,
} from '../../test/support/orderFactories';
import { formatDate } from './dates';
import { describeOrderEvent } from './orderEvents';

const EARLIER_DATE = '2027-01-16';
const LATER_DATE = '2027-01-19';

test.each([
  ['history', 'In transit'],
  ['feed', 'SO-1042 is in transit'],
] as const)('titles a status change in the %s as "%s"', (context, expected) => {
  expect(describeOrderEvent(createOrderEvent({ to: 'in_transit' }), context).title).toBe(expected);
});

test.each([
  [null, LATER_DATE, `Arrival set for ${formatDate(LATER_DATE)}`, 'blue'],
  [EARLIER_DATE, LATER_DATE, `Arrival moved to ${formatDate(LATER_DATE)}`, 'orange'],
  [LATER_DATE, EARLIER_DATE, `Arrival moved to ${formatDate(EARLIER_DATE)}`, 'blue'],
  [LATER_DATE, null, 'Arrival to be confirmed', 'orange'],
])('describes an ETA change from %s to %s', (fromEta, toEta, title, tone) => {
  const event = createOrderEvent({ kind: 'eta_changed', fromEta, toEta });

  expect(describeOrderEvent(event, 'history')).toMatchObject({ title, tone });
});

test.each([
  [
    { kind: 'eta_changed', fromEta: EARLIER_DATE, note: 'Storm' },
    `Was ${formatDate(EARLIER_DATE)} · Storm`,
  ],
  [{ kind: 'shipment_voided', shipment: createShipment({ carrierRef: null }) }, 'SO-1042-1'],
  [
    { kind: 'document_added', document: createShippingDocument({ title: 'CoA', lotNumber: 'L7' }) },
    'CoA · Lot L7',
  ],
] as const)('builds the detail of event %#', (fields, expected) => {
  expect(describeOrderEvent(createOrderEvent(fields), 'history').detail).toBe(expected);
});
