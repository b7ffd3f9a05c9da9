import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { ApiError } from '../../services/api/ApiError.ts';

export interface AccountSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field, for ErrorCallout. */
  error: unknown;
}

/** `useSubmit` without a toast. */
export function useAccountSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): AccountSubmit {
  const [error, setError] = useState<unknown>(null);
  const submitForm = useSubmit(form, (values) => {
    setError(null);
    return saveValues(values).catch((failure: unknown) => {
      const hasFieldErrors =
        failure instanceof ApiError && Object.keys(failure.fields).length > 0;
      if (hasFieldErrors) throw failure;
      setError(failure);
    });
  });
  return { submitForm, isSubmitting: form.formState.isSubmitting, error };
}
