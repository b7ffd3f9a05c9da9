import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type {
  PatientListItem,
  PatientSummary,
} from '@sagitta/core/patients/schemas.ts';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  usePatientQuery,
  usePatientsQuery,
} from '../../services/patientService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { Button } from '../Button.tsx';
import type { FieldProps } from '../fields/Field.tsx';
import { PickerField } from '../fields/PickerField.tsx';
import { SearchField } from '../fields/SearchField.tsx';
import { useFormField, type FormFieldProps } from '../forms/useFormField.ts';
import { Column } from '../Layout.tsx';
import { Sheet } from '../Sheet.tsx';
import { EmptyState } from '../states/EmptyState.tsx';
import { QueryContent } from '../states/QueryContent.tsx';
import { CardSkeletons } from '../states/Skeleton.tsx';
import { Text } from '../Text.tsx';
import { PatientRow } from './PatientRow.tsx';
import { RegistrationDialog } from './RegistrationDialog.tsx';

const OPTION_COUNT = 5;

interface PatientOptionsProps {
  /** Offers only the patients of this location. */
  locationId?: string;
  onChange: (patient: PatientListItem) => void;
}

interface PatientFieldProps extends PatientOptionsProps, Partial<FieldProps> {
  value: PatientSummary | undefined;
  placeholder?: string;
  disabled?: boolean;
}

export function PatientOptions({
  locationId,
  onChange,
  initialQuery = '',
  excludedId,
}: PatientOptionsProps & {
  initialQuery?: string;
  excludedId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const [text, setText] = useState(initialQuery);
  const query = useDebouncedValue(text);
  const patientsQuery = usePatientsQuery(
    { query, locationId: locationId || undefined },
    OPTION_COUNT,
  );
  const options = patientsQuery.data?.filter(({ id }) => id !== excludedId);
  return (
    <Column gap="sm" style={styles.options}>
      <SearchField
        label={t('patients.search')}
        value={text}
        onChangeText={setText}
        autoFocus={isDesktop}
      />
      <QueryContent
        query={{ ...patientsQuery, data: options }}
        skeleton={<CardSkeletons count={4} />}>
        {(patients) =>
          patients.length === 0 ? (
            <EmptyState
              icon={SearchX}
              message={t(
                query ? 'patients.noMatches' : 'patients.noneAtLocation',
              )}
            />
          ) : (
            patients.map((patient) => (
              <PatientRow
                key={patient.id}
                patient={patient}
                onPress={() => onChange(patient)}
              />
            ))
          )
        }
      </QueryContent>
      {patientsQuery.hasNextPage && (
        <Text variant="caption" color="secondary" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Column>
  );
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
      valueText={value && joinLabels(formatPatientName(value), value.mrn)}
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
  const [pickedPatient, setPickedPatient] = useState<PatientSummary>();
  const isPicked = pickedPatient?.id === field.value;
  const patientQuery = usePatientQuery(isPicked ? undefined : field.value);
  return (
    <PatientField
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

const styles = StyleSheet.create({
  options: { minHeight: 420 },
});
