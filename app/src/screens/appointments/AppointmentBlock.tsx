import {
  isAppointmentActive,
  type Appointment,
} from '@sagitta/core/appointments/schemas.ts';
import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { APPOINTMENT_STATUS_TONES } from '../../components/records/AppointmentStatusChip.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable, type TouchableProps } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatUnambiguousTime } from '../../utils/zoneLabels.ts';
import { formatSlotTimes } from './appointmentLabels.ts';

interface AppointmentBlockProps extends TouchableProps {
  appointment: Appointment;
  /** The location of the grid, which may differ from the appointment's. */
  location: Location;
  isNarrow: boolean;
}

export function AppointmentBlock({
  appointment,
  location,
  isNarrow,
  ...props
}: AppointmentBlockProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { status, patient, locationName, visitId, start } = appointment;
  const isElsewhere = appointment.locationId !== location.id;
  const tone = isElsewhere ? 'neutral' : APPOINTMENT_STATUS_TONES[status];
  const title = isElsewhere
    ? t('appointments.atLocation', { locationName })
    : formatPatientTitle(patient);
  const times = formatSlotTimes(appointment, location.timezone);
  const statusText = t(
    visitId ? 'appointments.visitRecorded' : `appointmentStatus.${status}`,
  );
  const shownTimes =
    isNarrow && status !== 'booked'
      ? formatUnambiguousTime(start, location.timezone)
      : times;
  return (
    <Touchable
      aria-label={`${title}, ${shownTimes}, ${statusText}`}
      style={[
        styles.block,
        { backgroundColor: theme.tints[tone], borderColor: theme.fills[tone] },
      ]}
      {...props}>
      <Text
        variant={isAppointmentActive(appointment) ? 'label' : 'caption'}
        color={tone === 'neutral' ? tone : 'primary'}
        numberOfLines={1}>
        {title}
      </Text>
      <Text variant={isNarrow ? 'tab' : 'small'} color={tone} numberOfLines={1}>
        {joinLabels(shownTimes, status !== 'booked' && statusText)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    paddingTop: 5,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radii.sm,
    outlineOffset: -2,
  },
});
