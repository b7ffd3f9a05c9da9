import type { Patient } from '@sagitta/core/patients/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { DetailList } from '../../components/DetailList.tsx';
import { LongDetail } from '../../components/LongDetail.tsx';
import { formatAge } from '../../components/patients/patientLabels.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { useLocation } from '../../utils/useLocation.ts';
import {
  buildPatientValues,
  describePatientValues,
} from '../../components/patients/patientValues.ts';

export function DemographicsCard({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const [locationId = ''] = patient.locationIds;
  const timezone = useLocation(locationId)?.timezone ?? 'UTC';
  const today = getZonedDate(useCurrentTime(), timezone);
  const {
    firstName,
    lastName,
    birthDate,
    sex,
    mrn,
    externalId,
    phone,
    email,
    notes,
  } = describePatientValues({
    ...buildPatientValues(patient, locationId),
    externalId: patient.identifiers.map((row) => row.externalId).join(', '),
  });
  const age = {
    label: t('patientFields.age'),
    value: formatAge(patient.birthDate, today),
  };
  return (
    <Card>
      <DetailList
        details={[
          firstName,
          lastName,
          birthDate,
          age,
          sex,
          mrn,
          externalId,
          phone,
        ]}
      />
      <LongDetail {...email} />
      <LongDetail {...notes} />
    </Card>
  );
}
