import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Request, Response } from 'express';

/** A string is text. `decimal` is an exact amount, such as `143.00`. */
export type CsvCell = string | number | { decimal: string } | null;
export type CsvRow = CsvCell[];

interface CsvFile {
  fileName: string;
  header: string[];
  rows: AsyncIterable<CsvRow> | Iterable<CsvRow>;
}

/**
 * Text that a spreadsheet would alter and that `escape_formulas` doesn't cover:
 * 007, 1E5, 12.10, 12/2026, 1-2-26, a long number, or a formula after white space.
 */
const CONVERTIBLE_TEXT_PATTERN =
  /^(0\d+|\d{12,}|\d+[e/.,-]\d+|\d{1,2}([/.-]\d+){2})$|^[ \n]\s*[=+@-]/i;

/** Streams a CSV file that Excel opens correctly in the caller's locale. */
export async function sendCsv(
  response: Response,
  { fileName, header, rows }: CsvFile,
): Promise<void> {
  const hasDecimalComma = usesDecimalComma(response.req);
  const formatDecimal = (text: string): string =>
    hasDecimalComma ? text.replace('.', ',') : text;
  const stringifier = stringify({
    // Without the BOM, Excel reads the file in the system's legacy code page.
    bom: true,
    header: true,
    columns: header.map((title, index) => ({ key: `${index}`, header: title })),
    delimiter: hasDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: {
      string: (text) =>
        CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text,
      number: (value) => formatDecimal(`${value}`),
      object(cell) {
        const value = formatDecimal(cell.decimal as string);
        // A cell's own options cost more than the rest of its row.
        return value.startsWith('-')
          ? { value, escape_formulas: false }
          : value;
      },
    },
  });
  await pipeline(rows, stringifier, response.attachment(fileName));
}

/** Where the decimal separator is a comma, Excel splits columns at semicolons. */
function usesDecimalComma(request: Request): boolean {
  const [languageTag = ''] = request.acceptsLanguages();
  const locale = /^[a-z]{2,3}(-[a-z]{2})?\b/i.exec(languageTag)?.[0] ?? 'en';
  return (0.5).toLocaleString(locale).includes(',');
}
