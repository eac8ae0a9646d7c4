import { getExcessQuantity, sumQuantities } from './quantityMath';

test.each([
  [[], '0'],
  [['0.1', '0.2'], '0.3'],
  [['7.500', '5'], '12.500'],
  [['999999999999.999999', '0.000001'], '1000000000000.000000'],
])('sums %j to %s', (quantities, expected) => {
  expect(sumQuantities(quantities)).toBe(expected);
});

test.each([
  ['12.500', '5', '7.500'],
  ['12.55', '12.5', '0.05'],
  ['12.5', '12.500', null],
  ['9', '10', null],
])('the excess of %s over %s is %s', (quantity, limit, expected) => {
  expect(getExcessQuantity(quantity, limit)).toBe(expected);
});
