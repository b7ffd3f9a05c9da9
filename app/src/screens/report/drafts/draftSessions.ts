import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { blockPageUnload } from '../../../services/platform/blockPageUnload';
import { createDraftApi } from '../../../services/reportService.ts';
import {
  subscribeToKeyErasure,
  subscribeToScopeChange,
  subscribeToUnlock,
  useSessionStore,
} from '../../../store/sessionStore.ts';
import { createResourceToggle } from '../../../utils/createResourceToggle.ts';
import { DraftSession } from './DraftSession.ts';
import { isRefused, isWriteDenial, type DraftState } from './draftState.ts';
import { createLocalRecordStore } from './localRecords.ts';
import { subscribeToForeground } from '../../../services/platform/subscribeToForeground';

const sessionsByCaseId = new Map<string, DraftSession>();
const writeDenialListeners = new Set<() => void>();
let authorId: string | undefined;
const setUnloadBlocked = createResourceToggle(blockPageUnload);

function saveAllDrafts(): Promise<unknown> {
  return Promise.all(
    [...sessionsByCaseId.values()].map((session) =>
      isRefused(session.state) ? session.saveLocally() : session.saveNow(),
    ),
  );
}

/** The browser asks before closing only while a text is stored nowhere. */
function updateUnloadGuard(): void {
  const hasUnstoredText = [...sessionsByCaseId.values()].some(
    ({ state }) => !state.isSynced && state.localCopy === 'failed',
  );
  setUnloadBlocked(hasUnstoredText);
}

export function subscribeToWriteDenial(listener: () => void): () => void {
  writeDenialListeners.add(listener);
  return () => void writeDenialListeners.delete(listener);
}

function announceWriteDenial(
  { error }: DraftState,
  previous: DraftState,
): void {
  if (error === previous.error || !isWriteDenial(error)) return;
  for (const listener of writeDenialListeners) listener();
}

export function findDraftSession(caseId: string): DraftSession | undefined {
  return sessionsByCaseId.get(caseId);
}

export function getDraftSession(caseId: string): DraftSession {
  let session = sessionsByCaseId.get(caseId);
  if (!session) {
    const { tenantId, profile } = useSessionStore.getState();
    authorId = profile?.userId;
    session = new DraftSession({
      api: createDraftApi(tenantId, caseId),
      localDrafts: createLocalRecordStore('report', caseId),
      createEditorId: randomUUID,
    });
    session.store.subscribe(updateUnloadGuard);
    session.store.subscribe(announceWriteDenial);
    sessionsByCaseId.set(caseId, session);
  }
  return session;
}

export function closeDraftSession(caseId: string): void {
  sessionsByCaseId.get(caseId)?.disposeSession();
  sessionsByCaseId.delete(caseId);
  updateUnloadGuard();
}

export function discardLocalDraft(
  caseId: string,
  editorId: string,
): Promise<void> {
  // The session would write its record again.
  if (findDraftSession(caseId)?.hasEditorId(editorId))
    closeDraftSession(caseId);
  return createLocalRecordStore('report', caseId).removeRecord(editorId);
}

subscribeToKeyErasure(saveAllDrafts);
subscribeToUnlock(() => void saveAllDrafts());
subscribeToForeground(() => void saveAllDrafts());
onlineManager.subscribe(() => void saveAllDrafts());

subscribeToScopeChange(() => {
  // For another user, the key erasure has already saved under the author's key.
  const isSameUser = useSessionStore.getState().profile?.userId === authorId;
  for (const [caseId, session] of sessionsByCaseId) {
    if (isSameUser) void session.saveLocally();
    closeDraftSession(caseId);
  }
});
