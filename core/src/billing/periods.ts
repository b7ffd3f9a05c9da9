import { addDays, getMonthStart } from '../time/calendarDates.ts';
import type { InvoiceFilter } from './schemas.ts';

export const PERIODS = [
  'all',
  'today',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type Period = (typeof PERIODS)[number];

type DateRange = Pick<InvoiceFilter, 'fromDate' | 'toDate'>;

function getMonthRange(
  date: string,
  monthOffset: number,
  monthCount: number,
): DateRange {
  return {
    fromDate: getMonthStart(date, monthOffset),
    toDate: addDays(getMonthStart(date, monthOffset + monthCount), -1),
  };
}

export function getPeriodRange(period: Period, today: string): DateRange {
  const yearStart = `${today.slice(0, 4)}-01-01`;
  return {
    all: {},
    today: { fromDate: today, toDate: today },
    thisMonth: getMonthRange(today, 0, 1),
    lastMonth: getMonthRange(today, -1, 1),
    thisYear: getMonthRange(yearStart, 0, 12),
    lastYear: getMonthRange(yearStart, -12, 12),
  }[period];
}
