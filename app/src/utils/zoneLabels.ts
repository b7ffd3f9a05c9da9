import { getWallClock, listInstants } from '@sagitta/core/time/zonedTime.ts';
import i18next from 'i18next';
import { formatDateTime, formatTime, formatTimestamp } from './dateFormats.ts';
import { formatZoneCity } from './formatZoneCity.ts';

/** Such as "Warsaw time". */
export function describeZone(timeZone: string): string {
  return i18next.t('dateTime.zone', { city: formatZoneCity(timeZone) });
}

export function formatTimeWithZone(
  instant: string | number,
  timeZone: string,
): string {
  return formatTimestamp(instant, {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
}

/** Adds the zone's abbreviation to a time that a clock change repeats. */
export function formatUnambiguousTime(
  instant: string | number,
  timeZone: string,
): string {
  return listInstants(getWallClock(instant, timeZone), timeZone).length > 1
    ? formatTimeWithZone(instant, timeZone)
    : formatTime(instant, timeZone);
}

/** Undefined if the device's clock shows the same as the zone's at `instant`. */
export function describeForeignZone(
  timeZone: string,
  instant: string = new Date().toISOString(),
): string | undefined {
  if (formatDateTime(instant, timeZone) === formatDateTime(instant)) {
    return undefined;
  }
  return describeZone(timeZone);
}
