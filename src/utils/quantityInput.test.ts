import { formatQuantityInput, parseQuantityInput } from './quantityInput';

test.each([
  ['12.500', '.', '12.500'],
  ['12,500', ',', '12.500'],
  ['13,75', '.', '13.75'],
  ['13,75', ',', '13.75'],
  ['13.75', ',', '13.75'],
  ['0,250', '.', '0.250'],
  ['1250,500', '.', '1250.500'],
  [',5', ',', '0.5'],
  [' 040. ', '.', '40'],
])('parses "%s" with the device separator "%s" as %s', (text, separator, quantity) => {
  expect(parseQuantityInput(text, separator)).toEqual({ quantity });
});

test.each([
  ['1,250', '.', 'Did you mean 1250 or 1.250? Enter one of these.'],
  ['1.250', ',', 'Did you mean 1250 or 1,250? Enter one of these.'],
  ['1,250.5', '.', 'Enter a quantity such as 1250 or 12.5.'],
  ['1 250', ',', 'Enter a quantity such as 1250 or 12,5.'],
  ['1e3', '.', 'Enter a quantity such as 1250 or 12.5.'],
  ['-4', '.', 'Enter a quantity such as 1250 or 12.5.'],
  ['.', '.', 'Enter a quantity such as 1250 or 12.5.'],
  ['', '.', 'Enter a quantity.'],
  ['0,000', '.', 'Enter a quantity above zero.'],
  ['1234567890123', '.', 'This quantity is too large.'],
  ['0.1234567', '.', 'Use at most 6 decimal places.'],
])('refuses "%s" with the device separator "%s"', (text, separator, errorMessage) => {
  expect(parseQuantityInput(text, separator)).toEqual({ errorMessage });
});

test.each(['.', ','])('reads a prefilled quantity back with the separator "%s"', (separator) => {
  const text = formatQuantityInput('12.500', separator);

  expect(parseQuantityInput(text, separator)).toEqual({ quantity: '12.500' });
});
