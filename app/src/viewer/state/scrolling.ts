import type { Vector3 } from '@sagitta/core/imaging/frameInfo.ts';
import { addVectors } from '@sagitta/core/imaging/vectors.ts';
import {
  arePlanesParallel,
  getPlaneDistance,
  type ImagePlane,
} from '../geometry/patientSpace.ts';
import { clampValue } from '../geometry/points.ts';
import type { Stack } from './study.ts';
import {
  getActiveViewport,
  getCurrentFrame,
  type ViewerState,
  type ViewerStore,
  type ViewportState,
} from './viewerState.ts';

const POSITION_TOLERANCE_MM = 0.01;
const LEVEL_TOLERANCE_MM = 5;

/** Positions are comparable only within one frame of reference of one study. */
export function getSpaceKey(viewport: ViewportState): string {
  const { caseId, id } = viewport.stack;
  return `${caseId}:${getCurrentFrame(viewport).frameOfReferenceUid ?? id}`;
}

/** The frames parallel to `plane` that are nearest to `point`: one per volume of the stack. */
function findNearestIndexes(
  { frames }: Stack,
  plane: ImagePlane,
  point: Vector3,
): number[] {
  let indexes: number[] = [];
  let nearestDistance = Infinity;
  frames.forEach((frame, index) => {
    if (!frame.plane) return;
    const distance = getPlaneDistance(frame.plane, point);
    const isNearer =
      Math.abs(distance) < Math.abs(nearestDistance) - POSITION_TOLERANCE_MM;
    const isSamePosition =
      Math.abs(distance - nearestDistance) <= POSITION_TOLERANCE_MM;
    if (!(isNearer || isSamePosition) || !arePlanesParallel(frame.plane, plane))
      return;
    if (isNearer) {
      indexes = [];
      nearestDistance = distance;
    }
    indexes.push(index);
  });
  return indexes;
}

/** The position of `leader` in the coordinates of `follower`, or null if the two aren't linked. */
function getLinkedPoint(
  { isLinked, linkAnchors }: ViewerState,
  leader: ViewportState,
  follower: ViewportState,
): Vector3 | null {
  const leaderPlane = getCurrentFrame(leader).plane;
  const followerPlane = getCurrentFrame(follower).plane;
  if (!isLinked || !leaderPlane || !followerPlane) return null;
  if (follower.isPlaying || !arePlanesParallel(leaderPlane, followerPlane))
    return null;
  if (getSpaceKey(leader) === getSpaceKey(follower)) return leaderPlane.center;
  const leaderAnchor = linkAnchors[getSpaceKey(leader)];
  const followerAnchor = linkAnchors[getSpaceKey(follower)];
  if (!leaderAnchor || !followerAnchor) return null;
  return addVectors(
    addVectors(leaderPlane.center, leaderAnchor, -1),
    followerAnchor,
  );
}

/** Whether a linked viewport is off the active one's level, as when its series ends earlier. */
export function isOffLinkedLevel(
  state: ViewerState,
  follower: ViewportState,
): boolean {
  const leader = getActiveViewport(state);
  const point = leader && getLinkedPoint(state, leader, follower);
  const { plane, sliceThickness } = getCurrentFrame(follower);
  if (
    !point ||
    !plane ||
    leader.stack.kind !== 'diagnostic' ||
    follower.stack.kind !== 'diagnostic'
  )
    return false;
  return (
    Math.abs(getPlaneDistance(plane, point)) >
    Math.max(sliceThickness ?? 0, LEVEL_TOLERANCE_MM)
  );
}

/** Moves `follower` to the position of `leader`, if the two are linked. */
export function followViewport(
  state: ViewerState,
  leader: ViewportState,
  follower: ViewportState,
): ViewportState {
  const point = getLinkedPoint(state, leader, follower);
  const followerPlane = getCurrentFrame(follower).plane;
  if (!point || !followerPlane) return follower;
  const { stack } = follower;
  const indexes = findNearestIndexes(stack, followerPlane, point);
  // A series of several phases or b-values stays in the volume that it shows.
  const volumeIndex =
    indexes.length > 1
      ? findNearestIndexes(stack, followerPlane, followerPlane.center).indexOf(
          follower.frameIndex,
        )
      : 0;
  const frameIndex = indexes[volumeIndex] ?? indexes[0] ?? follower.frameIndex;
  return { ...follower, frameIndex };
}

/** Shows the frame nearest to `requestedIndex`, and moves the linked viewports with it. */
export function scrollToFrame(
  store: ViewerStore,
  viewportIndex: number,
  requestedIndex: number,
): void {
  const state = store.getState();
  const viewport = state.viewports[viewportIndex];
  if (!viewport) return;
  const frameIndex = clampValue(
    requestedIndex,
    0,
    viewport.stack.frames.length - 1,
  );
  if (frameIndex === viewport.frameIndex) return;
  const leader = { ...viewport, frameIndex };
  store.setState({
    draft: viewportIndex === state.activeIndex ? null : state.draft,
    viewports: state.viewports.map((other, index) => {
      if (index === viewportIndex) return leader;
      return other && index < state.viewportCount
        ? followViewport(state, leader, other)
        : other;
    }),
  });
}

export function scrollByFrames(
  store: ViewerStore,
  viewportIndex: number,
  frameCount: number,
): void {
  const viewport = store.getState().viewports[viewportIndex];
  if (!viewport || frameCount === 0) return;
  scrollToFrame(store, viewportIndex, viewport.frameIndex + frameCount);
}

/**
 * Declares the slices on screen that are parallel to the one in `viewportIndex`
 * to show the same level. Returns false if no other coordinate space has one.
 */
export function linkAtCurrentFrames(
  store: ViewerStore,
  viewportIndex: number,
): boolean {
  const { viewports, viewportCount } = store.getState();
  const reference = viewports[viewportIndex];
  const referencePlane = reference && getCurrentFrame(reference).plane;
  if (!referencePlane) return false;
  const linkAnchors: ViewerState['linkAnchors'] = {};
  for (const viewport of [reference, ...viewports.slice(0, viewportCount)]) {
    const plane = viewport && getCurrentFrame(viewport).plane;
    if (plane && arePlanesParallel(plane, referencePlane)) {
      linkAnchors[getSpaceKey(viewport)] ??= plane.center;
    }
  }
  if (Object.keys(linkAnchors).length < 2) return false;
  store.setState({ isLinked: true, linkAnchors });
  return true;
}
