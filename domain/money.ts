import { code as findCurrency } from 'currency-codes';

const DEFAULT_DECIMAL_COUNT = 2;
const AMOUNT_PATTERN = /^(\d{1,9})(?:[.,](\d+))?$/;

/** Returns the number of decimals of `currency` in ISO 4217. */
function getDecimalCount(currency: string): number {
  return findCurrency(currency)?.digits ?? DEFAULT_DECIMAL_COUNT;
}

/** Formats amountMinor in major units, such as `12.50`. */
export function formatAmount(
  amountMinor: number,
  currency: string,
  decimalSeparator = '.',
): string {
  const decimalCount = getDecimalCount(currency);
  return (amountMinor / 10 ** decimalCount)
    .toFixed(decimalCount)
    .replace('.', decimalSeparator);
}

/**
 * Converts major units with a decimal point or comma to minor units. Returns
 * null for more decimals than `currency` has, so `1,200` is never read as 1.20.
 */
export function parseAmount(text: string, currency: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, units, decimals = ''] = match;
  const decimalCount = getDecimalCount(currency);
  return decimals.length <= decimalCount
    ? Number(units + decimals.padEnd(decimalCount, '0'))
    : null;
}
