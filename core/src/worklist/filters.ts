import type { WorklistFilter } from '../cases/schemas.ts';

/** STAT and urgent cases that nobody has started to read. */
export const URGENT_WAITING_FILTER = {
  statuses: ['unassigned', 'assigned'],
  priorities: ['stat', 'urgent'],
} satisfies WorklistFilter;
