import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingFormScreen } from '../../components/forms/FormScreen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppointmentQuery } from '../../services/appointmentService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { AppointmentEditor } from './AppointmentEditor.tsx';
import { useShowInSchedule } from './useShowInSchedule.ts';

const DEFAULT_DURATION_MINUTES = '30';
const START_STEP_MS = 15 * MINUTE_MS;

export function AppointmentFormScreen({
  route,
  navigation,
}: ScreenProps<'AppointmentForm'>): ReactNode {
  const { t } = useTranslation();
  const nextStep = Math.ceil(useCurrentTime() / START_STEP_MS) * START_STEP_MS;
  const {
    appointmentId,
    patientId = '',
    locationId = '',
    doctorId = '',
    start = new Date(nextStep).toISOString(),
    durationMin = DEFAULT_DURATION_MINUTES,
  } = route.params ?? {};
  const appointmentQuery = useAppointmentQuery(appointmentId);
  const showInSchedule = useShowInSchedule();
  const header = {
    title: t(appointmentId ? 'appointments.reschedule' : 'appointments.book'),
    icon: CalendarPlus,
  };
  if (appointmentId && !appointmentQuery.data) {
    return <PendingFormScreen query={appointmentQuery} {...header} />;
  }
  return (
    <AppointmentEditor
      key={appointmentId ?? patientId}
      header={header}
      appointment={appointmentQuery.data}
      newValues={{ patientId, locationId, doctorId, start, durationMin }}
      onSaved={(saved) => {
        showSuccessToast(
          t(appointmentId ? 'appointments.saved' : 'appointments.booked'),
        );
        const previousRoute = navigation.getState().routes.at(-2);
        if (previousRoute?.name === 'Sections') showInSchedule(saved);
        else if (appointmentId) navigation.goBack();
        else navigation.replace('Appointment', { appointmentId: saved.id });
      }}
    />
  );
}
