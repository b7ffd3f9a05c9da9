import { expect, test } from 'vitest';
import { compareDrafts } from './compareDrafts.ts';

const formatSegments = (segments) =>
  segments
    .map(({ text, isDifferent }) => (isDifferent ? `{${text}}` : text))
    .join('');

test('marks only the words that the other version lacks', () => {
  const { local, server } = compareDrafts(
    '<p>None. CT of 2025.</p><h2>Findings</h2><p>Clear.</p>',
    '<p>None.</p><h2>Findings</h2><p>A small nodule.</p><p>Clear.</p>',
  );
  expect(formatSegments(local)).toBe('None. {CT of 2025.\n}Findings\nClear.');
  expect(formatSegments(server)).toBe(
    'None.\nFindings\n{A small nodule.\n}Clear.',
  );
});

test('distinguishes an exponent from a digit', () => {
  const { local, server } = compareDrafts(
    '<p>ADC 10<sup>3</sup></p>',
    '<p>ADC 103</p>',
  );
  expect(formatSegments(local)).toBe('ADC {10³}');
  expect(formatSegments(server)).toBe('ADC {103}');
});

test('shortens unchanged text to the context of a difference', () => {
  const { local } = compareDrafts(
    '<p>1 2 3 4 5 6 7 8 left</p>',
    '<p>1 2 3 4 5 6 7 8 right</p>',
  );
  expect(formatSegments(local)).toBe('… 3 4 5 6 7 8 {left}');
});

test('shows unrelated long texts whole', () => {
  const { local, server } = compareDrafts('a '.repeat(2000), 'b '.repeat(2000));
  expect(local).toEqual([
    { text: 'a '.repeat(2000).trim(), isDifferent: true },
  ]);
  expect(server).toEqual([
    { text: 'b '.repeat(2000).trim(), isDifferent: true },
  ]);
});
