import {
  PAYMENT_METHODS,
  type Payment,
} from '@sagitta/core/billing/schemas.ts';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/fields/DateField.tsx';
import { FormChoiceField } from '../../components/forms/FormFields.tsx';

export function PaymentFields<
  Values extends Partial<Record<keyof Payment, unknown>>,
  Output,
>({ control }: { control: Control<Values, unknown, Output> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormDateField
        control={control}
        name={'paidOn' as Path<Values>}
        label={t('billing.paidOn')}
      />
      <FormChoiceField
        control={control}
        name={'paymentMethod' as Path<Values>}
        label={t('billing.paymentMethod')}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`billing.paymentMethods.${value}`),
        }))}
      />
    </>
  );
}
