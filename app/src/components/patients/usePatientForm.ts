import {
  newPatientSchema,
  type Patient,
} from '@sagitta/core/patients/schemas.ts';
import {
  fetchPatient,
  useCreatePatientMutation,
  useUpdatePatientMutation,
} from '../../services/patientService.ts';
import {
  useRecordSubmit,
  type RecordSubmit,
} from '../forms/useRecordSubmit.tsx';
import { useZodForm } from '../forms/useZodForm.ts';
import { EMPTY_PATIENT_VALUES, type PatientForm } from './patientForm.ts';
import { buildPatientValues, describePatientValues } from './patientValues.ts';

/** Edits `patient` as registered at `locationId`, or registers a new one. */
export function usePatientForm(
  patient: Patient | undefined,
  locationId: string,
  onSaved: (patient: Patient) => void,
): RecordSubmit & { form: PatientForm } {
  const createMutation = useCreatePatientMutation();
  const updateMutation = useUpdatePatientMutation();
  const form = useZodForm(
    newPatientSchema,
    patient
      ? buildPatientValues(patient, locationId)
      : { ...EMPTY_PATIENT_VALUES, locationId },
  );
  const recordSubmit = useRecordSubmit(form, {
    record: patient,
    buildFormValues: (record) =>
      buildPatientValues(record, form.getValues('locationId')),
    describeValues: describePatientValues,
    fetchRecord: fetchPatient,
    createRecord: (values, id) =>
      createMutation.mutateAsync({ body: { ...values, id } }),
    updateRecord: (values, base) =>
      updateMutation.mutateAsync({
        params: { id: base.id },
        body: {
          ...values,
          revision: base.revision,
          previousExternalId: buildPatientValues(base, values.locationId)
            .externalId,
        },
      }),
    onSaved,
  });
  return { ...recordSubmit, form };
}
