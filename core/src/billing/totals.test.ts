import { expect, test } from 'vitest';
import { getPeriodRange } from './periods.ts';
import { linePriceSchema, taxPctSchema } from './schemas.ts';
import { computeTypedTotals } from './typedTotals.ts';

function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? error.issues[0].message : data;
}

// Binary floating point rounds the first two down.
test.each([
  ['1', '50.25', '18', '59.30'],
  ['1', '1.00', '0.5', '1.01'],
  ['3', '0,10', '0', '0.30'],
  ['1', '100', '8,875 %', '108.88'],
  ['1', '', '', '0.00'],
  ['1', '1,250', '0', undefined],
])('totals %s x %s at %s as %s', (qty, unitPrice, taxPct, expected) => {
  expect(
    computeTypedTotals({ lines: [{ qty, unitPrice }], taxPct })?.total,
  ).toBe(expected);
});

test.each([
  '1234.5',
  '1234,50',
  '1,234.50',
  '1.234,50',
  '1 234,50 zł',
  '1\u202f234,5',
  '1’234.50',
  ' £1,234.50 ',
  '01234.500',
  '١٢٣٤٫٥',
  '１２３４．５',
  1234.5,
])('reads the price %j as 1234.50', (input) => {
  expect(parseInput(linePriceSchema.shape.unitPrice, input)).toBe('1234.50');
});

test.each([
  ['12,34,567.8', '1234567.80'],
  ['1.234.567', '1234567.00'],
  [',5', '0.50'],
  ['50.', '50.00'],
  ['1,234', 'ambiguous_number'],
  ['50.000', 'ambiguous_number'],
  ['0.125', 'too_many_decimals:2'],
  [1.234, 'too_many_decimals:2'],
  ['1,2,3', 'invalid_number'],
  ['12 50', 'invalid_number'],
  ['1e3', 'invalid_number'],
  ['.', 'invalid_number'],
  ['-5', 'too_small:0'],
  ['1000000000', 'too_big:999999999.99'],
  [' ', 'required'],
])('answers the price %j with %s', (input, expected) => {
  expect(parseInput(linePriceSchema.shape.unitPrice, input)).toBe(expected);
});

test.each([
  ['2', 2],
  ['1.5', 'not_integer'],
  ['0', 'too_small:1'],
  ['10,000', 'ambiguous_number'],
])('answers the quantity %j with %s', (input, expected) => {
  expect(parseInput(linePriceSchema.shape.qty, input)).toBe(expected);
});

test('limits the tax to 30%', () => {
  expect(parseInput(taxPctSchema, '30')).toBe('30');
  expect(parseInput(taxPctSchema, '30.001')).toBe('too_big:30');
});

test.each([
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('bounds the period %s', (period, fromDate, toDate) => {
  expect(getPeriodRange(period, '2028-03-31')).toEqual({ fromDate, toDate });
});
