import {
  newPatientSchema,
  type Patient,
} from '@sagitta/core/patients/schemas.ts';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLocationField } from '../../components/fields/LocationField.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../components/forms/FormScreen.tsx';
import { useRecordSubmit } from '../../components/forms/useRecordSubmit.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import {
  PatientContactFields,
  PatientIdentityFields,
} from '../../components/patients/PatientFields.tsx';
import { EMPTY_PATIENT_VALUES } from '../../components/patients/patientForm.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import {
  fetchPatient,
  useCreatePatientMutation,
  usePatientQuery,
  useUpdatePatientMutation,
} from '../../services/patientService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { buildPatientValues, describePatientValues } from './patientValues.ts';

type Props = ScreenProps<'PatientForm'>;

export function PatientFormScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  const patientId = props.route.params?.patientId;
  const patientQuery = usePatientQuery(patientId);
  if (patientId && !patientQuery.data) {
    return (
      <PendingFormScreen
        title={t('patients.edit')}
        icon={User}
        query={patientQuery}
      />
    );
  }
  return (
    <PatientEditor key={patientId} patient={patientQuery.data} {...props} />
  );
}

function PatientEditor({
  patient,
  route,
  navigation,
}: Props & { patient: Patient | undefined }): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreatePatientMutation();
  const updateMutation = useUpdatePatientMutation();
  const locationId = route.params?.locationId ?? patient?.locationIds[0] ?? '';
  const form = useZodForm(
    newPatientSchema,
    patient
      ? buildPatientValues(patient, locationId)
      : { ...EMPTY_PATIENT_VALUES, locationId },
  );
  const { recordId, submitForm, conflictDialog } = useRecordSubmit(form, {
    record: patient,
    buildFormValues: (record) => buildPatientValues(record, locationId),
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
    onSaved({ id: patientId }) {
      showSuccessToast(t('patients.saved'));
      if (patient && navigation.canGoBack()) navigation.goBack();
      else navigation.replace('Patient', { patientId });
    },
  });
  return (
    <FormScreen
      title={t(patient ? 'patients.edit' : 'patients.new')}
      icon={User}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      {!patient && <FormLocationField form={form} name="locationId" />}
      <PatientIdentityFields
        form={form}
        patientId={recordId}
        onDuplicatePress={({ id }) =>
          navigation.push('Patient', { patientId: id })
        }
      />
      <PatientContactFields form={form} />
      {conflictDialog}
    </FormScreen>
  );
}
