import i18next from 'i18next';
import { POLISH_CITY_NAMES } from '../localization/polishCityNames.ts';

/** The city that an IANA zone is named after, in the app's language. */
export function formatZoneCity(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return i18next.language === 'pl' ? (POLISH_CITY_NAMES[city] ?? city) : city;
}
