// Decides which stack each viewport shows.
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { findInitialSeries } from '@sagitta/core/imaging/initialSeries.ts';
import { fitView } from '../geometry/viewTransform.ts';
import { followViewport, scrollToFrame } from './scrolling.ts';
import { findComparableStack, type Stack } from './study.ts';
import {
  DEFAULT_PRESENTATION,
  getActiveViewport,
  getCurrentFrame,
  updateViewport,
  type DisplayRequest,
  type ViewerState,
  type ViewerStore,
  type ViewportCount,
  type ViewportState,
} from './viewerState.ts';
import { hasHounsfieldUnits } from './windows.ts';

/** Keeps the viewport on its frame in a newer `stack`, even if late images renumber it. */
function updateViewportStack(
  viewport: ViewportState,
  stack: Stack,
): ViewportState {
  const frameIndex =
    stack.indexesByKey.get(getCurrentFrame(viewport).key) ??
    Math.min(viewport.frameIndex, stack.frames.length - 1);
  return { ...viewport, stack, frameIndex };
}

/** A stack that was shown before returns at the same frame, window and view. */
function assignStack(
  store: ViewerStore,
  viewportIndex: number,
  stack: Stack,
  initialState?: Partial<ViewportState>,
): void {
  const state = store.getState();
  const replaced = state.viewports[viewportIndex];
  if (replaced?.stack.id === stack.id) return;
  const { [stack.id]: restored, ...replacedViewportsByStackId } =
    state.replacedViewportsByStackId;
  if (replaced)
    replacedViewportsByStackId[replaced.stack.id] = {
      ...replaced,
      isPlaying: false,
    };
  let placed: ViewportState = {
    ...DEFAULT_PRESENTATION,
    stack,
    frameIndex: 0,
    ...initialState,
    ...(restored && updateViewportStack(restored, stack)),
  };
  state.viewports.slice(0, state.viewportCount).forEach((leader, index) => {
    if (leader && index !== viewportIndex)
      placed = followViewport(state, leader, placed);
  });
  store.setState({
    draft: null,
    replacedViewportsByStackId,
    viewports: state.viewports.map((viewport, index) =>
      index === viewportIndex ? placed : viewport,
    ),
  });
}

/** The first visible viewport that matches, starting with the active one. */
function findViewportIndex(
  { viewports, viewportCount, activeIndex }: ViewerState,
  isMatch: (stack: Stack | undefined) => boolean,
): number | undefined {
  return [activeIndex, 0, 1, 2, 3].find(
    (index) => index < viewportCount && isMatch(viewports[index]?.stack),
  );
}

/** Keeps the active viewport on screen, and fills empty ones with series that aren't shown. */
export function setViewportCount(
  store: ViewerStore,
  viewportCount: ViewportCount,
): void {
  const { viewports, activeIndex, stacksByCaseId, caseId } = store.getState();
  store.setState({
    viewportCount,
    ...(activeIndex >= viewportCount && {
      activeIndex: 0,
      viewports: [
        viewports[activeIndex] ?? null,
        ...viewports.filter((_, index) => index !== activeIndex),
      ],
    }),
  });
  const unusedStacks = (stacksByCaseId[caseId] ?? [])
    .filter(
      ({ id }) => !viewports.some((viewport) => viewport?.stack.id === id),
    )
    .sort(
      (a, b) =>
        Number(b.kind === 'diagnostic') - Number(a.kind === 'diagnostic'),
    );
  for (let index = 0; index < viewportCount; index++) {
    const stack = !store.getState().viewports[index] && unusedStacks.shift();
    if (stack) assignStack(store, index, stack);
  }
}

/** A prior starts at the same fraction of its stack, and a CT under the same window. */
function matchViewport(
  current: ViewportState,
  { frames }: Stack,
): Partial<ViewportState> {
  const frameIndex = Math.round(
    (current.frameIndex / Math.max(1, current.stack.frames.length - 1)) *
      (frames.length - 1),
  );
  const isSameScale = [getCurrentFrame(current), frames[frameIndex]!].every(
    hasHounsfieldUnits,
  );
  return { frameIndex, voi: isSameScale ? current.voi : null };
}

