import type { MessageContent } from '@sagitta/core/messages/schemas.ts';
import { useEffect } from 'react';
import { create } from 'zustand';
import {
  subscribeToScopeChange,
  useSessionStore,
} from '../../store/sessionStore.ts';
import { draftStorage } from '../session/encryptedStorage.ts';

export const EMPTY_DRAFT: MessageContent = { text: '', frame: null };

/** What has been typed but not sent, by case id. */
const useDraftStore = create<Record<string, MessageContent>>()(() => ({}));
/** A draft isn't written while its stored copy is being read, which would overwrite that copy. */
let restoreStates = new Map<string, 'reading' | 'restored'>();

subscribeToScopeChange(() => {
  restoreStates = new Map();
  useDraftStore.setState({}, true);
});

function getStorageName(caseId: string): string {
  return `messageDraft.${useSessionStore.getState().tenantId}.${caseId}`;
}

function getDraft(caseId: string): MessageContent {
  return useDraftStore.getState()[caseId] ?? EMPTY_DRAFT;
}

export function updateMessageDraft(
  caseId: string,
  changes: Partial<MessageContent>,
): void {
  const draft = { ...getDraft(caseId), ...changes };
  useDraftStore.setState({ [caseId]: draft });
  if (restoreStates.get(caseId) !== 'restored') return;
  const name = getStorageName(caseId);
  const write =
    draft.text || draft.frame
      ? draftStorage.writeItem(name, JSON.stringify(draft))
      : draftStorage.removeItem(name);
  // Without working storage, a draft lasts as long as the app stays open.
  write.catch(() => undefined);
}

async function restoreDraft(caseId: string): Promise<void> {
  const states = restoreStates;
  if (states.has(caseId)) return;
  states.set(caseId, 'reading');
  const json = await draftStorage
    .readItem(getStorageName(caseId))
    .catch(() => null);
  if (states !== restoreStates) return;
  states.set(caseId, 'restored');
  const stored = json ? (JSON.parse(json) as MessageContent) : EMPTY_DRAFT;
  const { text, frame } = getDraft(caseId);
  updateMessageDraft(caseId, {
    text: stored.text + text,
    frame: frame ?? stored.frame,
  });
}

export function useMessageDraft(caseId: string): MessageContent {
  useEffect(() => void restoreDraft(caseId), [caseId]);
  return useDraftStore((drafts) => drafts[caseId] ?? EMPTY_DRAFT);
}
