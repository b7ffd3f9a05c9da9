import { getSlotEnd, type Slot } from '@sagitta/core/appointments/slots.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { formatDate, formatTimestamp } from '../../utils/dateFormats.ts';
import { formatUnambiguousTime } from '../../utils/zoneLabels.ts';

export function formatSlotTimes(slot: Slot, timeZone: string): string {
  return [slot.start, getSlotEnd(slot)]
    .map((instant) => formatUnambiguousTime(instant, timeZone))
    .join('–');
}

/** `date` is `YYYY-MM-DD`. */
export function formatShortDate(date: string): string {
  return formatTimestamp(date, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}

/** The time of `instant`, with its date unless that is the date of `reference`. */
export function formatTimeFrom(
  reference: string,
  instant: string,
  timeZone: string,
): string {
  const time = formatUnambiguousTime(instant, timeZone);
  return getZonedDate(instant, timeZone) === getZonedDate(reference, timeZone)
    ? time
    : `${time}, ${formatDate(instant, timeZone)}`;
}
