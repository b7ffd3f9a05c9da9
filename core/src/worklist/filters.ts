import type { WorklistFilter } from '../cases/schemas.ts';
import { MINUTES_PER_DAY } from '../time/durations.ts';

/** The period of `isRecentlyClosed` and of the dashboard's tiles. */
export const RECENT_PERIOD_MINUTES = 7 * MINUTES_PER_DAY;

/** STAT and urgent cases that nobody has started to read. */
export const URGENT_WAITING_FILTER = {
  statuses: ['unassigned', 'assigned'],
  priorities: ['stat', 'urgent'],
} satisfies WorklistFilter;
