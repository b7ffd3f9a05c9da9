import { expect, test } from 'vitest';
import { parseTypedTime } from './typedTimes.ts';

test.each([
  ['14:30', '14:30'],
  ['9.05', '09:05'],
  ['0905', '09:05'],
  ['130', '01:30'],
  ['00:00', '00:00'],
  ['2:30\u202fPM', '14:30'],
  ['02:30p', '14:30'],
  ['2 p.m.', '14:00'],
  ['12:15 am', '00:15'],
  ['12pm', '12:00'],
])('parses %s as %s', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

test.each(['', '9', '10', '10:1', '24:00', '10:60', '13:00 pm', '0:30 am'])(
  'rejects "%s"',
  (text) => expect(parseTypedTime(text)).toBeNull(),
);
