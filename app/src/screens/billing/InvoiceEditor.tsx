import {
  invoiceFormSchema,
  type Invoice,
  type InvoiceFormValues,
} from '@sagitta/core/billing/schemas.ts';
import {
  isInvoiceLocked,
  NEXT_INVOICE_STATUSES,
} from '@sagitta/core/billing/status.ts';
import { computeTypedTotals } from '@sagitta/core/billing/typedTotals.ts';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { FormChoiceField } from '../../components/forms/FormFields.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { Column, Row } from '../../components/Layout.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import type { ScreenHeaderProps } from '../../components/screen/ScreenHeader.tsx';
import { Text } from '../../components/Text.tsx';
import {
  fetchInvoice,
  useCreateInvoiceMutation,
  useUpdateInvoiceMutation,
} from '../../services/billingService.ts';
import { formatDecimalInput, formatMoney } from '../../utils/moneyFormats.ts';
import {
  InvoiceLineFields,
  NumberField,
  type InvoiceForm,
} from './InvoiceLineFields.tsx';
import { PaymentFields } from './PaymentFields.tsx';
import { useLocationToday } from './useLocationToday.ts';

type EditableFields = Pick<Invoice, 'lines' | 'taxPct' | 'status'>;

interface InvoiceEditorProps {
  header: ScreenHeaderProps;
  invoice: Invoice | undefined;
  visit: { id: string; locationId: string };
  /** The initial values without `invoice`. */
  newValues: EditableFields;
  currency: string;
  onSaved: (invoice: Invoice) => void;
}

export function InvoiceEditor({
  header,
  invoice,
  visit,
  newValues,
  currency,
  onSaved,
}: InvoiceEditorProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateInvoiceMutation();
  const updateMutation = useUpdateInvoiceMutation();
  const today = useLocationToday(visit.locationId);
  const buildFormValues = (fields: EditableFields): InvoiceFormValues => ({
    lines: fields.lines.map(({ desc, qty, unitPrice }) => ({
      desc,
      qty: String(qty),
      unitPrice: formatDecimalInput(unitPrice),
    })),
    taxPct: formatDecimalInput(fields.taxPct),
    status: fields.status,
    paidOn: today,
    paymentMethod: '',
  });
  const stored = invoice ?? newValues;
  const form = useZodForm(invoiceFormSchema, buildFormValues(stored));
  const { control } = form;
  const status = useWatch({ control, name: 'status' });

  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: invoice,
    buildFormValues,
    describeValues: (values) => ({
      lines: {
        label: t('billing.lines'),
        value: values.lines
          .map(({ desc, qty, unitPrice }) => `${desc}: ${qty} × ${unitPrice}`)
          .join('\n'),
      },
      taxPct: { label: t('billing.taxPct'), value: String(values.taxPct) },
      status: {
        label: t('caseFields.status'),
        value: t(`invoiceStatus.${values.status}`),
      },
    }),
    fetchRecord: fetchInvoice,
    createRecord: (fields, id) =>
      createMutation.mutateAsync({
        body: { ...fields, id, visitId: visit.id },
      }),
    updateRecord: (changes, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...changes, revision },
      }),
    onSaved,
  });

  return (
    <Screen
      {...header}
      width="form"
      footer={
        <Row gap="lg">
          <LiveTotal form={form} currency={currency} />
          <Button
            label={t('common.save')}
            isBusy={form.formState.isSubmitting}
            style={styles.saveButton}
            onPress={submitForm}
          />
        </Row>
      }>
      {isInvoiceLocked(stored.status) && (
        <Callout tone="warning" message={t('errors.invoice_locked')} />
      )}
      {stored.status === 'issued' && (
        <Callout tone="info" message={t('billing.editingIssued')} />
      )}
      <InvoiceLineFields form={form} currency={currency} />
      <NumberField
        form={form}
        name="taxPct"
        label={t('billing.taxPct')}
        icon={Percent}
      />
      <FormChoiceField
        control={control}
        name="status"
        label={t('caseFields.status')}
        hint={
          status === 'void' ? undefined : t(`billing.statusHints.${status}`)
        }
        options={NEXT_INVOICE_STATUSES[stored.status]
          .filter((value) => value !== 'void')
          .map((value) => ({ value, label: t(`invoiceStatus.${value}`) }))}
      />
      {status === 'paid' && <PaymentFields control={control} />}
      {conflictDialog}
    </Screen>
  );
}

function LiveTotal({
  form: { control },
  currency,
}: {
  form: InvoiceForm;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const [lines, taxPct] = useWatch({ control, name: ['lines', 'taxPct'] });
  const totals = computeTypedTotals({ lines, taxPct });
  return (
    <Column
      grows
      role="status"
      aria-label={t('billing.total')}
      aria-live="polite">
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {totals ? formatMoney(totals.total, currency) : '—'}
      </Text>
      <Text variant="caption" color="secondary">
        {totals
          ? t('billing.totalWithTax', {
              amount: formatMoney(totals.taxAmount, currency),
            })
          : t('billing.checkNumbers')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 140 },
});
