import { formatPartialPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { useFormField, type FormFieldProps } from '../forms/useFormField.ts';
import type { FieldProps } from './Field.tsx';
import { isAppendedCharacter } from './isAppendedCharacter.ts';
import { TextField } from './TextField.tsx';

interface PhoneFieldProps extends Omit<FieldProps, 'error'> {
  /** The location's country. Without it, a number needs its country code. */
  country: string | null | undefined;
}

function applyPhoneMask(text: string, country: string | null): string {
  const mask = Array.from(
    formatPartialPhoneNumber(text, country),
    (character) => (/\d/.test(character) ? /\d/ : character),
  );
  return formatWithMask({ text, mask }).masked;
}

/** Holds the number as typed. The server converts it to E.164 or reports the field's error. */
export function FormPhoneField<Values extends FieldValues, Output>({
  control,
  name,
  country = null,
  ...props
}: FormFieldProps<Values, Output> & PhoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField({ control, name });
  const { ref, value, onChange } = field;
  const text: string = value ?? '';
  return (
    <TextField
      ref={ref}
      icon={Phone}
      inputMode="tel"
      placeholder={country ? undefined : t('phoneField.international')}
      value={text}
      error={error}
      onChangeText={(typedText) =>
        onChange(
          // The mask would drop letters, and so join an extension to the number.
          isAppendedCharacter(text, typedText) &&
            /^[\d\s+().-]*\d$/.test(typedText)
            ? applyPhoneMask(typedText, country)
            : typedText,
        )
      }
      {...props}
    />
  );
}
