import { COUNTRY_CODES } from '@sagitta/core/tenants/currencies.ts';
import timezones from '@vvo/tzdb/raw-time-zones.json';
import english from 'i18n-iso-countries/langs/en.json';
import polish from 'i18n-iso-countries/langs/pl.json';
import i18next from 'i18next';
import type { Option } from '../components/OptionSheet.tsx';
import { joinLabels } from './caseLabels.ts';
import { formatZoneCity } from './formatZoneCity.ts';
import { getDeviceTimezone } from './getDeviceTimezone.ts';

// The lists come from packages, because Hermes has neither Intl.DisplayNames
// nor Intl.supportedValuesOf.

/** The usual name, then its aliases. ISO's inverted forms, such as "Moldova, Republic of", come last. */
function listCountryNames(country: string): string[] {
  const namesByCountry: Record<string, string | string[]> = (
    i18next.language === 'pl' ? polish : english
  ).countries;
  return [namesByCountry[country] ?? []]
    .flat()
    .sort((a, b) => Number(a.includes(',')) - Number(b.includes(',')));
}

export function formatCountry(country: string): string {
  return listCountryNames(country)[0] ?? country;
}

export function listCountryOptions(): Option<string>[] {
  const collator = new Intl.Collator(i18next.language);
  return COUNTRY_CODES.flatMap((value) => {
    const [label, ...aliases] = listCountryNames(value);
    return label ? { value, label, caption: joinLabels(...aliases) } : [];
  }).sort((a, b) => collator.compare(a.label, b.label));
}

/** Such as `+1`, `UTC+5:30` and `GMT-03:00`. */
function listOffsetSpellings(offsetMinutes: number): string[] {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = `${Math.floor(Math.abs(offsetMinutes) / 60)}`;
  const minutes = `${Math.abs(offsetMinutes) % 60}`.padStart(2, '0');
  return [
    minutes === '00' ? hours : `${hours}:${minutes}`,
    `${hours.padStart(2, '0')}:${minutes}`,
  ]
    .flatMap((offset) =>
      ['', 'UTC', 'GMT'].map((prefix) => prefix + sign + offset),
    )
    .concat(offsetMinutes === 0 ? ['UTC'] : []);
}

/** The zones of `country` come first, then the others by their time difference from it. */
export function listTimezoneOptions(country: string): Option<string>[] {
  const localZones = timezones.filter((zone) => zone.countryCode === country);
  const localOffset = localZones[0]?.rawOffsetInMinutes ?? 0;
  const otherZones = timezones
    .filter((zone) => zone.countryCode !== country)
    .sort(
      (a, b) =>
        Math.abs(a.rawOffsetInMinutes - localOffset) -
        Math.abs(b.rawOffsetInMinutes - localOffset),
    );
  return [...localZones, ...otherZones].map((zone) => ({
    value: zone.name,
    label: formatZoneCity(zone.name),
    // The package names zones and their other cities in English only.
    caption: joinLabels(
      formatCountry(zone.countryCode),
      ...(i18next.language === 'en'
        ? [zone.alternativeName, zone.mainCities.join(', ')]
        : [zone.abbreviation]),
    ),
    keywords: [
      joinLabels(zone.alternativeName, ...zone.mainCities),
      ...zone.group,
      zone.abbreviation,
      zone.dstAbbreviation ?? zone.abbreviation,
      ...listOffsetSpellings(zone.rawOffsetInMinutes),
    ],
  }));
}

/** The country of `timezone`, or '' for a zone such as UTC. */
export function findTimezoneCountry(timezone: string): string {
  const zone =
    timezones.find(({ name }) => name === timezone) ??
    timezones.find(({ group }) => group.includes(timezone));
  return zone?.countryCode ?? '';
}

/** The device's zone if it is in `country`, else the country's only zone, else ''. */
export function suggestTimezone(country: string): string {
  const deviceTimezone = getDeviceTimezone();
  const zones = timezones.filter((zone) => zone.countryCode === country);
  const zone = zones.find(
    ({ group }) => zones.length === 1 || group.includes(deviceTimezone),
  );
  return zone?.name ?? '';
}
