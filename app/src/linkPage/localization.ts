import i18next from 'i18next';
import { auth as authEn } from '../localization/languages/en/auth.json';
import { common as commonEn } from '../localization/languages/en/common.json';
import sharingEn from '../localization/languages/en/sharing.json';
import { viewer as viewerEn } from '../localization/languages/en/viewer.json';
import { auth as authPl } from '../localization/languages/pl/auth.json';
import { common as commonPl } from '../localization/languages/pl/common.json';
import sharingPl from '../localization/languages/pl/sharing.json';
import { viewer as viewerPl } from '../localization/languages/pl/viewer.json';

const isPolish = navigator.languages
  .find((tag) => /^(en|pl)\b/.test(tag))
  ?.startsWith('pl');
const locale = isPolish ? 'pl' : 'en-GB';
const DATE_FIELDS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
} as const;

export function initializeLocalization(): void {
  document.documentElement.lang = locale;
  void i18next.init({
    lng: locale,
    resources: {
      en: {
        translation: {
          ...sharingEn,
          auth: authEn,
          common: commonEn,
          viewer: viewerEn,
        },
      },
      pl: {
        translation: {
          ...sharingPl,
          auth: authPl,
          common: commonPl,
          viewer: viewerPl,
        },
      },
    },
    // Texts are inserted as text nodes.
    interpolation: { escapeValue: false },
  });
}

export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString(locale, {
    ...DATE_FIELDS,
    timeZone: 'UTC',
  });
}

export function formatTimestamp(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleString(locale, {
    ...DATE_FIELDS,
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: timeZone ? 'short' : undefined,
  });
}
