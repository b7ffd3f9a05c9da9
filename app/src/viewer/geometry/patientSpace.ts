import type { FrameInfo, Vector3 } from '@sagitta/core/imaging/frameInfo.ts';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
} from '@sagitta/core/imaging/vectors.ts';
import { getBoundsOutline, type Point } from './points.ts';

/** Planes within 30 degrees count as parallel: gantry tilt differs that much between studies. */
const MIN_PARALLEL_COSINE = Math.cos(Math.PI / 6);

/** A frame in DICOM's patient coordinates, in mm (PS3.3 C.7.6.2.1.1). */
export interface ImagePlane {
  /** The outer corner of the first pixel. */
  origin: Vector3;
  /** The displacements of one column and of one row. */
  xStep: Vector3;
  yStep: Vector3;
  center: Vector3;
  normal: Vector3;
  rows: number;
  columns: number;
}

function convertToPatientPoint(
  { origin, xStep, yStep }: Pick<ImagePlane, 'origin' | 'xStep' | 'yStep'>,
  [x, y]: Point,
): Vector3 {
  return addVectors(addVectors(origin, xStep, x), yStep, y);
}

function projectOntoImage(plane: ImagePlane, point: Vector3): Point {
  const offset = addVectors(point, plane.origin, -1);
  const countSteps = (step: Vector3): number =>
    computeDotProduct(offset, step) / computeDotProduct(step, step);
  return [countSteps(plane.xStep), countSteps(plane.yStep)];
}

export function getImagePlane(info: FrameInfo): ImagePlane | null {
  const { position, orientation, spacing, rows, columns } = info;
  if (!position || !orientation || !spacing) return null;
  const steps = {
    xStep: addVectors([0, 0, 0], orientation[0], spacing.column),
    yStep: addVectors([0, 0, 0], orientation[1], spacing.row),
  };
  const origin = convertToPatientPoint(
    { ...steps, origin: position },
    [-0.5, -0.5],
  );
  return {
    ...steps,
    origin,
    center: convertToPatientPoint({ ...steps, origin }, [
      columns / 2,
      rows / 2,
    ]),
    normal: computeCrossProduct(...orientation),
    rows,
    columns,
  };
}

export function arePlanesParallel(a: ImagePlane, b: ImagePlane): boolean {
  return Math.abs(computeDotProduct(a.normal, b.normal)) >= MIN_PARALLEL_COSINE;
}

/** Signed, along the plane's normal. */
export function getPlaneDistance(plane: ImagePlane, point: Vector3): number {
  return (
    computeDotProduct(point, plane.normal) -
    computeDotProduct(plane.origin, plane.normal)
  );
}

/** The position along the normal, signed like the nearest patient axis: z for an axial slice. */
export function getSlicePosition({ origin, normal }: ImagePlane): number {
  const sign = Math.max(...normal) >= -Math.min(...normal) ? 1 : -1;
  return sign * computeDotProduct(origin, normal);
}

/** The segment in which `source` cuts `target`, in the image coordinates of `target`. */
export function getReferenceLine(
  source: ImagePlane,
  target: ImagePlane,
): Point[] | null {
  if (arePlanesParallel(source, target)) return null;
  const corners = getBoundsOutline({
    left: 0,
    top: 0,
    right: target.columns,
    bottom: target.rows,
  }).map((corner) => convertToPatientPoint(target, corner));
  const crossings = corners.slice(1).flatMap((end, index) => {
    const start = corners[index]!;
    const startDistance = getPlaneDistance(source, start);
    const endDistance = getPlaneDistance(source, end);
    if (startDistance > 0 === endDistance > 0) return [];
    const fraction = startDistance / (startDistance - endDistance);
    const crossing = addVectors(start, addVectors(end, start, -1), fraction);
    return [projectOntoImage(target, crossing)];
  });
  return crossings.length === 2 ? crossings : null;
}
