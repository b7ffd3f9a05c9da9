import { calendarDateSchema } from '../time/calendarDates.ts';
import { foldText } from './foldText.ts';

type DatePart = 'day' | 'month' | 'year';

/** How a locale writes a date in digits. */
export interface DateLayout {
  parts: DatePart[];
  separator: string;
  /** Folded abbreviations, January first: the locale's twelve, then the English ones. */
  monthPrefixes: string[];
}

const ISO_PARTS: DatePart[] = ['year', 'month', 'day'];
const SAMPLE_DATE = { year: '1987', month: '11', day: '23' };

function listMonthPrefixes(locale: string): string[] {
  const formatter = new Intl.DateTimeFormat(locale, {
    month: 'short',
    timeZone: 'UTC',
  });
  return Array.from({ length: 12 }, (_, monthIndex) =>
    foldText(formatter.format(Date.UTC(2000, monthIndex))).slice(0, 3),
  );
}

export function buildDateLayout(locale: string): DateLayout {
  const sample = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone: 'UTC',
  }).format(new Date(Object.values(SAMPLE_DATE).join('-')));
  return {
    parts: [...ISO_PARTS].sort(
      (a, b) => sample.indexOf(SAMPLE_DATE[a]) - sample.indexOf(SAMPLE_DATE[b]),
    ),
    separator: /[./-]/.exec(sample)?.[0] ?? '/',
    monthPrefixes: [locale, 'en'].flatMap(listMonthPrefixes),
  };
}

/** Writes `YYYY-MM-DD` in the layout. Any other text is returned unchanged. */
export function formatTypedDate(date: string, layout: DateLayout): string {
  if (!calendarDateSchema.safeParse(date).success) return date;
  const values = date.split('-');
  return layout.parts
    .map((part) => values[ISO_PARTS.indexOf(part)])
    .join(layout.separator);
}

function assembleDate(values: string[], parts: DatePart[]): string | null {
  const date = ISO_PARTS.map((part) =>
    values[parts.indexOf(part)]?.padStart(2, '0'),
  ).join('-');
  return calendarDateSchema.safeParse(date).data ?? null;
}

function parseEightDigits(digits: string, parts: DatePart[]): string | null {
  const pattern = parts.map((part) => (part === 'year' ? '(....)' : '(..)'));
  const [, ...values] = new RegExp(pattern.join('')).exec(digits) ?? [];
  return assembleDate(values, parts);
}

/**
 * Returns `YYYY-MM-DD`, or null. It reads the layout's order with any separator
 * or none, a date that starts with its year, and a month's name. It never swaps
 * day and month, and never guesses the century of a two-digit year.
 */
export function parseTypedDate(
  text: string,
  layout: DateLayout,
): string | null {
  const foldedText = foldText(text).replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const numbers: string[] = foldedText.match(/\d+/g) ?? [];
  const [firstNumber = ''] = numbers;
  const startsWithYear = firstNumber.length === 4;
  const monthName = /\p{L}{3,}/u.exec(foldedText)?.[0];
  if (monthName) {
    const index = layout.monthPrefixes.indexOf(monthName.slice(0, 3));
    if (index < 0 || numbers.length !== 2) return null;
    return assembleDate(
      [`${(index % 12) + 1}`, ...numbers],
      startsWithYear ? ['month', 'year', 'day'] : ['month', 'day', 'year'],
    );
  }
  if (numbers.length === 1 && firstNumber.length === 8) {
    return (
      parseEightDigits(firstNumber, layout.parts) ??
      parseEightDigits(firstNumber, ISO_PARTS)
    );
  }
  return numbers.length === 3
    ? assembleDate(numbers, startsWithYear ? ISO_PARTS : layout.parts)
    : null;
}
