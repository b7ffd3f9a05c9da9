import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { addDays, getMonthStart, listMonthWeeks } from './calendarDates.ts';
import { HOUR_MS, MINUTE_MS } from './durations.ts';
import { getDayBounds, getWallClock, listInstants } from './zonedTime.ts';

describe.each([
  ['Pacific/Kiritimati', -840],
  ['America/Los_Angeles', 480],
  ['Asia/Kolkata', -330],
])('with the process in %s', (processZone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', processZone);
    expect(new Date('2026-01-15').getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test.each([
    ['Europe/London', '2026-07-01', '00:00', ['2026-06-30T23:00']],
    ['Europe/London', '2026-03-29', '01:30', []],
    [
      'Europe/London',
      '2026-10-25',
      '01:30',
      ['2026-10-25T00:30', '2026-10-25T01:30'],
    ],
    // Los Angeles skips this time.
    ['Europe/London', '2026-03-08', '02:30', ['2026-03-08T02:30']],
    ['America/Los_Angeles', '2026-03-08', '02:00', []],
    ['America/Los_Angeles', '2026-03-08', '03:00', ['2026-03-08T10:00']],
    ['Pacific/Kiritimati', '2026-01-01', '09:00', ['2025-12-31T19:00']],
    ['Asia/Kathmandu', '2026-01-01', '09:00', ['2026-01-01T03:15']],
  ])('finds the instants of %s %s %s', (timeZone, date, time, expected) => {
    expect(listInstants({ date, time }, timeZone)).toEqual(
      expected.map((text) => `${text}:00.000Z`),
    );
  });

  test.each([
    ['Europe/Warsaw', '2026-03-29', '2026-03-28T23:00', 23],
    ['Europe/Warsaw', '2026-10-25', '2026-10-24T22:00', 25],
    // These change at midnight.
    ['America/Santiago', '2024-09-08', '2024-09-08T04:00', 23],
    ['America/Santiago', '2024-04-06', '2024-04-06T03:00', 25],
    ['America/Havana', '2024-11-03', '2024-11-03T04:00', 25],
    ['Australia/Lord_Howe', '2024-10-06', '2024-10-05T13:30', 23.5],
  ])(
    'bounds the day of %s on %s',
    (timeZone, date, expectedStart, hourCount) => {
      const { start, end } = getDayBounds(date, timeZone);
      expect(start).toBe(`${expectedStart}:00.000Z`);
      expect((Date.parse(end) - Date.parse(start)) / HOUR_MS).toBe(hourCount);
    },
  );

  test('converts any minute to its wall clock and back, within its day', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        fc.integer({ min: 25_000_000, max: 35_000_000 }),
        (timeZone, epochMinutes) => {
          const instant = new Date(epochMinutes * MINUTE_MS).toISOString();
          const wallClock = getWallClock(instant, timeZone);
          const { start, end } = getDayBounds(wallClock.date, timeZone);
          expect(listInstants(wallClock, timeZone)).toContain(instant);
          expect(start <= instant && instant < end).toBe(true);
        },
      ),
    );
  });

  test('counts calendar days and months', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(getMonthStart('2026-01-31', 1)).toBe('2026-02-01');
    const weeks = listMonthWeeks('2026-03-15', 1);
    expect([weeks.length, weeks[0][0], weeks[5][6]]).toEqual([
      6,
      '2026-02-23',
      '2026-04-05',
    ]);
    expect(listMonthWeeks('2026-02-01', 0)).toHaveLength(4);
  });
});
