import {
  describeSelection,
  type InsertionPoint,
} from '@sagitta/core/reports/document/textPositions.ts';
import { subscribeToScopeChange } from '../../../store/sessionStore.ts';
import type { RichTextHandle } from '../richText/types.ts';
import { insertAtPoint, type TextInsertion } from './editorCommands.ts';

interface PendingInsertion {
  caseId: string;
  insertion: TextInsertion;
  /** The editor that has been sent the text. If it goes before confirming, the next one gets it. */
  editor?: RichTextHandle;
  resolve: (isInserted: boolean) => void;
}

const editorsByCaseId = new Map<string, RichTextHandle>();
const pendingInsertions = new Set<PendingInsertion>();

subscribeToScopeChange(() => {
  for (const { resolve } of pendingInsertions) resolve(false);
  pendingInsertions.clear();
  editorsByCaseId.clear();
});

/** One at a time, because each changes the positions of the next. */
function applyNextInsertion(caseId: string): void {
  const editor = editorsByCaseId.get(caseId);
  const pending = [...pendingInsertions].find((item) => item.caseId === caseId);
  if (!editor || !pending || pending.editor === editor) return;
  pending.editor = editor;
  insertAtPoint(editor, pending.insertion);
  editor.flushCommands(() => {
    pendingInsertions.delete(pending);
    pending.resolve(true);
    applyNextInsertion(caseId);
  });
}

/** Returns the function that unregisters the editor. */
export function registerEditor(
  caseId: string,
  editor: RichTextHandle,
): () => void {
  editorsByCaseId.set(caseId, editor);
  applyNextInsertion(caseId);
  return () => {
    if (editorsByCaseId.get(caseId) === editor) editorsByCaseId.delete(caseId);
  };
}

/** Remembers the section and position of the cursor, as plain JSON. Null if there is no cursor. */
export function captureInsertionPoint(caseId: string): InsertionPoint | null {
  const editor = editorsByCaseId.get(caseId);
  return editor ? describeSelection(editor.readText()) : null;
}

/**
 * Inserts text into the draft of `caseId`, at once or when its editor next
 * opens. Resolves false if the user or tenant changes first.
 */
export function insertReportText(
  caseId: string,
  insertion: TextInsertion,
): Promise<boolean> {
  return new Promise((resolve) => {
    pendingInsertions.add({ caseId, insertion, resolve });
    applyNextInsertion(caseId);
  });
}
