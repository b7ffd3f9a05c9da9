// The parts of the overlay that are attached to the anatomy.
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { POINT_COUNTS } from '@sagitta/core/measurements/kinds.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import { getBounds, getBoundsOutline, type Point } from '../geometry/points.ts';
import { transformPoint } from '../geometry/viewTransform.ts';
import { getOutline } from '../measuring/measurementGeometry.ts';
import { formatMeasurementLines } from '../measuring/measurementTexts.ts';
import { convertToImagePoint, type Scene } from '../scene.ts';
import { getFrameMeasurements } from '../state/viewerState.ts';
import type { Viewer } from '../Viewer.ts';
import { getCrosshairLines } from './crosshair.ts';
import { areOverlapping, positionLabel } from './labelLayout.ts';
import {
  addShadow,
  createPath,
  LINE_HEIGHT,
  OVERLAY_COLORS,
  type OverlayItem,
} from './primitives.ts';

const PROBE_RADIUS = 9;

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
        points.length === 1
          ? getCrosshairLines(points[0]!, PROBE_RADIUS)
          : [points],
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
