import { expect, test } from 'vitest';
import { findComparisonBlock } from './comparison.ts';

/** A line that starts with `#` is a heading. */
function buildBlocks(lines) {
  return lines.map((line) => ({
    text: line.replace(/^#/, ''),
    isHeading: line.startsWith('#'),
  }));
}

test.each([
  [['#Comparison', 'None.', '', '#Findings', 'Clear.'], 1, false],
  [['#Opis', 'Bez zmian.', '#PORÓWNANIE:', ' Brak '], 3, false],
  [['#Comparison', '', ''], 1, false],
  [['#Comparison', 'CT, 2019.', 'MR, 2020.', ''], 2, true],
  [['#Comparison', 'None since the CT of 2019.'], 1, true],
])('finds the comparison in %j', (lines, blockIndex, namesStudy) => {
  expect(findComparisonBlock(buildBlocks(lines))).toEqual({
    blockIndex,
    text: lines[blockIndex],
    namesStudy,
  });
});

test('finds nothing without a Comparison heading', () => {
  expect(
    findComparisonBlock(buildBlocks(['#Findings', 'Comparison', 'None.'])),
  ).toBeUndefined();
});
