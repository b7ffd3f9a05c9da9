import type {
  Appointment,
  AppointmentStatus,
} from '@sagitta/core/appointments/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';
import {
  getNextFreeStart,
  useUpdateAppointmentMutation,
} from '../../services/appointmentService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { showErrorToast } from '../../utils/toasts.ts';
import { useIsNarrow, useIsTablet } from '../../utils/useLayout.ts';
import { DeleteRecordDialog } from '../corrections/DeleteRecordDialog.tsx';
import { OverlapNotice } from './OverlapNotice.tsx';
import { useAppointmentButtons } from './useAppointmentButtons.ts';

/** On a phone, a button with a longer label takes a row of its own. */
const MAX_SHORT_LABEL_LENGTH = 16;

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
  const isTablet = useIsTablet();
  const fitsHalfRow = (label: string): boolean =>
    !isNarrow && (isTablet || label.length <= MAX_SHORT_LABEL_LENGTH);
  const mutation = useUpdateAppointmentMutation();
  const { id, revision } = appointment;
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

  const [nextStep, ...otherActions] = useAppointmentButtons(appointment, {
    pendingStatus: mutation.isPending
      ? mutation.variables.body.status
      : undefined,
    onStatusChange: changeStatus,
    onDelete: () => setIsDeleting(true),
    onNavigate,
  });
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
            style={[
              styles.button,
              { flexBasis: fitsHalfRow(action.label) ? '45%' : '100%' },
            ]}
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

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
