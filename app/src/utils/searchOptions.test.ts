import { expect, test } from 'vitest';
import { listTimezoneOptions } from './regions.ts';
import { searchOptions } from './searchOptions.ts';

test.for([
  ['CET', 'PL', 'Europe/Warsaw'],
  ['bst', 'GB', 'Europe/London'],
  ['UTC', 'GB', 'Europe/London'],
  ['EST', 'US', 'America/New_York'],
  ['GMT-06:00', 'US', 'America/Chicago'],
  ['utc +5:30', 'IN', 'Asia/Kolkata'],
  ['+5:45', 'GB', 'Asia/Kathmandu'],
  ['kiev', 'PL', 'Europe/Kyiv'],
  [' krakow ', 'US', 'Europe/Warsaw'],
  ['', 'PL', 'Europe/Warsaw'],
])(
  'ranks first, for the query %j in %s, the time zone %s',
  ([query, country, expected]) => {
    expect(searchOptions(listTimezoneOptions(country), query)[0].value).toBe(
      expected,
    );
  },
);
