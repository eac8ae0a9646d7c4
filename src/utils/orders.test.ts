import { createOrderSummary } from '../../test/support/orderFactories';
import { toCalendarDate } from './dates';
import { formatProductSummary, isOrderDelayed } from './orders';

const PAST_DATE = '2020-01-20';

test.each([
  ['a past ETA', { eta: PAST_DATE }, true],
  ['a past shipment ETA', { eta: '2099-01-01', nextShipmentEta: PAST_DATE }, true],
  ['an ETA of today', { eta: toCalendarDate(new Date()) }, false],
  ['no ETA', { eta: null }, false],
  ['status delivered', { eta: PAST_DATE, status: 'delivered' }, false],
  ['status cancelled', { eta: PAST_DATE, status: 'cancelled' }, false],
] as const)('isOrderDelayed for an order with %s', (_, fields, expected) => {
  expect(isOrderDelayed(createOrderSummary(fields))).toBe(expected);
});

test.each([
  [null, 0, 'No items'],
  ['Pectin', 1, 'Pectin'],
  ['Pectin', 3, 'Pectin +\u00a02\u00a0more'],
])('formatProductSummary of %s with %d lines is "%s"', (firstProductName, lineCount, expected) => {
  expect(formatProductSummary({ firstProductName, lineCount })).toBe(expected);
});
