import { caseOrderSchema, type Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import type { Visit } from '@sagitta/core/visits/schemas.ts';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import {
  OrderFields,
  type OrderFormValues,
} from '../../components/cases/OrderFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { formatPatientLabel } from '../../components/patients/patientLabels.ts';
import {
  fetchOrder,
  useOrderStudyMutation,
  useUpdateOrderMutation,
} from '../../services/visitService.ts';
import { buildOrderValues, describeOrderValues } from './orderValues.ts';

interface OrderEditorProps {
  /** The visit to order from, or the case whose order is edited. */
  source: Visit | Case;
  defaultValues: Partial<OrderFormValues>;
  onSaved: (savedCase: Case) => void;
}

export function OrderEditor({
  source,
  defaultValues,
  onSaved,
}: OrderEditorProps): ReactNode {
  const { t } = useTranslation();
  const editedCase = 'modality' in source ? source : undefined;
  const orderMutation = useOrderStudyMutation();
  const updateMutation = useUpdateOrderMutation();
  const form = useZodForm(caseOrderSchema, defaultValues);
  const { submitForm, conflictDialog } = useRecordSubmit(form, {
    record: editedCase,
    buildFormValues: buildOrderValues,
    describeValues: describeOrderValues,
    fetchRecord: fetchOrder,
    createRecord: (values, id) =>
      orderMutation.mutateAsync({
        params: { id: source.id },
        body: { ...values, id },
      }),
    updateRecord: (values, { id, revision }) =>
      updateMutation.mutateAsync({
        params: { id },
        body: { ...values, revision },
      }),
    onSaved,
  });
  return (
    <FormScreen
      title={t(editedCase ? 'orders.edit' : 'orders.order')}
      subtitle={formatPatientLabel(source.patient)}
      icon={ScanLine}
      submitLabel={editedCase ? undefined : t('orders.submit')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      {editedCase && !isCaseOpen(editedCase.status) && (
        <Callout tone="warning" message={t('errors.order_locked')} />
      )}
      <OrderFields
        control={form.control}
        locationId={source.locationId}
        accessionHint={t(
          editedCase ? 'orders.accessionKept' : 'orders.accessionGenerated',
        )}
      />
      {conflictDialog}
    </FormScreen>
  );
}
