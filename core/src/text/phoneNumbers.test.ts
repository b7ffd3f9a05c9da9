import { expect, test } from 'vitest';
import { parsePhoneNumber } from './phoneNumbers.ts';

test.each([
  ['601 234 567', 'PL', '+48601234567'],
  ['0048 601-234-567', 'PL', '+48601234567'],
  ['(+48) 601 234 567', 'GB', '+48601234567'],
  ['\u202a+48\u00a0601\u00a0234\u00a0567\u202c', null, '+48601234567'],
  ['020 7946 0018', 'GB', '+442079460018'],
  ['+44 (0)20 7946 0018', 'US', '+442079460018'],
  ['(213) 373-4253', 'US', '+12133734253'],
  ['601 234 567', null, null],
  ['12', 'PL', null],
  ['call me', 'PL', null],
  ['(213) 373-4253 ext. 12', 'US', null],
])('parses %j in %s as %s', (text, country, expected) => {
  expect(parsePhoneNumber(text, country)).toBe(expected);
});
