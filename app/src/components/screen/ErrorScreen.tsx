import type { ReactNode } from 'react';
import { ApiError } from '../../services/api/ApiError.ts';
import { ErrorState } from '../states/ErrorState.tsx';
import { Screen } from './Screen.tsx';
import type { ScreenHeaderProps } from './ScreenHeader.tsx';

/** Shown in place of a screen that the member may not open, or whose URL names no record. */
export function ErrorScreen({
  code,
  ...header
}: ScreenHeaderProps & { code: 'forbidden' | 'not_found' }): ReactNode {
  return (
    <Screen {...header}>
      <ErrorState error={new ApiError(code)} />
    </Screen>
  );
}
