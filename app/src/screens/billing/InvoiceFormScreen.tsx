import { foldText } from '@sagitta/core/text/foldText.ts';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingFormScreen } from '../../components/forms/FormScreen.tsx';
import { formatPatientLabel } from '../../components/patients/patientLabels.ts';
import { ErrorScreen } from '../../components/screen/ErrorScreen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import {
  useInvoiceDefaultsQuery,
  useInvoiceQuery,
} from '../../services/billingService.ts';
import {
  useLocationsQuery,
  useTenantQuery,
} from '../../services/tenantService.ts';
import { useVisitQuery } from '../../services/visitService.ts';
import { formatStudyName } from '../../utils/caseLabels.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { InvoiceEditor } from './InvoiceEditor.tsx';

/** Loads the invoice to edit, or the visit and recent prices that prefill a new one. */
export function InvoiceFormScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceForm'>): ReactNode {
  const { t } = useTranslation();
  const { invoiceId, visitId } = route.params ?? {};
  const invoiceQuery = useInvoiceQuery(invoiceId);
  const visitQuery = useVisitQuery(visitId);
  const defaultsQuery = useInvoiceDefaultsQuery(visitId);
  const tenantQuery = useTenantQuery();
  const locationsQuery = useLocationsQuery();
  const header = {
    title: t(invoiceId ? 'billing.edit' : 'billing.create'),
    icon: ReceiptText,
  };
  const pendingQuery = [
    invoiceQuery,
    visitQuery,
    defaultsQuery,
    tenantQuery,
    locationsQuery,
  ].find((query) => query.isEnabled && !query.data);
  if (pendingQuery)
    return <PendingFormScreen query={pendingQuery} {...header} />;

  const invoice = invoiceQuery.data;
  const visit = invoice
    ? {
        ...invoice.parties,
        id: invoice.visitId,
        locationId: invoice.locationId,
      }
    : visitQuery.data;
  if (!visit || !tenantQuery.data) {
    return <ErrorScreen {...header} code="not_found" />;
  }

  const { studies = [], prices = [], taxPct = '0' } = defaultsQuery.data ?? {};
  const lines = [
    t('billing.consultation'),
    ...studies.map(formatStudyName),
  ].map((desc) => ({
    desc,
    qty: 1,
    unitPrice:
      prices.findLast((price) => foldText(price.desc) === foldText(desc))
        ?.unitPrice ?? '',
  }));
  return (
    <InvoiceEditor
      key={invoiceId ?? visitId}
      header={{
        ...header,
        subtitle: formatPatientLabel(visit.patient),
      }}
      invoice={invoice}
      visit={visit}
      newValues={{ lines, taxPct, status: 'draft' }}
      currency={invoice?.number ? invoice.currency : tenantQuery.data.currency}
      onSaved={({ id }) => {
        showSuccessToast(t('billing.saved'));
        if (invoiceId) navigation.popTo('Invoice', { invoiceId });
        else navigation.replace('Invoice', { invoiceId: id });
      }}
    />
  );
}
