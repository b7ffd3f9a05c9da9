import { useNavigation } from '@react-navigation/native';
import {
  isAppointmentActive,
  type Appointment,
  type AppointmentStatus,
} from '@sagitta/core/appointments/schemas.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button.tsx';
import { usePermission } from '../../store/memberContext.ts';

interface AppointmentButtonOptions {
  /** The status that is being saved. */
  pendingStatus: AppointmentStatus | undefined;
  onStatusChange: (status: AppointmentStatus) => void;
  onDelete: () => void;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** What the member can do with the appointment. The next step comes first. */
export function useAppointmentButtons(
  appointment: Appointment,
  {
    pendingStatus,
    onStatusChange,
    onDelete,
    onNavigate,
  }: AppointmentButtonOptions,
): ButtonProps[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission('records:write');
  const { id, visitId, patientId, doctorId, locationId } = appointment;

  const bindStatus = (status: AppointmentStatus): Partial<ButtonProps> => ({
    isBusy: status === pendingStatus,
    onPress: () => onStatusChange(status),
  });
  const bindLink = (openScreen: () => void): Partial<ButtonProps> => ({
    onPress() {
      onNavigate?.();
      openScreen();
    },
  });

  if (visitId) {
    return [
      {
        label: t('appointments.openVisit'),
        icon: Stethoscope,
        ...bindLink(() => navigation.navigate('Visit', { visitId })),
      },
    ];
  }
  if (!canWrite) return [];
  const deleteAction = {
    label: t('deletion.appointment.action'),
    icon: Trash,
    onPress: onDelete,
  };
  if (!isAppointmentActive(appointment)) {
    const params = {
      patientId,
      doctorId,
      locationId,
      durationMin: String(appointment.durationMin),
    };
    return [
      {
        label: t('appointments.bookAgain'),
        icon: CalendarPlus,
        ...bindLink(() => navigation.navigate('AppointmentForm', params)),
      },
      {
        label: t('appointments.restore'),
        icon: Undo2,
        ...bindStatus('booked'),
      },
      deleteAction,
    ];
  }
  const params = { appointmentId: id };
  const arrivalActions =
    appointment.status === 'booked'
      ? [
          {
            label: t('appointments.markArrived'),
            icon: UserCheck,
            ...bindStatus('arrived'),
          },
          {
            label: t('appointments.markNoShow'),
            icon: UserX,
            ...bindStatus('no_show'),
          },
        ]
      : [
          {
            label: t('appointments.recordVisit'),
            icon: Stethoscope,
            ...bindLink(() => navigation.navigate('VisitForm', params)),
          },
          {
            label: t('appointments.undoArrival'),
            icon: Undo2,
            ...bindStatus('booked'),
          },
        ];
  return [
    ...arrivalActions,
    {
      label: t('appointments.reschedule'),
      icon: CalendarClock,
      ...bindLink(() => navigation.navigate('AppointmentForm', params)),
    },
    {
      label: t('appointments.cancel'),
      icon: CalendarX,
      ...bindStatus('cancelled'),
    },
    deleteAction,
  ];
}
