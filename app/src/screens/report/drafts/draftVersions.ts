import { sanitizeReportHtml } from '@sagitta/core/reports/document/sanitizeReportHtml.ts';
import type {
  Draft,
  DraftContent,
  DraftUpdate,
} from '@sagitta/core/reports/schemas.ts';

/** A version vector: by `editorId`, the last `editSequence` that a text includes. */
export type EditHistory = Record<string, number>;

/** Text that the server hasn't confirmed, as one editor stored it on the device. */
export interface LocalDraft extends DraftUpdate {
  editorId: string;
  /** The earlier editors whose text this one recovered. */
  history: EditHistory;
  storedAt: number;
}

export function hasSameText(
  first: DraftContent,
  second: DraftContent,
): boolean {
  return (
    sanitizeReportHtml(first.bodyHtml) === sanitizeReportHtml(second.bodyHtml)
  );
}

export function includesEdit(
  history: EditHistory,
  { editorId, editSequence }: DraftUpdate,
): boolean {
  return editorId !== null && (history[editorId] ?? -1) >= editSequence;
}

/** Whether the server's draft makes `localDraft` redundant. */
export function isSuperseded(
  localDraft: LocalDraft,
  serverDraft: Draft,
): boolean {
  return (
    (serverDraft.editorId === localDraft.editorId &&
      serverDraft.editSequence >= localDraft.editSequence) ||
    hasSameText(localDraft, serverDraft)
  );
}
