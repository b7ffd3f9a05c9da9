// Conversions between instants and the clock of a time zone, independent of the
// device's zone. dayjs computes them in UTC, with offsets from Intl. Its timezone
// plugin shifts a time that the device's own zone skips, and reads offsets through
// formatToParts, which Hermes on iOS mislabels after a zone name such as "GMT+2".
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { addDays, DATE_FORMAT } from './calendarDates.ts';
import { getPortableZoneName } from './getPortableZoneName.ts';

dayjs.extend(utc);

/** ISO 8601, or ms since the epoch. */
type Instant = string | number;

export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: getPortableZoneName(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function getUtcOffsetMs(instant: Dayjs, timeZone: string): number {
  const wholeSecondMs = instant.unix() * 1000;
  const [month, day, year, hour, minute, second] =
    getFormatter(timeZone).format(wholeSecondMs).match(/\d+/g) ?? [];
  // For h23, Hermes on Android requests ICU's cycle of 1 to 24.
  const time = `${hour === '24' ? '00' : hour}:${minute}:${second}`;
  return Date.parse(`${year}-${month}-${day}T${time}Z`) - wholeSecondMs;
}

export function getWallClock(instant: Instant, timeZone: string): WallClock {
  const utcTime = dayjs.utc(instant);
  const wallTime = utcTime.add(getUtcOffsetMs(utcTime, timeZone), 'ms');
  return { date: wallTime.format(DATE_FORMAT), time: wallTime.format('HH:mm') };
}

export function getZonedDate(instant: Instant, timeZone: string): string {
  return getWallClock(instant, timeZone).date;
}

/** Reads `wallClock` with the offset before, then after, any clock change near it. */
function applyAdjacentOffsets(
  { date, time }: WallClock,
  timeZone: string,
): [string, string] {
  const wallTime = dayjs.utc(`${date}T${time}:00Z`);
  const applyOffsetAt = (dayCount: number): string =>
    wallTime
      .subtract(getUtcOffsetMs(wallTime.add(dayCount, 'day'), timeZone), 'ms')
      .toISOString();
  return [applyOffsetAt(-1), applyOffsetAt(1)];
}

/**
 * The instants at which the clocks of `timeZone` show `wallClock`, in order:
 * none for a time that a clock change skips, and two for one that it repeats.
 */
export function listInstants(wallClock: WallClock, timeZone: string): string[] {
  return [...new Set(applyAdjacentOffsets(wallClock, timeZone))].filter(
    (instant) => {
      const { date, time } = getWallClock(instant, timeZone);
      return date === wallClock.date && time === wallClock.time;
    },
  );
}

/** Picks the first of a repeated time, and moves a skipped time forward with the clocks. */
export function resolveWallClock(
  wallClock: WallClock,
  timeZone: string,
): string {
  return (
    listInstants(wallClock, timeZone)[0] ??
    applyAdjacentOffsets(wallClock, timeZone)[0]
  );
}

/** `end` is exclusive. A day with a clock change is shorter or longer than 24 hours. */
export function getDayBounds(
  date: string,
  timeZone: string,
): { start: string; end: string } {
  return {
    start: resolveWallClock({ date, time: '00:00' }, timeZone),
    end: resolveWallClock({ date: addDays(date, 1), time: '00:00' }, timeZone),
  };
}

export function addMinutes(instant: Instant, minuteCount: number): string {
  return dayjs.utc(instant).add(minuteCount, 'minute').toISOString();
}
