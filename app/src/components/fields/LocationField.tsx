import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { useFormField } from '../forms/useFormField.ts';
import { useOnlyOption } from '../forms/useOnlyOption.ts';
import { QueryContent } from '../states/QueryContent.tsx';
import { SelectField } from './SelectField.tsx';

interface LocationFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: Path<Values>;
  /** Limits the choice, such as to a patient's locations. */
  locationIds?: string[];
}

/** One of the member's locations. With only one to offer, it chooses that and shows nothing. */
export function FormLocationField<Values extends FieldValues, Output>({
  form,
  name,
  locationIds,
}: LocationFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField({ control: form.control, name });
  const { ref } = field;
  const locationsQuery = useLocationsQuery();
  const options = (locationsQuery.data?.items ?? [])
    .filter(({ id }) => locationIds?.includes(id) ?? true)
    .map((location) => ({ value: location.id, label: location.name }));
  const value: string | undefined = field.value;
  useOnlyOption(form, name, options);
  if (options.length === 1 && !error) return null;
  return (
    <QueryContent query={locationsQuery} skeleton={null}>
      {() => (
        <SelectField
          ref={ref}
          label={t('caseFields.location')}
          icon={Building}
          options={options}
          value={value}
          onChange={field.onChange}
          error={error}
        />
      )}
    </QueryContent>
  );
}
