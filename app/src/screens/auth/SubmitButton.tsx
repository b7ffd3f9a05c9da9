import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { ErrorCallout } from './ErrorCallout.tsx';
import type { AccountSubmit } from './useAccountSubmit.ts';

/** An account form's main button, below the failure of its last attempt. */
export function SubmitButton({
  label,
  submitForm,
  isSubmitting,
  error,
}: AccountSubmit & { label: string }): ReactNode {
  return (
    <>
      <ErrorCallout error={error} />
      <Button label={label} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
