// The parts of the overlay that are attached to the anatomy.
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { POINT_COUNTS } from '@sagitta/core/measurements/kinds.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import { getReferenceLine } from '../geometry/patientSpace.ts';
import {
  clampValue,
  getBounds,
  getBoundsOutline,
  type Bounds,
  type Point,
} from '../geometry/points.ts';
import { transformPoint } from '../geometry/viewTransform.ts';
import { convertToImagePoint } from '../input/measurementTools.ts';
import { getOutline } from '../measuring/measurementGeometry.ts';
import { formatMeasurementLines } from '../measuring/measurementTexts.ts';
import type { Scene } from '../scene.ts';
import { getSpaceKey } from '../state/scrolling.ts';
import {
  getCurrentFrame,
  getFrameMeasurements,
  type ViewerState,
} from '../state/viewerState.ts';
import type { Viewer } from '../Viewer.ts';
import {
  addShadow,
  createPath,
  EDGE_MARGIN,
  FONT_SIZE,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayItem,
} from './primitives.ts';
import { SCRUBBER_WIDTH } from './scrubber.ts';

/** An upper estimate, because a phone can't measure text synchronously. */
const CHARACTER_WIDTH = FONT_SIZE * 0.62;
const LABEL_GAP = 12;

interface Annotation {
  key: string;
  color: string;
  /** In image coordinates, like `handles`. One point is drawn as a crosshair. */
  outline: Point[];
  handles: Point[];
  lines: string[];
}

function listMeasurements(
  { store, translateText }: Viewer,
  scene: Scene,
  hoverPoint: Point | null,
): Annotation[] {
  const state = store.getState();
  const { draft, selectedMeasurementId } = state;
  const measurements: Measurement[] = getFrameMeasurements(
    state,
    scene.viewport,
  ).filter(({ id }) => id !== draft?.id);
  if (draft && getFrameKey(draft) === scene.image.key) {
    // Between two clicks, the next point follows the mouse.
    const nextPoints =
      hoverPoint && draft.points.length < POINT_COUNTS[draft.kind]
        ? [convertToImagePoint(scene, hoverPoint)]
        : [];
    measurements.push({ ...draft, points: [...draft.points, ...nextPoints] });
  }
  return measurements
    .filter(({ points }) => points.length > 0)
    .map((measurement) => {
      const { id, kind, label, points } = measurement;
      const isSelected = id === (draft?.id ?? selectedMeasurementId);
      return {
        key: `measurement-${id}`,
        color: OVERLAY_COLORS[isSelected ? 'accent' : 'measurement'],
        outline: getOutline(measurement),
        handles:
          kind === 'probe' || (kind === 'ellipse' && !isSelected) ? [] : points,
        lines: [
          label,
          ...formatMeasurementLines(translateText, scene.image, measurement),
        ].filter(Boolean),
      };
    });
}

function listFindings(
  { store, translateText }: Viewer,
  { image }: Scene,
): Annotation[] {
  const { findings, showsFindings } = store.getState();
  if (!showsFindings) return [];
  return findings.flatMap((finding, index) => {
    if (getFrameKey(finding) !== image.key) return [];
    const [x, y, width, height] = finding.box;
    return {
      key: `finding-${index}`,
      color: OVERLAY_COLORS.ai,
      outline: getBoundsOutline({
        left: x * image.columns,
        top: y * image.rows,
        right: (x + width) * image.columns,
        bottom: (y + height) * image.rows,
      }),
      handles: [],
      lines: [
        translateText('finding', {
          number: index + 1,
          percent: Math.round(finding.confidence * 100),
        }),
      ],
    };
  });
}

function areOverlapping(a: Bounds, b: Bounds): boolean {
  return (
    a.left <= b.right &&
    b.left <= a.right &&
    a.top < b.bottom &&
    b.top < a.bottom
  );
}

