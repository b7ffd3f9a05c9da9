import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../services/patientService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { Button } from '../Button.tsx';
import type { FieldProps } from '../fields/Field.tsx';
import { PickerField, type PickerFieldProps } from '../fields/PickerField.tsx';
import { useFormField, type FormFieldProps } from '../forms/useFormField.ts';
import { Sheet } from '../Sheet.tsx';
import { formatPatientLabel } from './patientLabels.ts';
import { PatientOptions, type PatientOptionsProps } from './PatientOptions.tsx';
import { RegistrationDialog } from './RegistrationDialog.tsx';

interface PatientFieldProps extends PatientOptionsProps, Partial<FieldProps> {
  ref?: PickerFieldProps['ref'];
  value: PatientSummary | undefined;
  placeholder?: string;
  disabled?: boolean;
}

function PatientPicker({
  onDismiss,
  ...props
}: PatientOptionsProps & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const canRegister = usePermission('records:write');
  const [isRegistering, setIsRegistering] = useState(false);
  if (isRegistering) {
    return (
      <RegistrationDialog
        locationId={props.locationId}
        onSelect={props.onChange}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={t('patients.choose')} onDismiss={onDismiss}>
      <PatientOptions {...props} />
      {canRegister && (
        <Button
          isCompact
          variant="tinted"
          icon={Plus}
          label={t('patients.add')}
          onPress={() => setIsRegistering(true)}
        />
      )}
    </Sheet>
  );
}

export function PatientField({
  value,
  onChange,
  locationId,
  ...props
}: PatientFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t('caseFields.patient')}
      icon={User}
      valueText={value && formatPatientLabel(value)}
      renderPicker={(closePicker) => (
        <PatientPicker
          locationId={locationId}
          onDismiss={closePicker}
          onChange={(patient) => {
            closePicker();
            onChange(patient);
          }}
        />
      )}
      {...props}
    />
  );
}

/** Holds the patient's id, and loads the name of a prefilled one. */
export function FormPatientField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...props
}: FormFieldProps<Values, Output> &
  Partial<Omit<PatientFieldProps, 'value'>>): ReactNode {
  const { field, error } = useFormField({ control, name });
  const { ref } = field;
  const [pickedPatient, setPickedPatient] = useState<PatientSummary>();
  const isPicked = pickedPatient?.id === field.value;
  const patientQuery = usePatientQuery(isPicked ? undefined : field.value);
  return (
    <PatientField
      ref={ref}
      value={isPicked ? pickedPatient : patientQuery.data}
      error={error}
      onChange={(patient) => {
        setPickedPatient(patient);
        field.onChange(patient.id);
        onChange?.(patient);
      }}
      {...props}
    />
  );
}
