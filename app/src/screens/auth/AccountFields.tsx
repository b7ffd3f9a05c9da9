import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { MIN_PASSWORD_LENGTH } from '@sagitta/core/auth/schemas.ts';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../components/fields/TextField.tsx';
import {
  FormEmailField,
  FormTextField,
} from '../../components/forms/FormFields.tsx';
import type { FormFieldProps } from '../../components/forms/useFormField.ts';

type AccountFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Partial<
    Pick<
      TextFieldProps,
      'label' | 'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
    >
  >;

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormEmailField
      label={t('auth.email')}
      autoComplete="username"
      enterKeyHint="next"
      {...props}
    />
  );
}

/** With `isNew`, it states the rules and password managers offer to generate one. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: AccountFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      isPassword
      label={t('auth.password')}
      hint={
        isNew
          ? t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })
          : undefined
      }
      icon={LockKeyhole}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...props}
    />
  );
}
