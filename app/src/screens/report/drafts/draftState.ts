import type { Draft } from '@sagitta/core/reports/schemas.ts';
import {
  hasErrorCode,
  isTransientError,
} from '../../../services/api/ApiError.ts';

export interface DraftState {
  /** False until a text has come from the server or the device. */
  isLoaded: boolean;
  /** True until a template or the blank report has been chosen. */
  isBlank: boolean;
  /** Raised whenever the text is replaced from outside the editor. */
  contentKey: number;
  templateId: string | null;
  /** Whether the server has the latest edit. */
  isSynced: boolean;
  localCopy: 'current' | 'outdated' | 'failed';
  /** Why the last call to the server failed. */
  error: unknown;
  /** The server's version, while the user has to choose. */
  conflict: Draft | null;
  /** Of the screens in the stack that show this draft, the one that holds the editor. */
  activeViewId: string | null;
}

export const INITIAL_DRAFT_STATE: DraftState = {
  isLoaded: false,
  isBlank: true,
  contentKey: 0,
  templateId: null,
  isSynced: true,
  localCopy: 'outdated',
  error: null,
  conflict: null,
  activeViewId: null,
};

/** Whether the last call failed in a way that repeating it won't cure. */
export function isRefused({ error }: DraftState): boolean {
  return error !== null && !isTransientError(error);
}

/** Whether `error` means that the report is no longer the user's to write. */
export function isWriteDenial(error: unknown): boolean {
  return hasErrorCode(
    error,
    'forbidden',
    'not_found',
    'not_assignee',
    'report_final',
    'invalid_case_status',
  );
}

export type SaveStatus = 'saved' | 'saving' | 'savedLocally' | 'unsaved';

export function getSaveStatus({
  isSynced,
  localCopy,
  error,
  conflict,
}: DraftState): SaveStatus {
  if (isSynced) return 'saved';
  if ((!error && !conflict) || localCopy === 'outdated') return 'saving';
  return localCopy === 'current' ? 'savedLocally' : 'unsaved';
}
