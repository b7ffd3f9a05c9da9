import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasDisplacedRow, mergeRowsInPlace } from './rowOrder.ts';

const buildRows = (ids, version = 1) => [...ids].map((id) => ({ id, version }));

test('updates shown rows, keeps removed ones, appends a page and withholds insertions', () => {
  const rows = mergeRowsInPlace(buildRows('abc'), buildRows('xcad', 2));
  expect(rows.map(({ id, version }) => id + version)).toEqual([
    'a2',
    'b1',
    'c2',
    'd2',
  ]);
});

test('never moves or repeats a row', async () => {
  const rowsArbitrary = fc.shuffledSubarray(buildRows('abcdefgh'));
  await fc.assert(
    fc.property(rowsArbitrary, rowsArbitrary, (shownRows, latestRows) => {
      const rows = mergeRowsInPlace(shownRows, latestRows);
      expect(rows.slice(0, shownRows.length)).toEqual(shownRows);
      expect(new Set(rows).size).toBe(rows.length);
    }),
  );
});

test.for([
  ['abc', false],
  ['a', false],
  ['b', true],
  ['xab', true],
])('ab becoming %s displaces a row: %s', ([ids, expected]) => {
  expect(hasDisplacedRow(buildRows('ab'), buildRows(ids))).toBe(expected);
});
