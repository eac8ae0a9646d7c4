// Exact arithmetic on non-negative decimal strings. A result has the largest scale of its operands.

function getScale(quantity: string): number {
  return quantity.split('.')[1]?.length ?? 0;
}

function convertToScaledInteger(quantity: string, scale: number): bigint {
  return BigInt(quantity.replace('.', '') + '0'.repeat(scale - getScale(quantity)));
}

function formatScaledInteger(value: bigint, scale: number): string {
  const digits = value.toString().padStart(scale + 1, '0');
  return scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

export function sumQuantities(quantities: readonly string[]): string {
  const scale = Math.max(0, ...quantities.map(getScale));
  const total = quantities.reduce((sum, value) => sum + convertToScaledInteger(value, scale), 0n);
  return formatScaledInteger(total, scale);
}

/** Returns `quantity` minus `limit`, or null when `quantity` does not exceed `limit`. */
export function getExcessQuantity(quantity: string, limit: string): string | null {
  const scale = Math.max(getScale(quantity), getScale(limit));
  const difference = convertToScaledInteger(quantity, scale) - convertToScaledInteger(limit, scale);
  return difference > 0n ? formatScaledInteger(difference, scale) : null;
}

/** Compares values, so "12.5" equals "12.500". */
export function isSameQuantity(first: string, second: string): boolean {
  const scale = Math.max(getScale(first), getScale(second));
  return convertToScaledInteger(first, scale) === convertToScaledInteger(second, scale);
}
