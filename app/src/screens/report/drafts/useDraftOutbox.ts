import { onlineManager } from '@tanstack/react-query';
import createLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { isTransientError } from '../../../services/api/ApiError.ts';
import { createDraftApi } from '../../../services/reportService.ts';
import { useMember } from '../../../store/memberContext.ts';
import {
  subscribeToUnlock,
  useSessionStore,
} from '../../../store/sessionStore.ts';
import { RETRY_DELAY_MS } from './DraftSession.ts';
import { findDraftSession, subscribeToWriteDenial } from './draftSessions.ts';
import { isWriteDenial } from './draftState.ts';
import type { LocalDraft } from './draftVersions.ts';
import {
  createLocalRecordStore,
  listRecordCaseIds,
  subscribeToRecordRemoval,
} from './localRecords.ts';
import { sendLocalDraft } from './sendLocalDraft.ts';

export interface DeniedDraft extends LocalDraft {
  caseId: string;
}

/** Sends a case's local drafts, unless a session of this window does. Rejects on a transient failure. */
async function sendCaseDrafts(
  tenantId: string,
  caseId: string,
  isInScope: () => boolean,
): Promise<DeniedDraft[]> {
  const api = createDraftApi(tenantId, caseId);
  const records = createLocalRecordStore<LocalDraft>('report', caseId);
  const deniedDrafts: DeniedDraft[] = [];
  for (const draft of await records.listRecords()) {
    const session = findDraftSession(caseId);
    if (!isInScope() || (session && !isWriteDenial(session.state.error))) break;
    const error = await sendLocalDraft(api, draft).then(
      () => null,
      (failure: unknown) => failure as Error,
    );
    if (error && isTransientError(error)) throw error;
    // An editor may have rewritten or recovered the record during the request.
    const currentDraft = (await records.listRecords()).find(
      ({ editorId }) => editorId === draft.editorId,
    );
    if (!error) {
      if (currentDraft?.editSequence === draft.editSequence)
        await records.removeRecord(draft.editorId);
      void findDraftSession(caseId)?.refreshDraft();
    } else if (currentDraft && isWriteDenial(error)) {
      deniedDrafts.push({ ...currentDraft, caseId });
    }
  }
  return deniedDrafts;
}

/**
 * Sends the drafts that a restart, a sign-out or a closed tab left on the device.
 * Returns those of reports that the user may no longer write. A conflicting one
 * waits for its editor to open.
 */
export function useDraftOutbox(): DeniedDraft[] {
  const { tenantId, userId } = useMember();
  const [deniedDrafts, setDeniedDrafts] = useState<DeniedDraft[]>([]);

  useEffect(() => {
    let isMounted = true;
    const enqueueTask = createLimit(1);
    let isQueued = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function isInScope(): boolean {
      const session = useSessionStore.getState();
      return (
        isMounted &&
        session.tenantId === tenantId &&
        session.profile?.userId === userId
      );
    }

    async function sendDrafts(): Promise<void> {
      isQueued = false;
      clearTimeout(retryTimer);
      const drafts: DeniedDraft[] = [];
      for (const caseId of await listRecordCaseIds('report'))
        drafts.push(...(await sendCaseDrafts(tenantId, caseId, isInScope)));
      if (isInScope()) setDeniedDrafts(drafts);
    }

    function flushOutbox(): void {
      if (isQueued) return;
      isQueued = true;
      enqueueTask(sendDrafts).catch(() => {
        if (isInScope()) retryTimer = setTimeout(flushOutbox, RETRY_DELAY_MS);
      });
    }

    flushOutbox();
    const unsubscribers = [
      onlineManager.subscribe((isOnline) => isOnline && flushOutbox()),
      subscribeToUnlock(flushOutbox),
      subscribeToWriteDenial(flushOutbox),
      subscribeToRecordRemoval((editorId) =>
        setDeniedDrafts((drafts) =>
          drafts.filter((draft) => draft.editorId !== editorId),
        ),
      ),
    ];
    return () => {
      isMounted = false;
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      setDeniedDrafts([]);
    };
  }, [tenantId, userId]);

  return deniedDrafts;
}
