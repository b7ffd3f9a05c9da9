import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Column } from '../Layout.tsx';
import type { Option } from '../OptionSheet.tsx';
import { SelectionCard } from '../SelectionCard.tsx';
import { useFormField, type FormFieldProps } from './useFormField.ts';

interface CardChoiceProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<unknown>[];
}

/** One of a few options that each need a line of explanation. */
export function FormCardChoice<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormFieldProps<Values, Output> & CardChoiceProps): ReactNode {
  const { field } = useFormField({ control, name });
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => (
        <SelectionCard
          key={String(option.value)}
          icon={option.icon}
          title={option.label}
          caption={option.caption}
          isSelected={field.value === option.value}
          onPress={() => field.onChange(option.value)}
        />
      ))}
    </Column>
  );
}
