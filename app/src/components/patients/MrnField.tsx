import Hash from 'lucide-react-native/icons/hash';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSuggestedMrn } from '../../services/patientService.ts';
import { Button } from '../Button.tsx';
import { FormTextField } from '../forms/FormFields.tsx';
import { Column } from '../Layout.tsx';
import type { PatientForm } from './patientForm.ts';

/** Fills in the location's next free MRN unless one was typed, and offers it again after an error. */
export function MrnField({ form }: { form: PatientForm }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, resetField, setValue } = form;
  const [locationId, mrn] = useWatch({ control, name: ['locationId', 'mrn'] });
  const { errors } = useFormState({ control, name: 'mrn' });
  const suggestedMrn = useSuggestedMrn(locationId);
  const filledRef = useRef({ locationId: '', mrn: '' });

  useEffect(() => {
    const filled = filledRef.current;
    if (!suggestedMrn || filled.locationId === locationId) return;
    filledRef.current = { locationId, mrn: suggestedMrn };
    if (['', filled.mrn].includes(getValues('mrn'))) {
      resetField('mrn', { defaultValue: suggestedMrn });
    }
  }, [getValues, locationId, resetField, suggestedMrn]);

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="mrn"
        label={t('patientFields.mrn')}
        hint={t(
          mrn === suggestedMrn ? 'patients.mrnSuggested' : 'patients.mrnHint',
        )}
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {errors.mrn && suggestedMrn !== undefined && mrn !== suggestedMrn && (
        <Button
          isCompact
          variant="tinted"
          label={t('patients.useMrn', { mrn: suggestedMrn })}
          onPress={() =>
            setValue('mrn', suggestedMrn, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </Column>
  );
}
