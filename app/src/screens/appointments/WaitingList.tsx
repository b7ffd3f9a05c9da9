import { useNavigation } from '@react-navigation/native';
import type { LocationDate } from '@sagitta/core/appointments/routes.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ListRow } from '../../components/ListRow.tsx';
import { Section } from '../../components/Section.tsx';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useDayAppointmentsQuery } from '../../services/appointmentService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatUnambiguousTime } from '../../utils/zoneLabels.ts';

/** The patients who have arrived and whose visit isn't recorded yet. */
export function WaitingList(day: LocationDate): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = getVisibleData(useDayAppointmentsQuery(day))?.items.filter(
    ({ status, visitId }) => status === 'arrived' && visitId === null,
  );
  if (!waiting?.length) return null;
  return (
    <ScrollView>
      <Section title={t('appointments.waiting')}>
        {waiting.map(({ id, patient, start, locationTimezone, doctorName }) => (
          <ListRow
            key={id}
            title={formatPatientName(patient)}
            caption={joinLabels(
              formatUnambiguousTime(start, locationTimezone),
              doctorName,
            )}
            onPress={() =>
              navigation.navigate('Appointment', { appointmentId: id })
            }
          />
        ))}
      </Section>
    </ScrollView>
  );
}
