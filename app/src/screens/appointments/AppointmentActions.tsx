import { useNavigation } from '@react-navigation/native';
import {
  isAppointmentActive,
  type Appointment,
  type AppointmentStatus,
} from '@sagitta/core/appointments/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import {
  getNextFreeStart,
  useUpdateAppointmentMutation,
} from '../../services/appointmentService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { showErrorToast } from '../../utils/toasts.ts';
import { useIsNarrow } from '../../utils/useLayout.ts';
import { DeleteRecordDialog } from '../corrections/DeleteRecordDialog.tsx';
import { OverlapNotice } from './OverlapNotice.tsx';

interface AppointmentActionsProps {
  appointment: Appointment;
  onNavigate?: () => void;
  onDeleted: () => void;
}

/** The next step, above the other actions. Each change of status can be undone, so none asks first. */
export function AppointmentActions({
  appointment,
  onNavigate,
  onDeleted,
}: AppointmentActionsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const canWrite = usePermission('records:write');
  const mutation = useUpdateAppointmentMutation();
  const { id, revision, visitId, patientId, doctorId, locationId } =
    appointment;
  const [isDeleting, setIsDeleting] = useState(false);
  const nextFreeStart = getNextFreeStart(mutation.error);

  function changeStatus(status: AppointmentStatus, start?: string): void {
    if (mutation.isPending) return;
    mutation
      .mutateAsync({ params: { id }, body: { status, start, revision } })
      .catch((error: unknown) => {
        if (getNextFreeStart(error)) return;
        showErrorToast(error, () => changeStatus(status, start));
      });
  }

  const bindStatus = (status: AppointmentStatus): Partial<ButtonProps> => ({
    isBusy: mutation.isPending && mutation.variables.body.status === status,
    onPress: () => changeStatus(status),
  });
  const bindLink = (openScreen: () => void): Partial<ButtonProps> => ({
    onPress() {
      onNavigate?.();
      openScreen();
    },
  });

  function listActions(): ButtonProps[] {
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
      onPress: () => setIsDeleting(true),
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

  const [nextStep, ...otherActions] = listActions();
  return (
    <Column gap="sm">
      {nextFreeStart !== undefined && (
        <OverlapNotice
          title={t('errors.appointment_overlap')}
          start={appointment.start}
          nextFreeStart={nextFreeStart}
          timeZone={appointment.locationTimezone}
          onAccept={() => changeStatus('booked', nextFreeStart)}
        />
      )}
      {nextStep && <Button {...nextStep} />}
      <Row wraps>
        {otherActions.map((action) => (
          <Button
            key={action.label}
            isCompact
            variant="secondary"
            style={{ flexGrow: 1, flexBasis: isNarrow ? '100%' : '45%' }}
            {...action}
          />
        ))}
      </Row>
      {isDeleting && (
        <DeleteRecordDialog
          kind="appointment"
          recordId={id}
          recordName={joinLabels(
            formatPatientName(appointment.patient),
            formatDateTime(appointment.start, appointment.locationTimezone),
          )}
          onDeleted={onDeleted}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </Column>
  );
}
