import type { PatientListItem } from '@sagitta/core/patients/schemas.ts';
import {
  reviewPatientSchema,
  type ReviewResolution,
  type StudyReview,
} from '@sagitta/core/reception/schemas.ts';
import { buildPatientFields } from '@sagitta/core/uploads/prefill.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { DemographicFields } from '../../../components/patients/PatientFields.tsx';
import type { PatientForm } from '../../../components/patients/patientForm.ts';
import { Text } from '../../../components/Text.tsx';
import { contentWidths } from '../../../constants/tokens.ts';
import { showInfoToast } from '../../../utils/toasts.ts';

interface NewPatientDialogProps {
  review: StudyReview;
  onResolve: (resolution: ReviewResolution) => Promise<void>;
  onDuplicatePress: (patient: PatientListItem) => void;
  onDismiss: () => void;
}

export function NewPatientDialog({
  review: { filePatient, locationId, locationName },
  onResolve,
  onDuplicatePress,
  onDismiss,
}: NewPatientDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(reviewPatientSchema, buildPatientFields(filePatient));
  const submitForm = useSubmit(form, (patient) =>
    onResolve({ resolution: 'new_patient', patient }),
  );
  const dismissDialog = useGuardedDismiss(form.formState.isDirty, onDismiss);
  return (
    <Dialog
      title={t('patients.new')}
      maxWidth={contentWidths.form}
      onDismiss={dismissDialog}>
      <Text color="secondary">{t('studyReview.newPatientHint')}</Text>
      <DemographicFields
        // A form's type is invariant in its values, of which these fields use only four.
        form={form as unknown as PatientForm}
        onDuplicatePress={(patient) =>
          patient.locationIds.includes(locationId)
            ? onDuplicatePress(patient)
            : showInfoToast(t('studyReview.notAtLocation', { locationName }))
        }
      />
      <Button
        label={t('studyReview.createPatient')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
