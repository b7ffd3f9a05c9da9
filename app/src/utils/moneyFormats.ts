import { formatAmount } from '@sagitta/core/billing/formatAmounts.ts';
import { getLocale } from './dateFormats.ts';

export function formatMoney(amount: string, currency: string): string {
  return formatAmount(amount, currency, getLocale());
}

/** A decimal string with the user's decimal separator, for a text field. */
export function formatDecimalInput(decimal: string): string {
  const usesComma = (0.5).toLocaleString(getLocale()).includes(',');
  return usesComma ? decimal.replace('.', ',') : decimal;
}
