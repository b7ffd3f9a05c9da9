import { isDoctorActiveAt } from '@sagitta/core/doctors/schemas.ts';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDoctorsQuery } from '../../services/doctorService.ts';
import { useFormField } from '../forms/useFormField.ts';
import { useOnlyOption } from '../forms/useOnlyOption.ts';
import { OptionSheet } from '../OptionSheet.tsx';
import { NoDoctorsState } from '../records/NoDoctorsState.tsx';
import { Sheet } from '../Sheet.tsx';
import { QueryContent } from '../states/QueryContent.tsx';
import { CardSkeletons } from '../states/Skeleton.tsx';
import { PickerField } from './PickerField.tsx';

interface DoctorFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: Path<Values>;
  locationId: string | undefined;
  /** The name on the saved record, whose doctor may have left the location since. */
  currentName?: string;
}

/** Picks the id of an active doctor of a location. A new record starts with the only one. */
export function FormDoctorField<Values extends FieldValues, Output>({
  form,
  name,
  locationId,
  currentName,
}: DoctorFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField({ control: form.control, name });
  const { ref } = field;
  const doctorsQuery = useDoctorsQuery();
  const doctors = doctorsQuery.data?.items ?? [];
  const selectedName = doctors.find(({ id }) => id === field.value)?.name;
  const options = doctors
    .filter((doctor) => locationId && isDoctorActiveAt(doctor, locationId))
    .map((doctor) => ({
      value: doctor.id,
      label: doctor.name,
      caption: doctor.specialty,
    }));
  useOnlyOption(form, name, currentName === undefined ? options : []);
  const label = t('doctors.doctor');
  return (
    <PickerField
      ref={ref}
      label={label}
      icon={Stethoscope}
      error={error}
      disabled={!locationId}
      placeholder={locationId ? undefined : t('doctors.chooseLocationFirst')}
      valueText={field.value ? (selectedName ?? currentName) : undefined}
      renderPicker={(closePicker) =>
        options.length > 0 ? (
          <OptionSheet<string>
            title={label}
            options={options}
            value={field.value}
            onSelect={field.onChange}
            onDismiss={closePicker}
          />
        ) : (
          <Sheet title={label} onDismiss={closePicker}>
            <QueryContent
              query={doctorsQuery}
              skeleton={<CardSkeletons count={3} />}>
              {() => (
                <NoDoctorsState
                  locationId={locationId}
                  onNavigate={closePicker}
                />
              )}
            </QueryContent>
          </Sheet>
        )
      }
    />
  );
}
