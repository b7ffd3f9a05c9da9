import type {
  FrameReference,
  VoiWindow,
} from '@sagitta/core/imaging/frameInfo.ts';
import { LRUCache } from 'lru-cache';
import { createStore } from 'zustand';
import { frameLoader } from '../services/imagingService.ts';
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

/** The case of the focused screen. */
export const activeCaseIdStore = createStore<string | null>(() => null);

/** Requests the frame that the case's viewer will open on, unless it returns to another. */
export function preloadFirstFrame(caseId: string): void {
  const { viewports, pendingRequest } = getViewerStore(caseId).getState();
  if (viewports[0] || pendingRequest?.frame) return;
  frameLoader.preloadFirstFrame({ caseId, seriesId: pendingRequest?.seriesId });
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
