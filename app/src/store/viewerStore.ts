import type {
  FrameReference,
  VoiWindow,
} from '@sagitta/core/imaging/frameInfo.ts';
import { LRUCache } from 'lru-cache';
import { viewerWindow } from '../services/platform/viewerWindow';
import { requestDisplay } from '../viewer/state/arrangement.ts';
import {
  createViewerStore,
  type DisplayRequest,
  type ViewerStore,
} from '../viewer/state/viewerState.ts';
import { subscribeToScopeChange } from './sessionStore.ts';

const MAX_REMEMBERED_CASES = 20;

const viewerStores = new LRUCache<string, ViewerStore>({
  max: MAX_REMEMBERED_CASES,
  memoMethod: createViewerStore,
});

subscribeToScopeChange(() => viewerStores.clear());

/** It outlives the screens, so that a reader who returns to a case finds it as they left it. */
export function getViewerStore(caseId: string): ViewerStore {
  return viewerStores.memo(caseId);
}

function showInAllWindows(caseId: string, request: DisplayRequest): void {
  requestDisplay(getViewerStore(caseId), request);
  viewerWindow.forwardRequest(caseId, request);
}

/** Like the functions below, it takes effect when the case's viewer has loaded. */
export function showSeries(caseId: string, seriesId: string): void {
  requestDisplay(getViewerStore(caseId), { caseId, seriesId });
}

/** A null `window` restores the frame's default, and an absent one keeps the viewport's. */
export function showFrame(
  caseId: string,
  { instanceId, frameNumber }: FrameReference,
  window?: VoiWindow | null,
  priorCaseId?: string,
): void {
  showInAllWindows(caseId, {
    caseId: priorCaseId ?? caseId,
    frame: { instanceId, frameNumber },
    window,
  });
}

/** Shows the frame of an AI finding with the overlay on. */
export function showFinding(
  caseId: string,
  { instanceId, frameNumber }: FrameReference,
): void {
  showInAllWindows(caseId, {
    caseId,
    frame: { instanceId, frameNumber },
    showsFindings: true,
  });
}

/** Opens the prior's most comparable series beside the current study. */
export function showPrior(caseId: string, priorCaseId: string): void {
  showInAllWindows(caseId, { caseId: priorCaseId });
}
