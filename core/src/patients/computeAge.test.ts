import { expect, test } from 'vitest';
import { computeAge } from './computeAge.ts';

test.each([
  ['1961-04-23', '2027-04-22', 65, 'years'],
  ['1961-04-23', '2027-04-23', 66, 'years'],
  ['2000-02-29', '2027-02-28', 26, 'years'],
  ['2000-02-29', '2027-03-01', 27, 'years'],
  ['2025-01-08', '2027-01-07', 23, 'months'],
  ['2026-12-20', '2027-01-07', 18, 'days'],
  ['2027-01-07', '2027-01-07', 0, 'days'],
])('gives birthDate %s on %s the age %i %s', (birthDate, date, count, unit) => {
  expect(computeAge(birthDate, date)).toEqual({ count, unit });
});
