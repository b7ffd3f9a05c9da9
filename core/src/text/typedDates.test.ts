import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildDateLayout,
  formatTypedDate,
  parseTypedDate,
} from './typedDates.ts';

test.each([
  ['en-GB', '03/04/1961'],
  ['en-US', '04/03/1961'],
  ['en-CA', '1961-04-03'],
  ['pl-PL', '03.04.1961'],
])('writes 3 April 1961 in %s as %s', (locale, expected) => {
  expect(formatTypedDate('1961-04-03', buildDateLayout(locale))).toBe(expected);
});

test.each([
  ['3/4/1961', 'en-GB', '1961-04-03'],
  ['3/4/1961', 'en-US', '1961-03-04'],
  [' 3.4.1961 r.', 'pl-PL', '1961-04-03'],
  ['03 04 1961', 'en-GB', '1961-04-03'],
  ['03041961', 'en-GB', '1961-04-03'],
  ['19610403', 'en-GB', '1961-04-03'],
  ['20121203', 'en-GB', '2012-12-03'],
  ['1961-04-03', 'en-US', '1961-04-03'],
  ['１９６１年４月３日', 'en-GB', '1961-04-03'],
  ['3rd April 1961', 'en-GB', '1961-04-03'],
  ['Sept 3, 1961', 'en-GB', '1961-09-03'],
  ['03-APR-1961', 'pl-PL', '1961-04-03'],
  ['3 października 1961', 'pl-PL', '1961-10-03'],
  ['29/02/2000', 'en-GB', '2000-02-29'],
  ['29/02/1900', 'en-GB', null],
  ['04/23/1961', 'en-GB', null],
  ['03/04/61', 'en-GB', null],
  ['03/04/196', 'en-GB', null],
  ['3 Smarch 1961', 'en-GB', null],
  ['', 'en-GB', null],
])('parses %j in %s as %s', (text, locale, expected) => {
  expect(parseTypedDate(text, buildDateLayout(locale))).toBe(expected);
});

test.each(['en-GB', 'en-US', 'en-CA', 'pl-PL'])(
  'parses every date that it formats in %s, with or without separators',
  async (locale) => {
    const layout = buildDateLayout(locale);
    const instants = fc.date({
      min: new Date('1900-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    });
    await fc.assert(
      fc.property(instants, (instant) => {
        const date = instant.toISOString().slice(0, 10);
        for (const text of [formatTypedDate(date, layout), date]) {
          expect(parseTypedDate(text, layout)).toBe(date);
          expect(parseTypedDate(text.replace(/\D/g, ''), layout)).toBe(date);
        }
      }),
    );
  },
);
