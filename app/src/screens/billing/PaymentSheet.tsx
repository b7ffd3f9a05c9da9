import { paymentSchema, type Invoice } from '@sagitta/core/billing/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { Sheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { useUpdateInvoiceMutation } from '../../services/billingService.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { PaymentFields } from './PaymentFields.tsx';
import { useLocationToday } from './useLocationToday.ts';

interface PaymentSheetProps {
  invoice: Invoice;
  onDismiss: () => void;
}

export function PaymentSheet({
  invoice,
  onDismiss,
}: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, revision, locationId, total, currency } = invoice;
  const mutation = useUpdateInvoiceMutation();
  const form = useZodForm(paymentSchema, {
    paidOn: useLocationToday(locationId),
  });
  const submitForm = useSubmit(form, async (payment) => {
    await mutation.mutateAsync({
      params: { id },
      body: { ...payment, status: 'paid', revision },
    });
    showSuccessToast(t('billing.paidToast'));
    onDismiss();
  });
  return (
    <Sheet
      title={t('billing.paymentOf', { amount: formatMoney(total, currency) })}
      onDismiss={onDismiss}>
      <PaymentFields control={form.control} />
      <Text variant="caption" color="secondary">
        {t('billing.statusHints.paid')}
      </Text>
      <Button
        label={t('billing.confirmPayment')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
