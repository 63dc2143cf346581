import type { TFunction } from 'i18next';
import { formatAmount } from '../../domain/money';

export function formatMoney(
  t: TFunction,
  amountMinor: number,
  currency: string,
): string {
  const separator = t('common.decimalSeparator');
  return `${formatAmount(amountMinor, currency, separator)} ${currency}`;
}
