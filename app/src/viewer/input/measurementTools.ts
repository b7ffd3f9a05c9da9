import { isVoiWindow } from '@sagitta/core/imaging/lookupTable.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { POINT_COUNTS } from '@sagitta/core/measurements/kinds.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import {
  addPoints,
  clampValue,
  getBounds,
  getDistance,
  getSegmentDistance,
  subtractPoints,
  type Point,
} from '../geometry/points.ts';
import {
  invertMatrix,
  transformPoint,
  transformVector,
} from '../geometry/viewTransform.ts';
import {
  computeEllipseArea,
  getOutline,
} from '../measuring/measurementGeometry.ts';
import { readEllipse, readPixel } from '../measuring/pixelValues.ts';
import {
  buildScene,
  convertToImagePoint,
  getLosslessFrame,
  type Scene,
} from '../scene.ts';
import {
  getFrameMeasurements,
  type MeasurementTool,
} from '../state/viewerState.ts';
import type { Viewer } from '../Viewer.ts';
import type { Drag, GestureStart } from './GestureRecognizer.ts';

const MOUSE_HIT_RADIUS = 8;
const TOUCH_HIT_RADIUS = 22;
/** A larger region gets its statistics on release, because a phone can't read it in one frame. */
const MAX_LIVE_PIXELS = 15_000;

export function createMeasurement(
  viewer: Viewer,
  { viewport: { stack, voi }, image }: Scene,
  kind: Measurement['kind'],
): Measurement {
  return {
    id: viewer.createId(),
    caseId: stack.caseId,
    instanceId: image.instanceId,
    frameNumber: image.frameNumber,
    kind,
    label: '',
    points: [],
    pixelValues: null,
    window: voi && isVoiWindow(voi) ? voi : null,
    isEditable: true,
  };
}

function setPoints(
  scene: Scene,
  measurement: Measurement,
  points: Point[],
  maxPixelCount: number,
): Measurement {
  const frame = getLosslessFrame(scene);
  const [first, second] = points;
  let pixelValues = null;
  if (frame && first && measurement.kind === 'probe') {
    pixelValues = readPixel(frame, scene.image, first);
  } else if (frame && first && second && measurement.kind === 'ellipse') {
    const isAffordable =
      computeEllipseArea(first, second, null) <= maxPixelCount;
    pixelValues = isAffordable ? readEllipse(frame, scene.image, points) : null;
  }
  return { ...measurement, points, pixelValues };
}

/** Saves the measurement if it has all its points, and otherwise keeps it as the draft. */
function commitPoints(
  viewer: Viewer,
  scene: Scene,
  measurement: Measurement,
  points: Point[],
): void {
  const updated = setPoints(scene, measurement, points, Infinity);
  const isDegenerate = points.some(
    (point, index) => index > 0 && getDistance(point, points[index - 1]!) === 0,
  );
  if (isDegenerate || points.length < POINT_COUNTS[measurement.kind]) {
    viewer.store.setState({ draft: isDegenerate ? null : updated });
    return;
  }
  viewer.saveMeasurement(updated);
  viewer.store.setState({ draft: null, selectedMeasurementId: updated.id });
}

function dragPoints(
  viewer: Viewer,
  startScene: Scene,
  measurement: Measurement,
  getPoints: (scene: Scene, screenPoint: Point) => Point[],
): Drag {
  const { store } = viewer;
  store.setState({ draft: measurement });
  // Escape, another tool or another frame clears the draft, which ends the drag.
  const applyToDraft = (
    applyDraft: (scene: Scene, draft: Measurement) => void,
  ): void => {
    const { draft } = store.getState();
    const scene = buildScene(viewer, startScene.viewportIndex);
    if (
      draft?.id === measurement.id &&
      scene?.image.key === startScene.image.key
    )
      applyDraft(scene, draft);
  };
  return {
    onMove: (point) =>
      applyToDraft((scene, draft) =>
        store.setState({
          draft: setPoints(
            scene,
            draft,
            getPoints(scene, point),
            MAX_LIVE_PIXELS,
          ),
        }),
      ),
    onFinish: () =>
      applyToDraft((scene, draft) =>
        commitPoints(viewer, scene, draft, draft.points),
      ),
    onCancel: () => store.setState({ draft: null }),
  };
}