function showComparison(
  store: ViewerStore,
  priorStacks: Stack[],
  chosenStack?: Stack,
): void {
  const state = store.getState();
  const currentIndex =
    findViewportIndex(state, (stack) => stack?.caseId === state.caseId) ?? 0;
  const current = state.viewports[currentIndex];
  const priorStack =
    chosenStack ??
    (current
      ? findComparableStack(priorStacks, current.stack)
      : priorStacks[0]);
  if (!priorStack) return;
  // `currentIndex ^ 1` is the other viewport of the same row.
  const activeIndex =
    findViewportIndex(state, (stack) => stack?.caption.isPrior === true) ??
    currentIndex ^ 1;
  const viewportCount = state.viewportCount === 4 ? 4 : 2;
  store.setState({ viewportCount, activeIndex });
  assignStack(
    store,
    activeIndex,
    priorStack,
    current ? matchViewport(current, priorStack) : {},
  );
}

/** Shows a series, a frame or a prior, as soon as its study has been set. */
export function requestDisplay(
  store: ViewerStore,
  request: DisplayRequest,
): void {
  if (request.showsFindings) store.setState({ showsFindings: true });
  const state = store.getState();
  const isPrior = request.caseId !== state.caseId;
  if (isPrior && !state.priorCaseIds.includes(request.caseId)) {
    store.setState({ priorCaseIds: [...state.priorCaseIds, request.caseId] });
  }
  const stacks =
    state.stacksByCaseId[state.caseId] && state.stacksByCaseId[request.caseId];
  const frameKey = request.frame ? getFrameKey(request.frame) : '';
  const stack = stacks?.find(
    ({ id, indexesByKey }) =>
      id === request.seriesId || indexesByKey.has(frameKey),
  );
  // A late series or frame is missing until the manifest has been refetched.
  const isAvailable = stacks && (stack || !(request.seriesId ?? request.frame));
  store.setState({ pendingRequest: isAvailable ? null : request });
  if (!isAvailable) return;

  if (isPrior) {
    showComparison(store, stacks, stack);
  } else if (stack) {
    const shownIndex =
      request.frame &&
      findViewportIndex(state, (shown) => shown?.id === stack.id);
    const activeIndex =
      shownIndex ??
      findViewportIndex(state, (shown) => !shown?.caption.isPrior) ??
      state.activeIndex;
    store.setState({ activeIndex });
    assignStack(store, activeIndex, stack);
  }

  const frameIndex = stack?.indexesByKey.get(frameKey);
  const viewport = getActiveViewport(store.getState());
  if (frameIndex === undefined || !viewport) return;
  const { activeIndex } = store.getState();
  updateViewport(store, activeIndex, {
    isPlaying: false,
    view: fitView(viewport.view),
    ...(request.window !== undefined && { voi: request.window }),
  });
  scrollToFrame(store, activeIndex, frameIndex);
}

/** Adds or replaces a study. */
export function setStudy(
  store: ViewerStore,
  caseId: string,
  stacks: Stack[],
  modality = '',
): void {
  store.setState((state) => ({
    stacksByCaseId: { ...state.stacksByCaseId, [caseId]: stacks },
    viewports: state.viewports.map((viewport) => {
      if (viewport?.stack.caseId !== caseId) return viewport;
      const stack = stacks.find(({ id }) => id === viewport.stack.id);
      return stack ? updateViewportStack(viewport, stack) : null;
    }),
  }));
  const state = store.getState();
  const initialStack = findInitialSeries(stacks, modality);
  if (caseId === state.caseId && !state.viewports[0] && initialStack) {
    assignStack(store, 0, initialStack);
  }
  if (state.pendingRequest) requestDisplay(store, state.pendingRequest);
}

/** Takes a prior off the screen. A 1x2 comparison returns to one viewport. */
export function closePrior(store: ViewerStore, priorCaseId: string): void {
  const state = store.getState();
  const { [priorCaseId]: _closedStacks, ...stacksByCaseId } =
    state.stacksByCaseId;
  const remaining = state.viewports.filter(
    (viewport) => viewport?.stack.caseId !== priorCaseId,
  );
  const wasVisible =
    findViewportIndex(state, (stack) => stack?.caseId === priorCaseId) !==
    undefined;
  store.setState({
    stacksByCaseId,
    priorCaseIds: state.priorCaseIds.filter((id) => id !== priorCaseId),
    pendingRequest: null,
    viewports: state.viewports.map((_, index) => remaining[index] ?? null),
    activeIndex: 0,
  });
  if (wasVisible) setViewportCount(store, state.viewportCount === 4 ? 4 : 1);
}
