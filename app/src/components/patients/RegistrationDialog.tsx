import type { PatientListItem } from '@sagitta/core/patients/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { contentWidths } from '../../constants/tokens.ts';
import { Button } from '../Button.tsx';
import { Dialog } from '../Dialog.tsx';
import { FormLocationField } from '../fields/LocationField.tsx';
import { useGuardedDismiss } from '../forms/useUnsavedChangesGuard.ts';
import {
  PatientContactFields,
  PatientIdentityFields,
} from './PatientFields.tsx';
import { usePatientForm } from './usePatientForm.ts';

interface RegistrationDialogProps {
  /** Without it, the user chooses. */
  locationId?: string;
  /** Receives the new patient, or the duplicate that the user chose instead. */
  onSelect: (patient: PatientListItem) => void;
  onDismiss: () => void;
}

/** Registers a patient without leaving the form that needs one. */
export function RegistrationDialog({
  locationId = '',
  onSelect,
  onDismiss,
}: RegistrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { form, recordId, hasChanges, submitForm, conflictDialog } =
    usePatientForm(undefined, locationId, onSelect);
  const dismissDialog = useGuardedDismiss(hasChanges, onDismiss);

  return (
    <Dialog
      title={t('patients.new')}
      maxWidth={contentWidths.form}
      onDismiss={dismissDialog}>
      {!locationId && <FormLocationField form={form} name="locationId" />}
      <PatientIdentityFields
        form={form}
        patientId={recordId}
        onDuplicatePress={onSelect}
      />
      <PatientContactFields form={form} />
      <Button
        label={t('common.save')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      {conflictDialog}
    </Dialog>
  );
}
