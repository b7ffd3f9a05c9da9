import type { InsertionPoint } from '@sagitta/core/reports/document/textPositions.ts';
import i18next from 'i18next';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { transcribeRecording } from '../../services/dictationService.ts';
import { blockPageUnload } from '../../services/platform/blockPageUnload';
import { hasUserChanged, useSessionStore } from '../../store/sessionStore.ts';
import { showInfoToast } from '../../utils/toasts.ts';
import {
  captureInsertionPoint,
  insertReportText,
} from '../report/editor/reportInsertion.ts';
import { Dictation } from './Dictation.ts';
import {
  findStoredRecording,
  removeStoredRecording,
  storeRecording,
} from './storedRecordings.ts';
import type { Transcriber } from './Transcriber.ts';

/** A case has one dictation at a time, so that its transcripts can't arrive out of order. */
export const useDictationStore = create<{
  dictationsByCaseId: Record<string, Dictation>;
  isMicrophoneDenied: boolean;
}>()(() => ({ dictationsByCaseId: {}, isMicrophoneDenied: false }));

export function useDictation(caseId: string): Dictation | undefined {
  return useDictationStore((state) => state.dictationsByCaseId[caseId]);
}

export function findDictation(caseId: string): Dictation | undefined {
  return useDictationStore.getState().dictationsByCaseId[caseId];
}

function listDictations(): Dictation[] {
  return Object.values(useDictationStore.getState().dictationsByCaseId);
}

function removeDictation(dictation: Dictation): void {
  useDictationStore.setState(({ dictationsByCaseId }) => ({
    dictationsByCaseId: Object.fromEntries(
      Object.entries(dictationsByCaseId).filter(
        ([, other]) => other !== dictation,
      ),
    ),
  }));
}

function addDictation(
  transcriber: Pick<Transcriber, 'transcribeRecording'>,
  caseId: string,
  point: InsertionPoint | null,
  restoredName: string | null = null,
): Dictation {
  const session = useSessionStore.getState();
  const allowPageUnload = restoredName ? undefined : blockPageUnload();
  let storedName = Promise.resolve(restoredName);
  const dictation = new Dictation({
    transcriber,
    tenantId: session.tenantId,
    insertText: (text) => insertReportText(caseId, { text, point }),
    onRecorded(recording) {
      storedName = storeRecording(caseId, {
        ...recording,
        point,
        tenantId: session.tenantId,
      });
      void storedName.then((name) => {
        dictation.store.setState({ isStored: name !== null });
        if (name) allowPageUnload?.();
      });
    },
    onLimit: () => showInfoToast(i18next.t('dictation.limitReached')),
    onEnd(outcome) {
      allowPageUnload?.();
      removeDictation(dictation);
      // After a sign-out it stays as ciphertext, like a draft.
      if (!hasUserChanged(useSessionStore.getState(), session))
        void storedName.then(removeStoredRecording);
      if (outcome === 'denied')
        useDictationStore.setState({ isMicrophoneDenied: true });
      if (outcome === 'denied' || outcome === 'microphoneFailed')
        showInfoToast(i18next.t(`dictation.${outcome}`));
    },
  });
  useDictationStore.setState(({ dictationsByCaseId }) => ({
    dictationsByCaseId: { ...dictationsByCaseId, [caseId]: dictation },
  }));
  return dictation;
}

export function startDictation(transcriber: Transcriber, caseId: string): void {
  if (
    findDictation(caseId) ||
    listDictations().some(({ usesMicrophone }) => usesMicrophone)
  )
    return;
  void addDictation(
    transcriber,
    caseId,
    captureInsertionPoint(caseId),
  ).startRecording(transcriber);
}

/** Offers the case's recording that a reload, a restart or a sign-out left untranscribed. */
export async function restoreDictation(caseId: string): Promise<void> {
  if (findDictation(caseId)) return;
  const recording = await findStoredRecording(caseId).catch(() => null);
  if (!recording || findDictation(caseId)) return;
  addDictation(
    { transcribeRecording },
    caseId,
    recording.point,
    recording.name,
  ).restoreRecording(recording);
}

/** Returns false, and tells the user, while a signature would leave dictated words out. */
export function checkDictationIsFinished(caseId: string): boolean {
  const dictation = findDictation(caseId);
  if (!dictation) return true;
  // A permission prompt may stay unanswered.
  if (dictation.store.getState().phase === 'starting') {
    dictation.discardRecording();
    return true;
  }
  showInfoToast(i18next.t('dictation.finishFirst'));
  return false;
}

useSessionStore.subscribe((session, previous) => {
  for (const dictation of listDictations()) {
    if (hasUserChanged(session, previous)) dictation.discardRecording();
    else if (session.isLocked) void dictation.stopRecording();
  }
});

AppState.addEventListener('change', (state) => {
  for (const dictation of listDictations()) {
    // Android's permission prompt also sends the app to the background.
    if (
      state === 'background' &&
      dictation.store.getState().phase === 'recording'
    )
      void dictation.stopRecording();
  }
});
