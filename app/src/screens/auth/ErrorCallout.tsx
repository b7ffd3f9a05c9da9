import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout.tsx';
import { getErrorMessage } from '../../utils/errorMessages.ts';

/** The account pages show failures in place, because the lock hides all toasts. */
export function ErrorCallout({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return <Callout tone="error" message={getErrorMessage(error)} />;
}
