import { getWallClock, listInstants } from '@sagitta/core/time/zonedTime.ts';
import i18next from 'i18next';
import { POLISH_CITY_NAMES } from '../localization/polishCityNames.ts';
import { formatDateTime, formatTime, formatTimestamp } from './dateFormats.ts';

/** The city that an IANA zone is named after, in the app's language. */
export function formatZoneCity(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return i18next.language === 'pl' ? (POLISH_CITY_NAMES[city] ?? city) : city;
}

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
