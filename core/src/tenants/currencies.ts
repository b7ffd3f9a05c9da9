import countryToCurrency from 'country-to-currency';

const currencyByCountry: Record<string, string> = countryToCurrency;

/** ISO 3166-1 alpha-2. */
export const COUNTRY_CODES = Object.keys(currencyByCountry);

/** ISO 4217. */
export const CURRENCY_CODES = [
  ...new Set(Object.values(currencyByCountry)),
].sort();

export function getDefaultCurrency(country: string | undefined): string {
  return currencyByCountry[country ?? ''] ?? 'USD';
}
