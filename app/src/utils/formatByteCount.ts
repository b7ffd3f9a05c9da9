import { getLocale } from './dateFormats.ts';

const UNITS = ['B', 'KB', 'MB', 'GB'];

const formatters = new Map<string, Intl.NumberFormat>();

/** In multiples of 1,024, as the stated limits are. */
export function formatByteCount(byteCount: number): string {
  const locale = getLocale();
  const formatter =
    formatters.get(locale) ??
    new Intl.NumberFormat(locale, { maximumSignificantDigits: 3 });
  formatters.set(locale, formatter);
  const unitIndex = Math.min(
    Math.floor(Math.log2(Math.max(1, byteCount)) / 10),
    UNITS.length - 1,
  );
  return `${formatter.format(byteCount / 1024 ** unitIndex)}\u00a0${UNITS[unitIndex]}`;
}
