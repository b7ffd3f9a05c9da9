import type { Patient } from '@sagitta/core/patients/schemas.ts';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLocationField } from '../../components/fields/LocationField.tsx';
import {
  FormScreen,
  PendingFormScreen,
} from '../../components/forms/FormScreen.tsx';
import {
  PatientContactFields,
  PatientIdentityFields,
} from '../../components/patients/PatientFields.tsx';
import { usePatientForm } from '../../components/patients/usePatientForm.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { usePatientQuery } from '../../services/patientService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';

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
  const locationId = route.params?.locationId ?? patient?.locationIds[0] ?? '';
  const { form, recordId, submitForm, conflictDialog } = usePatientForm(
    patient,
    locationId,
    ({ id: patientId }) => {
      showSuccessToast(t('patients.saved'));
      if (patient && navigation.canGoBack()) navigation.goBack();
      else navigation.replace('Patient', { patientId });
    },
  );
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
