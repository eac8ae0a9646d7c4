import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { t } from '../i18n';

const MAX_INTEGER_DIGITS = 12;
const MAX_FRACTION_DIGITS = 6;
const DECIMAL_PATTERN = /^(\d*)([.,]?)(\d*)$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

type ParseResult = { quantity: string } | { errorMessage: string };

function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

/** Converts an API quantity to field text that `parseQuantityInput` reads back unchanged. */
export function formatQuantityInput(quantity: string, separator = getDecimalSeparator()): string {
  return quantity.replace('.', separator);
}

/**
 * Converts field text to an API quantity of the same scale. A comma and a point both mark decimals.
 * Text that `deviceSeparator`'s locale would read as grouped thousands is refused.
 */
export function parseQuantityInput(
  input: string,
  deviceSeparator = getDecimalSeparator(),
): ParseResult {
  const text = input.trim();
  if (!text) return { errorMessage: t('orderForm.quantity.required') };

  const [, integerDigits = '', separator, fraction = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!integerDigits && !fraction) {
    return { errorMessage: t('orderForm.quantity.invalid', { separator: deviceSeparator }) };
  }
  if (separator !== deviceSeparator && GROUPED_THOUSANDS_PATTERN.test(text)) {
    const whole = integerDigits + fraction;
    const decimal = integerDigits + deviceSeparator + fraction;
    return { errorMessage: t('orderForm.quantity.ambiguous', { whole, decimal }) };
  }

  const integer = integerDigits.replace(/^0+/, '') || '0';
  if (!/[1-9]/.test(text)) return { errorMessage: t('orderForm.quantity.zero') };
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { errorMessage: t('orderForm.quantity.tooLarge') };
  }
  if (fraction.length > MAX_FRACTION_DIGITS) {
    return { errorMessage: t('orderForm.quantity.tooPrecise', { max: MAX_FRACTION_DIGITS }) };
  }
  return { quantity: fraction ? `${integer}.${fraction}` : integer };
}

export const quantityInputSchema = z.string().transform((text, context) => {
  const result = parseQuantityInput(text);
  if ('quantity' in result) return result.quantity;
  context.addIssue({ code: 'custom', message: result.errorMessage });
  return z.NEVER;
});
