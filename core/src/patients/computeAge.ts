import { DAY_MS } from '../time/durations.ts';

export interface Age {
  unit: 'days' | 'months' | 'years';
  count: number;
}

const MAX_AGE_IN_MONTHS = 23;

function countMonths(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** The completed years on `date`; months below two years, and days below one month. */
export function computeAge(birthDate: string, date: string): Age {
  const isMonthIncomplete = date.slice(8) < birthDate.slice(8);
  const monthCount =
    countMonths(date) - countMonths(birthDate) - (isMonthIncomplete ? 1 : 0);
  if (monthCount > MAX_AGE_IN_MONTHS) {
    return { unit: 'years', count: Math.floor(monthCount / 12) };
  }
  if (monthCount > 0) return { unit: 'months', count: monthCount };
  const dayCount = (Date.parse(date) - Date.parse(birthDate)) / DAY_MS;
  return { unit: 'days', count: Math.max(0, dayCount) };
}
