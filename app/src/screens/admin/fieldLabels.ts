import type { FieldValue } from '@sagitta/core/audit/schemas.ts';
import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { Role } from '@sagitta/core/tenants/permissions.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import i18next from 'i18next';
import type { Detail } from '../../components/DetailList.tsx';
import { LANGUAGE_NAMES } from '../../store/preferencesStore.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { formatZoneCity } from '../../utils/formatZoneCity.ts';
import { formatCountry } from '../../utils/regions.ts';

const TEXT_FORMATTERS: Record<string, (text: string) => string> = {
  address: formatAddressLine,
  afterHoursPhone: formatPhoneNumber,
  communicatedAt: formatDateTime,
  country: formatCountry,
  logoId: () => i18next.t('logo.image'),
  reportLanguage: (language) => LANGUAGE_NAMES[language as Language],
  role: (role) => i18next.t(`roles.${role as Role}`),
  timezone: formatZoneCity,
};

export function formatAddressLine(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}

export function formatFieldName(field: string): string {
  const key: string = `admin.fields.${field}`;
  return i18next.t(key, { defaultValue: field });
}

/** A value of a tenant's, location's or membership's field, in words. */
export function formatFieldValue(
  field: string,
  value: FieldValue = null,
): string {
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'admin.yes' : 'admin.no');
  }
  const text = [value].flat().join(', ');
  if (text === '') return i18next.t('admin.none');
  return TEXT_FORMATTERS[field]?.(text) ?? text;
}

export function describeFields(
  values: Record<string, FieldValue | undefined>,
): Record<string, Detail> {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      { label: formatFieldName(field), value: formatFieldValue(field, value) },
    ]),
  );
}
