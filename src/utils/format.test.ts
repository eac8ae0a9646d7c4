import {
  formatBadgeCount,
  formatFileSize,
  formatQuantity,
  getInitials,
  joinDetails,
} from './format';

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [98_304, '96 KB'],
  [1_048_575, '1 MB'],
  [1_258_291, '1.2 MB'],
  [10_485_760, '10 MB'],
])('formatFileSize formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['12.500', 't', '12.500 t'],
  ['9007199254740993.1', 'kg', '9007199254740993.1 kg'],
  ['1', 'bag', '1 bag'],
  ['40', 'bag', '40 bags'],
  ['1.0', 'drum', '1.0 drums'],
] as const)('formatQuantity formats %s %s as %s', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});

test.each([
  ['Ana Silva', 'AS'],
  ['  ana  de la  cruz ', 'AC'],
  ['김민준', '김'],
  ['𠮷田 Taro', '𠮷T'],
  ['', ''],
])('getInitials of "%s" is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('formatBadgeCount caps the count at 99', () => {
  expect(formatBadgeCount(100)).toBe('99+');
});

test('joinDetails omits empty parts', () => {
  expect(joinDetails('9 Jan', null, '', false, 'PO 1')).toBe('9 Jan · PO 1');
});
