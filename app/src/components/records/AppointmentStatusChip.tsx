import type { AppointmentStatus } from '@sagitta/core/appointments/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme.ts';
import { Chip } from '../Chip.tsx';

export const APPOINTMENT_STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'accent',
  arrived: 'success',
  cancelled: 'neutral',
  no_show: 'warning',
};

export function AppointmentStatusChip({
  status,
}: {
  status: AppointmentStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`appointmentStatus.${status}`)}
      tone={APPOINTMENT_STATUS_TONES[status]}
    />
  );
}
