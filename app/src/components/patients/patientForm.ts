import type {
  NewPatient,
  PatientFormValues,
} from '@sagitta/core/patients/schemas.ts';
import type { UseFormReturn } from 'react-hook-form';

/** A form on `newPatientSchema`. */
export type PatientForm = UseFormReturn<PatientFormValues, unknown, NewPatient>;

/** `sex` has no default, so that the user has to choose. */
export const EMPTY_PATIENT_VALUES: Omit<PatientFormValues, 'sex'> = {
  locationId: '',
  firstName: '',
  lastName: '',
  birthDate: '',
  mrn: '',
  externalId: '',
  phone: '',
  email: '',
  notes: '',
};