/** Beside the shape and inside the viewport, on the first side where it covers nothing. */
function positionLabel(
  { size }: Scene,
  shape: Bounds,
  lines: string[],
  occupied: Bounds[],
): Bounds {
  const maxRight = size.width - SCRUBBER_WIDTH;
  const characterCount = Math.max(...lines.map((line) => line.length));
  const width = Math.min(
    maxRight - EDGE_MARGIN,
    (characterCount + 2) * CHARACTER_WIDTH,
  );
  const height = lines.length * LINE_HEIGHT;
  const middleTop = (shape.top + shape.bottom - height) / 2;
  const origins: Point[] = [
    [shape.right + LABEL_GAP, middleTop],
    [shape.left, shape.bottom + LABEL_GAP],
    [shape.left, shape.top - LABEL_GAP - height],
    [shape.left - LABEL_GAP - width, middleTop],
  ];
  const candidates = origins.map(([x, y]) => {
    const left = clampValue(x, EDGE_MARGIN, maxRight - width);
    const top = clampValue(y, EDGE_MARGIN, size.height - EDGE_MARGIN - height);
    return { left, top, right: left + width, bottom: top + height };
  });
  const findFreeBox = (obstacles: Bounds[]): Bounds | undefined =>
    candidates.find(
      (box) => !obstacles.some((other) => areOverlapping(box, other)),
    );
  return findFreeBox(occupied) ?? findFreeBox([shape]) ?? candidates[0]!;
}

function getCrosshair([x, y]: Point): Point[][] {
  return [-1, 1].flatMap((sign): Point[][] => [
    [
      [x + 3 * sign, y],
      [x + 9 * sign, y],
    ],
    [
      [x, y + 3 * sign],
      [x, y + 9 * sign],
    ],
  ]);
}

export function describeAnnotations(
  viewer: Viewer,
  scene: Scene,
  hoverPoint: Point | null,
): OverlayItem[] {
  const convertToScreenPoint = (point: Point): Point =>
    transformPoint(scene.matrix, point);
  const viewportBounds = {
    left: 0,
    top: 0,
    right: scene.size.width,
    bottom: scene.size.height,
  };
  const annotations = [
    ...listMeasurements(viewer, scene, hoverPoint),
    ...listFindings(viewer, scene),
  ];
  const occupied = annotations.map(({ outline }) =>
    getBounds(outline.map(convertToScreenPoint)),
  );
  return annotations.flatMap(({ key, color, outline, handles, lines }) => {
    const points = outline.map(convertToScreenPoint);
    const shape = getBounds(points);
    if (!areOverlapping(shape, viewportBounds)) return [];
    const items: OverlayItem[] = [
      createPath(
        key,
        points.length === 1 ? getCrosshair(points[0]!) : [points],
        color,
      ),
      createPath(
        `${key}-handles`,
        handles.map((handle) => [convertToScreenPoint(handle)]),
        color,
        5,
      ),
    ]
      .filter(({ data }) => data !== '')
      .flatMap(addShadow);
    if (lines.length === 0) return items;
    const box = positionLabel(scene, shape, lines, occupied);
    occupied.push(box);
    return items.concat(
      lines.map((text, index) => ({
        key: `${key}-line-${index}`,
        text,
        color,
        backgroundColor: OVERLAY_COLORS.backing,
        left: box.left,
        top: box.top + index * LINE_HEIGHT,
        width: box.right - box.left,
        textAlign: box.right < shape.left ? 'right' : 'left',
      })),
    );
  });
}

/** Where the active viewport's slice cuts this one. A localizer shows every viewport's. */
export function describeReferenceLines(
  state: ViewerState,
  scene: Scene,
): OverlayItem[] {
  const { plane } = scene.image;
  return state.viewports
    .slice(0, state.viewportCount)
    .flatMap((other, index) => {
      if (
        !plane ||
        !other ||
        getSpaceKey(other) !== getSpaceKey(scene.viewport)
      )
        return [];
      if (
        index !== state.activeIndex &&
        scene.viewport.stack.kind !== 'localizer'
      )
        return [];
      // A localizer is a projection, so it has no slice position to show.
      const otherPlane =
        other.stack.kind === 'diagnostic' && getCurrentFrame(other).plane;
      const line = otherPlane && getReferenceLine(otherPlane, plane);
      if (!line) return [];
      const color =
        OVERLAY_COLORS[index === state.activeIndex ? 'accent' : 'reference'];
      return addShadow(
        createPath(
          `reference-${index}`,
          [line.map((point) => transformPoint(scene.matrix, point))],
          color,
          1,
        ),
      );
    });
}
