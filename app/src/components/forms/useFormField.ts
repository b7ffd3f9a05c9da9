import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { getValidationMessage } from '../../utils/errorMessages.ts';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** Binds a control to a form, with its error in the user's words. */
export function useFormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): { field: ControllerRenderProps<Values>; error: string | undefined } {
  const { field, fieldState } = useController(props);
  return {
    field,
    error:
      fieldState.error &&
      getValidationMessage(fieldState.error.message ?? 'invalid'),
  };
}
