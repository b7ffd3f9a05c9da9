import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useGoBack } from '../../navigation/useGoBack.ts';
import { useAppointmentQuery } from '../../services/appointmentService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { AppointmentDetails } from './AppointmentDetails.tsx';
import { useShowInSchedule } from './useShowInSchedule.ts';

export function AppointmentScreen({
  route,
}: ScreenProps<'Appointment'>): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = route.params;
  const appointment = useAppointmentQuery(appointmentId).data;
  const canWrite = usePermission('records:write');
  const showInSchedule = useShowInSchedule();
  const goBack = useGoBack();
  return (
    <Screen
      title={t('appointments.appointment')}
      icon={Clock}
      width="form"
      actions={
        canWrite &&
        appointment && (
          <IconButton
            icon={CalendarDays}
            label={t('appointments.showInSchedule')}
            onPress={() => showInSchedule(appointment)}
          />
        )
      }>
      <AppointmentDetails appointmentId={appointmentId} onDeleted={goBack} />
    </Screen>
  );
}
