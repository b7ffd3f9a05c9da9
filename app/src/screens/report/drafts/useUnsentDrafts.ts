import { sanitizeReportHtml } from '@sagitta/core/reports/document/sanitizeReportHtml.ts';
import type { DraftContent } from '@sagitta/core/reports/schemas.ts';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../../utils/toasts.ts';
import { closeDraftSession, findDraftSession } from './draftSessions.ts';
import type { LocalDraft } from './draftVersions.ts';
import {
  createLocalRecordStore,
  subscribeToRecordRemoval,
} from './localRecords.ts';

/** The user's local drafts of a report that they can no longer edit. */
export function useUnsentDrafts(
  caseId: string,
  signedHtml: string | undefined,
): LocalDraft[] {
  const [localDrafts] = useState(() =>
    createLocalRecordStore<LocalDraft>('report', caseId),
  );
  const [drafts, setDrafts] = useState<LocalDraft[]>([]);

  useEffect(() => {
    const isSigned = ({ bodyHtml }: DraftContent): boolean =>
      sanitizeReportHtml(bodyHtml) === signedHtml;

    async function loadDrafts(): Promise<void> {
      const session = findDraftSession(caseId);
      await session?.saveLocally();
      // A signature whose response was lost leaves its session unsynced.
      if (
        session &&
        !session.state.isSynced &&
        isSigned(session.getContent())
      ) {
        closeDraftSession(caseId);
      }
      const unsentDrafts: LocalDraft[] = [];
      for (const draft of await localDrafts.listRecords()) {
        if (isSigned(draft)) {
          await localDrafts.removeRecord(draft.editorId);
        } else {
          unsentDrafts.push(draft);
        }
      }
      setDrafts(unsentDrafts);
    }
    loadDrafts().catch(showErrorToast);
  }, [caseId, localDrafts, signedHtml]);

  useEffect(
    () =>
      subscribeToRecordRemoval((editorId) =>
        setDrafts((current) =>
          current.filter((draft) => draft.editorId !== editorId),
        ),
      ),
    [],
  );

  return drafts;
}
