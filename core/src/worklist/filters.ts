import type { WorklistFilter } from '../cases/schemas.ts';

/** The period of `isRecentlyClosed` and of the dashboard's tiles. */
export const RECENT_PERIOD_MINUTES = 7 * 24 * 60;

/** STAT and urgent cases that nobody has started to read. */
export const URGENT_WAITING_FILTER = {
  statuses: ['unassigned', 'assigned'],
  priorities: ['stat', 'urgent'],
} satisfies WorklistFilter;
