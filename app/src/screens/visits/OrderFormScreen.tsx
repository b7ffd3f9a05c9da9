import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_ORDER_VALUES } from '../../components/cases/OrderFields.tsx';
import { PendingFormScreen } from '../../components/forms/FormScreen.tsx';
import { ErrorScreen } from '../../components/screen/ErrorScreen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { useDoctorsQuery } from '../../services/doctorService.ts';
import { useVisitQuery } from '../../services/visitService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { OrderEditor } from './OrderEditor.tsx';
import { buildOrderValues, buildReferralValues } from './orderValues.ts';

type Navigation = Pick<ScreenProps<'OrderForm'>, 'navigation'>;

function NewOrderForm({
  visitId,
  navigation,
}: Navigation & { visitId: string }): ReactNode {
  const { t } = useTranslation();
  const visitQuery = useVisitQuery(visitId);
  const doctorsQuery = useDoctorsQuery();
  const visit = visitQuery.data;
  if (!visit || !doctorsQuery.data) {
    return (
      <PendingFormScreen
        title={t('orders.order')}
        icon={ScanLine}
        query={visit ? doctorsQuery : visitQuery}
      />
    );
  }
  const doctor = doctorsQuery.data.items.find(
    ({ id }) => id === visit.doctorId,
  );
  return (
    <OrderEditor
      source={visit}
      defaultValues={{
        ...EMPTY_ORDER_VALUES,
        ...buildReferralValues(visit, doctor),
      }}
      onSaved={({ accessionNumber }) => {
        showSuccessToast(t('orders.ordered', { accessionNumber }));
        navigation.popTo('Visit', { visitId });
      }}
    />
  );
}

function CaseOrderForm({
  caseId,
  navigation,
}: Navigation & { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const caseQuery = useCaseQuery(caseId);
  if (!caseQuery.data) {
    return (
      <PendingFormScreen
        title={t('orders.edit')}
        icon={ScanLine}
        query={caseQuery}
      />
    );
  }
  return (
    <OrderEditor
      source={caseQuery.data}
      defaultValues={buildOrderValues(caseQuery.data)}
      onSaved={() => {
        showSuccessToast(t('orders.saved'));
        // After a reload, only the sections are below the form.
        if (navigation.getState().index > 1) navigation.goBack();
        else navigation.replace('Case', { caseId });
      }}
    />
  );
}

/** Orders a study from a visit, or edits the order of a case. */
export function OrderFormScreen({
  route,
  navigation,
}: ScreenProps<'OrderForm'>): ReactNode {
  const { t } = useTranslation();
  const { caseId, visitId } = route.params ?? {};
  if (caseId)
    return (
      <CaseOrderForm key={caseId} caseId={caseId} navigation={navigation} />
    );
  if (visitId)
    return (
      <NewOrderForm key={visitId} visitId={visitId} navigation={navigation} />
    );
  return <ErrorScreen title={t('orders.order')} code="not_found" />;
}
