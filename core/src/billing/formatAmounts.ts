import { MONEY_DECIMALS, TAX_DECIMALS } from './totals.ts';

const formatters = new Map<string, Intl.NumberFormat>();

/** Always with two decimals, so that nothing is rounded in a currency that has fewer. */
export function formatAmount(
  amount: string,
  currency: string,
  locale: string,
): string {
  const key = locale + currency;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: MONEY_DECIMALS,
      maximumFractionDigits: MONEY_DECIMALS,
    });
  formatters.set(key, formatter);
  return formatter.format(Number(amount));
}

export function formatTaxPct(taxPct: string, locale: string): string {
  return Number(taxPct).toLocaleString(locale, {
    maximumFractionDigits: TAX_DECIMALS,
  });
}
