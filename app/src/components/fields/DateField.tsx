import {
  buildDateLayout,
  formatTypedDate,
  parseTypedDate,
} from '@sagitta/core/text/typedDates.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLocale } from '../../utils/dateFormats.ts';
import { useFormField, type FormFieldProps } from '../forms/useFormField.ts';
import { MaskedField, type MaskedFieldProps } from './MaskedField.tsx';

/** `YYYY-MM-DD`, typed in the order of the user's locale or pasted in any common form. */
export function DateField({ error, ...props }: MaskedFieldProps): ReactNode {
  const { t } = useTranslation();
  const locale = getLocale();
  const layout = useMemo(() => buildDateLayout(locale), [locale]);
  const { parts, separator } = layout;
  const order = parts.map((part) => t(`dateField.${part}`)).join(separator);

  function getSpecificError(): string | undefined {
    if (props.value === '') return t('validation.required');
    return parseTypedDate(props.value, layout)
      ? error
      : t('dateField.malformed', { order });
  }

  return (
    <MaskedField
      icon={Calendar}
      placeholder={order}
      hint={order}
      error={error && getSpecificError()}
      format={{
        groupLengths: parts.map((part) => (part === 'year' ? 4 : 2)),
        separator,
        formatValue: (date) => formatTypedDate(date, layout),
        parseText: (text) => parseTypedDate(text, layout),
      }}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> &
  Omit<MaskedFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, error } = useFormField({ control, name });
  const { ref, value, onChange } = field;
  return (
    <DateField
      ref={ref}
      value={value ?? ''}
      onChange={onChange}
      error={error}
      {...props}
    />
  );
}
