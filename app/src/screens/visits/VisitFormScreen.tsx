import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingFormScreen } from '../../components/forms/FormScreen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppointmentQuery } from '../../services/appointmentService.ts';
import { useVisitQuery } from '../../services/visitService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { VisitEditor } from './VisitEditor.tsx';

/** Loads the visit to edit, or the appointment that prefills a new one. */
export function VisitFormScreen({
  route,
  navigation,
}: ScreenProps<'VisitForm'>): ReactNode {
  const { t } = useTranslation();
  const { visitId, patientId, appointmentId } = route.params ?? {};
  const currentTime = useCurrentTime();
  const visitQuery = useVisitQuery(visitId);
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const appointment = appointmentQuery.data;
  const header = {
    title: t(visitId ? 'visits.edit' : 'visits.record'),
    icon: Stethoscope,
  };
  const pendingQuery = [visitQuery, appointmentQuery].find(
    (query) => query.isEnabled && !query.data,
  );
  if (pendingQuery)
    return <PendingFormScreen query={pendingQuery} {...header} />;
  const currentMinute = new Date(currentTime - (currentTime % MINUTE_MS));
  return (
    <VisitEditor
      key={visitId ?? appointmentId ?? patientId}
      header={header}
      visit={visitQuery.data}
      appointmentId={appointmentId}
      newValues={{
        patientId: appointment?.patientId ?? patientId ?? '',
        locationId: appointment?.locationId ?? '',
        doctorId: appointment?.doctorId ?? '',
        date: appointment?.start ?? currentMinute.toISOString(),
        reason: '',
        notes: '',
      }}
      onSaved={({ id }) => {
        showSuccessToast(t('visits.saved'));
        if (visitId) navigation.popTo('Visit', { visitId });
        else navigation.replace('Visit', { visitId: id });
      }}
    />
  );
}
