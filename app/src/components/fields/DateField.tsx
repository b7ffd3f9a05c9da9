import {
  buildDateLayout,
  formatTypedDate,
  parseTypedDate,
  type DateLayout,
} from '@sagitta/core/text/typedDates.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { getLocale } from '../../utils/dateFormats.ts';
import { useFormField, type FormFieldProps } from '../forms/useFormField.ts';
import { isAppendedCharacter } from './isAppendedCharacter.ts';
import { TextField, type TextFieldProps } from './TextField.tsx';

export interface DateFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  /** `YYYY-MM-DD`. While the text is no date, it is that text, which `dateSchema` refuses. */
  value: string;
  onChange: (value: string) => void;
}

function applyDateMask(text: string, { parts, separator }: DateLayout): string {
  const mask = parts
    .flatMap((part) => [
      separator,
      ...Array.from({ length: part === 'year' ? 4 : 2 }, () => /\d/),
    ])
    .slice(1);
  // A separator after one digit completes that part: 3/ becomes 03/.
  const paddedText = text
    .replace(/\D+/g, separator)
    .replace(/\b\d(?=\D)/g, '0$&');
  return formatWithMask({ text: paddedText, mask }).masked;
}

/** A calendar date, typed in the order of the user's locale or pasted in any common form. */
export function DateField({
  value,
  onChange,
  onBlur,
  error,
  ...props
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const locale = getLocale();
  const layout = useMemo(() => buildDateLayout(locale), [locale]);
  const [draft, setDraft] = useState<{ text: string; value: string }>();
  const text =
    draft?.value === value ? draft.text : formatTypedDate(value, layout);
  const order = layout.parts
    .map((part) => t(`dateField.${part}`))
    .join(layout.separator);

  function getSpecificError(): string | undefined {
    if (text === '') return t('validation.required');
    return parseTypedDate(text, layout)
      ? error
      : t('dateField.malformed', { order });
  }

  function handleChangeText(typedText: string): void {
    const nextText =
      isAppendedCharacter(text, typedText) && !/\p{L}/u.test(typedText)
        ? applyDateMask(typedText.normalize('NFKC'), layout)
        : typedText;
    const date = parseTypedDate(nextText, layout);
    const nextValue = date ?? nextText;
    const isPasted = date !== null && text === '';
    setDraft(isPasted ? undefined : { text: nextText, value: nextValue });
    onChange(nextValue);
  }

  return (
    <TextField
      icon={Calendar}
      placeholder={order}
      hint={order}
      inputMode="numeric"
      maxLength={40}
      value={text}
      error={error && getSpecificError()}
      onChangeText={handleChangeText}
      onBlur={(event) => {
        setDraft(undefined);
        onBlur?.(event);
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
  Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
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
