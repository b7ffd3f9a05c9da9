import type { Vector3 } from '@sagitta/core/imaging/frameInfo.ts';
import {
  addVectors,
  arePlanesParallel,
  getPlaneDistance,
  type ImagePlane,
} from '../geometry/patientSpace.ts';
import { clampValue } from '../geometry/points.ts';
import type { Stack } from './study.ts';
import {
  getCurrentFrame,
  type ViewerState,
  type ViewerStore,
  type ViewportState,
} from './viewerState.ts';

const POSITION_TOLERANCE_MM = 0.01;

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

/** Moves `follower` to the position of `leader`, if the two can be linked. */
export function followViewport(
  { isLinked, linkAnchors }: ViewerState,
  leader: ViewportState,
  follower: ViewportState,
): ViewportState {
  const leaderPlane = getCurrentFrame(leader).plane;
  const followerPlane = getCurrentFrame(follower).plane;
  if (!isLinked || !leaderPlane || !followerPlane) return follower;
  if (follower.isPlaying || !arePlanesParallel(leaderPlane, followerPlane))
    return follower;
  let point = leaderPlane.center;
  if (getSpaceKey(leader) !== getSpaceKey(follower)) {
    const leaderAnchor = linkAnchors[getSpaceKey(leader)];
    const followerAnchor = linkAnchors[getSpaceKey(follower)];
    if (!leaderAnchor || !followerAnchor) return follower;
    point = addVectors(addVectors(point, leaderAnchor, -1), followerAnchor);
  }
  const { stack } = follower;
  const indexes = findNearestIndexes(stack, leaderPlane, point);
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
