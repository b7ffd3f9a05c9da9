// Arithmetic on `YYYY-MM-DD` dates, which belong to no time zone.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { dateSchema, timestampSchema } from '../api/fields.ts';

dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)/;

/** A date in the years 1900 to 2199. Any other year is a typing error. */
export const calendarDateSchema = dateSchema.regex(
  SUPPORTED_YEAR_PATTERN,
  'invalid_date',
);

/** An instant in those years, converted to UTC. */
export const instantSchema = timestampSchema
  .regex(SUPPORTED_YEAR_PATTERN, 'invalid_date')
  .transform((timestamp) => new Date(timestamp).toISOString());

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return dayjs
    .utc(date)
    .startOf('month')
    .add(monthOffset, 'month')
    .format(DATE_FORMAT);
}

/** The week of `date`. `firstWeekday` is 0 for Sunday. */
export function listWeekDates(date: string, firstWeekday: number): string[] {
  const dayIndex = (dayjs.utc(date).day() - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) =>
    addDays(date, index - dayIndex),
  );
}

/** The whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: string, firstWeekday: number): string[][] {
  const monthStart = getMonthStart(date);
  const nextMonthStart = getMonthStart(date, 1);
  return Array.from({ length: 6 }, (_, weekIndex) =>
    listWeekDates(addDays(monthStart, weekIndex * 7), firstWeekday),
  ).filter((week) => week.some((day) => day < nextMonthStart));
}
