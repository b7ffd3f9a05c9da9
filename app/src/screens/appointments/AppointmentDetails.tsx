import { useNavigation } from '@react-navigation/native';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { DetailList } from '../../components/DetailList.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { PatientRow } from '../../components/patients/PatientRow.tsx';
import { AppointmentStatusChip } from '../../components/records/AppointmentStatusChip.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useAppointmentQuery } from '../../services/appointmentService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatLongDate } from '../../utils/dateFormats.ts';
import { describeForeignZone } from '../../utils/zoneLabels.ts';
import { AppointmentActions } from './AppointmentActions.tsx';
import { formatSlotTimes } from './appointmentLabels.ts';

interface AppointmentDetailsProps {
  appointmentId: string;
  /** Called before another screen opens. */
  onNavigate?: () => void;
  onDeleted: () => void;
}

export function AppointmentDetails({
  appointmentId,
  onNavigate,
  onDeleted,
}: AppointmentDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointmentQuery = useAppointmentQuery(appointmentId);
  return (
    <QueryContent
      query={appointmentQuery}
      skeleton={<CardSkeletons count={2} minHeight={96} />}>
      {(appointment) => {
        const { patient, start, locationTimezone: timeZone } = appointment;
        return (
          <>
            <PatientRow
              patient={patient}
              onPress={() => {
                onNavigate?.();
                navigation.navigate('Patient', { patientId: patient.id });
              }}
            />
            <Card>
              <Column>
                <Row justify="space-between">
                  <Text variant="title">
                    {formatSlotTimes(appointment, timeZone)}
                  </Text>
                  <AppointmentStatusChip status={appointment.status} />
                </Row>
                <Text color="secondary">
                  {joinLabels(
                    formatLongDate(getZonedDate(start, timeZone)),
                    describeForeignZone(timeZone, start),
                  )}
                </Text>
              </Column>
              <DetailList
                details={[
                  { label: t('doctors.doctor'), value: appointment.doctorName },
                  {
                    label: t('caseFields.location'),
                    value: appointment.locationName,
                  },
                ]}
              />
            </Card>
            <AppointmentActions
              key={appointment.id}
              appointment={appointment}
              onNavigate={onNavigate}
              onDeleted={onDeleted}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