function getOrCreateDraft(
  viewer: Viewer,
  scene: Scene,
  tool: MeasurementTool,
): Measurement {
  const { draft } = viewer.store.getState();
  return draft && getFrameKey(draft) === scene.image.key
    ? draft
    : createMeasurement(viewer, scene, tool);
}

/** A tap sets one point. */
export function addPoint(
  viewer: Viewer,
  scene: Scene,
  tool: MeasurementTool,
  screenPoint: Point,
): void {
  const draft = getOrCreateDraft(viewer, scene, tool);
  commitPoints(viewer, scene, draft, [
    ...draft.points,
    convertToImagePoint(scene, screenPoint),
  ]);
}

/** A drag sets the first two points of a new measurement, or the next point of the draft. */
export function startDrawing(
  viewer: Viewer,
  startScene: Scene,
  tool: MeasurementTool,
  startPoint: Point,
): Drag {
  const draft = getOrCreateDraft(viewer, startScene, tool);
  const fixedPoints =
    draft.points.length === 0 && tool !== 'probe'
      ? [convertToImagePoint(startScene, startPoint)]
      : draft.points;
  return dragPoints(viewer, startScene, draft, (scene, point) => [
    ...fixedPoints,
    convertToImagePoint(scene, point),
  ]);
}

interface MeasurementHit {
  measurement: Measurement;
  /** Null for the outline. */
  pointIndex: number | null;
}

/** The nearest handle under the pointer, or else an outline under it. */
export function findMeasurementAt(
  viewer: Viewer,
  scene: Scene,
  { point, source }: GestureStart,
): MeasurementHit | null {
  const radius = source === 'touch' ? TOUCH_HIT_RADIUS : MOUSE_HIT_RADIUS;
  const measurements = getFrameMeasurements(
    viewer.store.getState(),
    scene.viewport,
  );
  const [nearestHandle] = measurements
    .flatMap((measurement) =>
      measurement.points.map((handle, pointIndex) => ({
        measurement,
        pointIndex,
        distance: getDistance(point, transformPoint(scene.matrix, handle)),
      })),
    )
    .sort((a, b) => a.distance - b.distance);
  if (nearestHandle && nearestHandle.distance <= radius) return nearestHandle;
  const measurement = measurements.find((candidate) =>
    getOutline(candidate)
      .map((vertex) => transformPoint(scene.matrix, vertex))
      .some(
        (end, index, outline) =>
          getSegmentDistance(point, outline[index - 1] ?? end, end) <= radius,
      ),
  );
  return measurement ? { measurement, pointIndex: null } : null;
}

/** Moves by the pointer's offset, so that a finger beside a handle doesn't hide it. */
export function startEditing(
  viewer: Viewer,
  startScene: Scene,
  { measurement, pointIndex }: MeasurementHit,
  startPoint: Point,
): Drag {
  const isMoved = (index: number): boolean => index === (pointIndex ?? index);
  const { left, top, right, bottom } = getBounds(
    measurement.points.filter((_, index) => isMoved(index)),
  );
  return dragPoints(
    viewer,
    startScene,
    measurement,
    ({ matrix, image: { columns, rows } }, point) => {
      const [dx, dy] = transformVector(
        invertMatrix(matrix),
        subtractPoints(point, startPoint),
      );
      const offset: Point = [
        clampValue(dx, -left, columns - right),
        clampValue(dy, -top, rows - bottom),
      ];
      return measurement.points.map((vertex, index) => {
        const [x, y] = isMoved(index) ? addPoints(vertex, offset) : vertex;
        // The sum can exceed the edge by a rounding error, which the server would refuse.
        return [Math.min(x, columns), Math.min(y, rows)];
      });
    },
  );
}
