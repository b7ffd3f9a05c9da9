import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../components/fields/TextField.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import {
  useFormField,
  type FormFieldProps,
} from '../../components/forms/useFormField.ts';
import { Button } from '../../components/Button.tsx';

/** Who was told by phone. The referrer is offered but never preselected, because the name is a record. */
export function FormRecipientField<Values extends FieldValues, Output>({
  referrerName,
  ...props
}: FormFieldProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'error'> & {
    referrerName: string;
  }): ReactNode {
  const { t } = useTranslation();
  const { field } = useFormField({ control: props.control, name: props.name });
  return (
    <FormTextField
      autoCapitalize="words"
      trailing={
        referrerName !== '' &&
        !field.value && (
          <Button
            isCompact
            variant="text"
            icon={UserRound}
            label={t('criticalResults.referrer')}
            onPress={() => field.onChange(referrerName)}
          />
        )
      }
      {...props}
    />
  );
}
