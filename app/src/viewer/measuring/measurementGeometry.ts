import type {
  FrameInfo,
  PixelSpacing,
} from '@sagitta/core/imaging/frameInfo.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import {
  getBounds,
  getMidpoint,
  subtractPoints,
  type Point,
} from '../geometry/points.ts';

const ELLIPSE_SEGMENTS = 72;

type SpacingInfo = Pick<
  FrameInfo,
  'spacing' | 'ultrasoundRegions' | 'pixelAspectRatio'
>;

/** The spacing that holds at all of `points`, or null if they can only be measured in pixels. */
export function getSpacingAt(
  info: SpacingInfo,
  points: Point[],
): PixelSpacing | null {
  if (info.spacing?.source !== 'ultrasound') return info.spacing;
  const { left, top, right, bottom } = getBounds(points);
  const [region, ...overlappingRegions] = info.ultrasoundRegions.filter(
    ({ minX, minY, maxX, maxY }) =>
      left >= minX && top >= minY && right <= maxX + 1 && bottom <= maxY + 1,
  );
  if (
    !region ||
    overlappingRegions.some(
      ({ row, column }) => row !== region.row || column !== region.column,
    )
  ) {
    return null;
  }
  return { row: region.row, column: region.column, source: 'ultrasound' };
}

function getExtent(
  start: Point,
  end: Point,
  spacing: Pick<PixelSpacing, 'row' | 'column'> | null,
): Point {
  const [dx, dy] = subtractPoints(end, start);
  return [dx * (spacing?.column ?? 1), dy * (spacing?.row ?? 1)];
}

/** In mm, or in pixels without `spacing`. */
export function computeLength(
  start: Point,
  end: Point,
  spacing: PixelSpacing | null,
): number {
  return Math.hypot(...getExtent(start, end, spacing));
}

export function computeEllipseArea(
  corner: Point,
  oppositeCorner: Point,
  spacing: PixelSpacing | null,
): number {
  const [width, height] = getExtent(corner, oppositeCorner, spacing);
  return Math.abs((Math.PI * width * height) / 4);
}

/** In degrees, 0 to 180. It needs only the pixel's shape, not its size. */
export function computeAngle(
  info: SpacingInfo,
  start: Point,
  vertex: Point,
  end: Point,
): number {
  const spacing = getSpacingAt(info, [start, vertex, end]) ?? {
    row: info.pixelAspectRatio,
    column: 1,
  };
  const [ax, ay] = getExtent(vertex, start, spacing);
  const [bx, by] = getExtent(vertex, end, spacing);
  return (
    (Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by)) * 180) / Math.PI
  );
}

/** The polyline that is drawn and hit-tested, in image coordinates. */
export function getOutline({
  kind,
  points,
}: Pick<Measurement, 'kind' | 'points'>): Point[] {
  const [corner, oppositeCorner] = points;
  if (kind !== 'ellipse' || !corner || !oppositeCorner) return points;
  const center = getMidpoint(corner, oppositeCorner);
  const [radiusX, radiusY] = subtractPoints(corner, center);
  return Array.from({ length: ELLIPSE_SEGMENTS + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENTS;
    return [
      center[0] + radiusX * Math.cos(angle),
      center[1] + radiusY * Math.sin(angle),
    ];
  });
}
