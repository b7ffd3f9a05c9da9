import { useEffect } from 'react';
import {
  useWatch,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';

/** Chooses the option of a field that has exactly one. */
export function useOnlyOption<Values extends FieldValues, Output>(
  { control, resetField }: UseFormReturn<Values, unknown, Output>,
  name: Path<Values>,
  options: { value: string }[],
): void {
  const value: unknown = useWatch({ control, name });
  const onlyValue = options.length === 1 ? options[0]?.value : undefined;
  useEffect(() => {
    if (!onlyValue || value === onlyValue) return;
    // As the default value, it doesn't count as an unsaved change.
    resetField(name, {
      defaultValue: onlyValue as PathValue<Values, Path<Values>>,
    });
  }, [name, onlyValue, resetField, value]);
}
