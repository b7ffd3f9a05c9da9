import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatZoneCity } from '../../utils/formatZoneCity.ts';
import {
  findTimezoneCountry,
  formatCountry,
  listCountryOptions,
  listTimezoneOptions,
  suggestTimezone,
} from '../../utils/regions.ts';
import { useFormField } from '../forms/useFormField.ts';
import { OptionSheet } from '../OptionSheet.tsx';
import { PickerField } from './PickerField.tsx';

interface Region {
  country: string;
  timezone: string;
}

interface RegionFieldProps<Values extends Region, Output> {
  control: Control<Values, unknown, Output>;
}

/** Edits `country`, and replaces a `timezone` that belongs to another country. */
export function FormCountryField<Values extends Region, Output>({
  control,
}: RegionFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField({
    control,
    name: 'country' as Path<Values>,
  });
  const { field: timezoneField } = useFormField({
    control,
    name: 'timezone' as Path<Values>,
  });
  const country: string = field.value;

  function selectCountry(value: string): void {
    field.onChange(value);
    if (findTimezoneCountry(timezoneField.value) !== value) {
      timezoneField.onChange(suggestTimezone(value));
    }
  }

  const { ref } = field;
  return (
    <PickerField
      ref={ref}
      label={t('admin.fields.country')}
      icon={Globe}
      error={error}
      valueText={country ? formatCountry(country) : undefined}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={t('admin.fields.country')}
          options={listCountryOptions()}
          value={country}
          onSelect={selectCountry}
          onDismiss={closePicker}
        />
      )}
    />
  );
}

/** Edits `timezone`, which can be searched by its name, country or main cities. */
export function FormTimezoneField<Values extends Region, Output>({
  control,
}: RegionFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField({
    control,
    name: 'timezone' as Path<Values>,
  });
  const country = useWatch({
    control,
    compute: (values: Values) => values.country,
  });
  const timezone: string = field.value;
  const { ref } = field;
  return (
    <PickerField
      ref={ref}
      label={t('admin.fields.timezone')}
      icon={Clock}
      error={error}
      valueText={timezone ? formatZoneCity(timezone) : undefined}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={t('admin.fields.timezone')}
          options={listTimezoneOptions(country)}
          value={timezone}
          onSelect={field.onChange}
          onDismiss={closePicker}
        />
      )}
    />
  );
}
