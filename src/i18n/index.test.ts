import { t } from '.';

// Hermes has no Intl.PluralRules.
jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
  throw new TypeError('Intl.PluralRules is not a constructor');
});

test.each([
  [1, 'bag'],
  [2, 'bags'],
])('pluralizes a count of %i without Intl.PluralRules', (count, expected) => {
  expect(t('common.units.bag', { count })).toBe(expected);
});

test('does not HTML-escape interpolated values', () => {
  expect(t('common.actions.clearField', { label: 'Q&A' })).toBe('Clear Q&A');
});
