import { addMinutes } from '../time/zonedTime.ts';

/** `start` is in the format of `toISOString`, so instants compare as strings. */
export interface Slot {
  start: string;
  durationMin: number;
}

export function getSlotEnd({ start, durationMin }: Slot): string {
  return addMinutes(start, durationMin);
}

/**
 * The first start, from `requested.start` on, at which `requested` overlaps none
 * of `busySlots`, which are in order of start. Back-to-back slots don't overlap.
 */
export function findFreeStart(requested: Slot, busySlots: Slot[]): string {
  let { start } = requested;
  for (const busySlot of busySlots) {
    if (busySlot.start >= addMinutes(start, requested.durationMin)) break;
    const busyEnd = getSlotEnd(busySlot);
    if (busyEnd > start) start = busyEnd;
  }
  return start;
}
