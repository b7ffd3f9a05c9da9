import type {
  Patient,
  PatientFormValues,
} from '@sagitta/core/patients/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import i18next from 'i18next';
import type { Detail } from '../DetailList.tsx';
import { formatCalendarDate } from '../../utils/dateFormats.ts';

type FieldName = Exclude<keyof PatientFormValues, 'id' | 'locationId'>;

function getNotes(patient: Patient, locationId: string): string {
  if (locationId === patient.locationIds[0]) return patient.notes;
  return (
    patient.otherNotes.find((row) => row.locationId === locationId)?.text ?? ''
  );
}

/** The form's values for editing `patient` as registered at `locationId`. */
export function buildPatientValues(
  patient: Patient,
  locationId: string,
): PatientFormValues {
  const { firstName, lastName, birthDate, sex, mrn, phone } = patient;
  const identifier = patient.identifiers.find(
    (row) => row.locationId === locationId,
  );
  return {
    locationId,
    firstName,
    lastName,
    birthDate,
    sex,
    mrn,
    externalId: identifier?.externalId ?? '',
    phone: formatPhoneNumber(phone ?? ''),
    email: patient.email ?? '',
    notes: getNotes(patient, locationId),
  };
}

export function describePatientValues(
  values: PatientFormValues,
): Record<FieldName, Detail> {
  const describeField = (name: FieldName, value = values[name]): Detail => ({
    label: i18next.t(`patientFields.${name}`),
    value,
  });
  return {
    firstName: describeField('firstName'),
    lastName: describeField('lastName'),
    birthDate: describeField('birthDate', formatCalendarDate(values.birthDate)),
    sex: describeField('sex', i18next.t(`sex.${values.sex}`)),
    mrn: describeField('mrn'),
    externalId: describeField('externalId'),
    phone: describeField('phone'),
    email: describeField('email'),
    notes: describeField('notes'),
  };
}
