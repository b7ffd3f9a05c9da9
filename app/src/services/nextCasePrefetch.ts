import NetInfo from '@react-native-community/netinfo';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { findInitialSeries } from '@sagitta/core/imaging/initialSeries.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { focusManager, QueryObserver } from '@tanstack/react-query';
import { prefetchStore } from '../store/prefetchStore.ts';
import {
  subscribeToScopeChange,
  useSessionStore,
} from '../store/sessionStore.ts';
import { activeCaseIdStore } from '../store/viewerStore.ts';
import type { LoadableStack } from '../viewer/loading/loadOrder.ts';
import { buildStackFrames } from '../viewer/state/study.ts';
import { isTransientError } from './api/ApiError.ts';
import { callApi } from './api/client.ts';
import { buildQueryKey, queryClient } from './api/queryClient.ts';
import { frameLoader, getStudySignature } from './imagingService.ts';
import { isConnectionMetered } from './platform/isConnectionMetered';

/** A screen that has just opened gets the link first. */
const START_DELAY_MS = 300;

interface Prefetch {
  caseDetail: Case;
  controller: AbortController;
  stack?: LoadableStack;
}

let prefetch: Prefetch | null = null;
let isMetered = true;

/** Starts, resumes or pauses the download of the frames. */
function updateDownload(): void {
  frameLoader.setUpcomingStack(isMetered ? null : (prefetch?.stack ?? null));
}

/** The frames of a case that the reader has opened meanwhile stay in the cache. */
function dropPrefetch(): void {
  if (!prefetch) return;
  const { caseDetail, controller, stack } = prefetch;
  prefetch = null;
  controller.abort();
  prefetchStore.setState(null);
  updateDownload();
  if (stack && caseDetail.id !== activeCaseIdStore.getState()) {
    frameLoader.deleteFrames(stack);
  }
}

async function startPrefetch(caseDetail: Case): Promise<void> {
  const started: Prefetch = { caseDetail, controller: new AbortController() };
  prefetch = started;
  const manifest = await callApi(
    imagingRoutes.getManifest,
    { params: { id: caseDetail.id }, query: { purpose: 'prefetch' } },
    { signal: started.controller.signal },
  ).catch(() => null);
  if (prefetch !== started) return;
  if (!manifest) return dropPrefetch();
  prefetchStore.setState({ caseDetail: started.caseDetail, manifest });
  const series = findInitialSeries(manifest.series, caseDetail.modality);
  if (!series) return;
  started.stack = {
    id: series.id,
    caseId: caseDetail.id,
    frames: buildStackFrames(series),
  };
  updateDownload();
}

function updatePrefetch(nextCase: Case | null): void {
  if (
    nextCase &&
    prefetch?.caseDetail.id === nextCase.id &&
    getStudySignature(prefetch.caseDetail) === getStudySignature(nextCase)
  ) {
    prefetch.caseDetail = nextCase;
    prefetchStore.setState(
      (state) => state && { ...state, caseDetail: nextCase },
    );
    // Resumes a download that has failed.
    updateDownload();
    return;
  }
  dropPrefetch();
  // A hidden tab would take the link from the visible one.
  if (nextCase && !isMetered && focusManager.isFocused())
    void startPrefetch(nextCase);
}

/** Returns a function that stops following. */
function followNextCase(): () => void {
  const input = {
    query: { exceptCaseId: activeCaseIdStore.getState() ?? undefined },
  };
  return new QueryObserver(queryClient, {
    queryKey: buildQueryKey(worklistRoutes.getNextCase, input),
    queryFn: ({ signal }) =>
      callApi(worklistRoutes.getNextCase, input, { signal }),
    staleTime: 0,
    gcTime: 0,
    meta: { refetchOn: ['case:updated'] },
  }).subscribe(({ data, error, isFetching }) => {
    if (isFetching || isTransientError(error)) return;
    updatePrefetch(error ? null : (data?.case ?? null));
  });
}

/** Keeps the first series of the reader's next case loaded, until the returned function is called. */
export function prefetchNextCase(): () => void {
  isMetered = true;
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let stopFollowing: (() => void) | undefined;

  function pausePrefetch(): void {
    clearTimeout(startTimer);
    stopFollowing?.();
  }

  function stopPrefetch(): void {
    pausePrefetch();
    dropPrefetch();
  }

  function restartPrefetch(): void {
    // What arrived over Wi-Fi stays, so it isn't downloaded again over mobile data.
    if ((isMetered && !prefetch) || useSessionStore.getState().isLocked)
      return stopPrefetch();
    pausePrefetch();
    startTimer = setTimeout(
      () => (stopFollowing = followNextCase()),
      START_DELAY_MS,
    );
  }

  const subscriptions = [
    activeCaseIdStore.subscribe(restartPrefetch),
    useSessionStore.subscribe(({ isLocked }, previous) => {
      if (isLocked !== previous.isLocked) restartPrefetch();
    }),
    subscribeToScopeChange(stopPrefetch),
    // It also reports the current state.
    NetInfo.addEventListener((state) => {
      if (isMetered === isConnectionMetered(state)) return;
      isMetered = !isMetered;
      updateDownload();
      restartPrefetch();
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopPrefetch();
  };
}
