import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import { getPortableZoneName } from '@sagitta/core/time/getPortableZoneName.ts';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

const formatters = new Map<string, Intl.DateTimeFormat>();

// In a browser, getLocales creates several Intl objects per call.
const localesByLanguage: Record<string, string> = {};

/** The app's language, in the device's regional variant if it has one. */
export function getLocale(): string {
  const { language } = i18next;
  return (localesByLanguage[language] ??= findLocale(language));
}

function findLocale(language: string): string {
  const match = getLocales().find((locale) => locale.languageCode === language);
  // Some systems report tags such as en-US@posix, which Intl refuses.
  const deviceTag = /^[a-z]{2}-[A-Z]{2}/.exec(match?.languageTag ?? '')?.[0];
  return deviceTag ?? (language === 'pl' ? 'pl-PL' : 'en-GB');
}

/** Without `options.timeZone`, the device's zone applies. */
export function formatTimestamp(
  timestamp: string | number,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = i18next.language + JSON.stringify(options);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(getLocale(), {
      ...options,
      timeZone: options.timeZone && getPortableZoneName(options.timeZone),
    });
  formatters.set(key, formatter);
  return formatter.format(new Date(timestamp));
}

const DATE_FIELDS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
} as const;

/** Formats `YYYY-MM-DD` as the same day in every time zone. */
export function formatCalendarDate(date: string): string {
  return formatDate(date, 'UTC');
}

/** Formats `YYYY-MM-DD` with its weekday and the month's full name. */
export function formatLongDate(date: string): string {
  return formatTimestamp(date, {
    ...DATE_FIELDS,
    weekday: 'long',
    month: 'long',
    timeZone: 'UTC',
  });
}

export function formatDate(timestamp: string, timeZone?: string): string {
  return formatTimestamp(timestamp, { ...DATE_FIELDS, timeZone });
}

/** "03:05" or "3:05 AM". With `hour: 'numeric'`, a 24-hour locale has an ambiguous "3:05". */
export function formatTime(
  timestamp: string | number,
  timeZone?: string,
): string {
  return formatTimestamp(timestamp, { timeStyle: 'short', timeZone });
}

export function formatDateTime(timestamp: string, timeZone?: string): string {
  return `${formatDate(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`;
}

/** Such as "12 min", "2 h", "3 h 5 min" or "2 d 4 h". */
export function formatDuration(durationMinutes: number): string {
  const total = Math.max(0, Math.floor(durationMinutes));
  const days = Math.floor(total / MINUTES_PER_DAY);
  const hours = Math.floor((total % MINUTES_PER_DAY) / 60);
  const minutes = total % 60;
  return [
    days > 0 && i18next.t('duration.days', { days }),
    hours > 0 && i18next.t('duration.hours', { hours }),
    days === 0 &&
      (minutes > 0 || hours === 0) &&
      i18next.t('duration.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}
