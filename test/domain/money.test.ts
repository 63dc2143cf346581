import fc from 'fast-check';
import { formatAmount, parseAmount } from '../../domain/money';

test.each([
  ['USD', '12.50'],
  ['JPY', '1250'],
  ['KWD', '1.250'],
  ['ZZZ', '12.50'],
])('formats 1250 minor units of %s as %s', (currency, expected) => {
  expect(formatAmount(1250, currency)).toBe(expected);
});

test.each([
  ['19.99', 'USD', 1999],
  [' 12,5 ', 'EUR', 1250],
  ['12', 'USD', 1200],
  ['1,200', 'USD', null],
  ['12.5', 'JPY', null],
  ['-1', 'USD', null],
  ['1e3', 'USD', null],
  ['', 'USD', null],
])('parses "%s" in %s as %s', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test('parses every formatted amount back to its value', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.constantFrom('.', ','),
      (amountMinor, currency, separator) => {
        const text = formatAmount(amountMinor, currency, separator);
        expect(parseAmount(text, currency)).toBe(amountMinor);
      },
    ),
    { seed: 1 },
  );
});
