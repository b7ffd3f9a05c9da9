import type { Patient } from '@sagitta/core/patients/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { DetailList } from '../../components/DetailList.tsx';
import { LongDetail } from '../../components/LongDetail.tsx';
import { formatAge } from '../../components/patients/patientLabels.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { useLocation } from '../../utils/useLocation.ts';
import {
  buildPatientValues,
  describePatientValues,
} from '../../components/patients/patientValues.ts';

export function DemographicsCard({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const [locationId = ''] = patient.locationIds;
  const location = useLocation(locationId);
  const today = getZonedDate(useCurrentTime(), location?.timezone ?? 'UTC');
  const { otherNotes, locationIds } = patient;
  const hasOtherLocations = locationIds.length > 1 || otherNotes.length > 0;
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
      <LongDetail
        label={joinLabels(notes.label, hasOtherLocations && location?.name)}
        value={notes.value}
      />
      {otherNotes.map((row) => (
        <LongDetail
          key={row.locationId}
          label={joinLabels(notes.label, row.locationName)}
          value={row.text}
        />
      ))}
    </Card>
  );
}
