import { useRef } from 'react';
import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../../services/api/ApiError.ts';
import { showErrorToast } from '../../utils/toasts.ts';

/** Puts the server's field errors under their fields. Returns whether any belongs to `form`. */
export function showFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): boolean {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? error.fields : {},
  ).filter(([name]) => get(form.getValues(), name) !== undefined);
  fieldErrors.forEach(([name, message], index) => {
    form.setError(
      name as Path<Input>,
      { message },
      { shouldFocus: index === 0 },
    );
  });
  return fieldErrors.length > 0;
}

/**
 * Returns the form's submit action, which ignores a second tap while the first
 * is running. If `saveValues` rejects, the server's field errors go under their
 * fields and any other error becomes a toast. The typed values stay.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): () => void {
  const isSubmittingRef = useRef(false);

  function showFailure(error: unknown): void {
    if (!showFieldErrors(form, error)) showErrorToast(error, submitForm);
  }

  function submitForm(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    form
      .handleSubmit(saveValues)()
      .catch(showFailure)
      .finally(() => (isSubmittingRef.current = false));
  }

  return submitForm;
}
