import type { FrameInfo, Vector3 } from '@sagitta/core/imaging/frameInfo.ts';
import {
  computeCrossProduct,
  computeDotProduct,
} from '@sagitta/core/imaging/vectors.ts';

const SAME_POSITION_MM = 0.01;
/** The cosine of about 2.5 degrees. */
const PARALLEL_COSINE = 0.999;

type OrderedFields = Pick<
  FrameInfo,
  'instanceNumber' | 'position' | 'orientation'
>;

function computeUnitNormal([a, b]: [Vector3, Vector3]): Vector3 {
  const [x, y, z] = computeCrossProduct(a, b);
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

/** Each frame's position along the common normal, or null if they aren't parallel slices. */
function computeDistances(frames: OrderedFields[]): number[] | null {
  if (!frames[0]?.orientation) return null;
  const normal = computeUnitNormal(frames[0].orientation);
  const distances = frames.map(({ position, orientation }) =>
    position &&
    orientation &&
    computeDotProduct(computeUnitNormal(orientation), normal) >= PARALLEL_COSINE
      ? computeDotProduct(position, normal)
      : NaN,
  );
  return distances.some(Number.isNaN) ? null : distances;
}

/**
 * Returns a series' frames in display order: parallel slices by position, in the
 * direction that InstanceNumber runs, and volume by volume where most positions
 * repeat. Other frames go by InstanceNumber. Ties keep the order of `frames`.
 */
export function orderFrames<Frame extends OrderedFields>(
  frames: Frame[],
): Frame[] {
  const numberedFrames = frames.toSorted(
    (a, b) => (a.instanceNumber ?? 0) - (b.instanceNumber ?? 0),
  );
  const distances = computeDistances(numberedFrames);
  if (!distances) return numberedFrames;

  // Each group holds the indexes of the frames at one position, in ascending order.
  const groups: number[][] = [];
  let groupDistance = -Infinity;
  for (const [index, distance] of [...distances.entries()].sort(
    (a, b) => a[1] - b[1],
  )) {
    if (distance - groupDistance > SAME_POSITION_MM) {
      groups.push([]);
      groupDistance = distance;
    }
    groups.at(-1)?.push(index);
  }
  for (const group of groups) group.sort((a, b) => a - b);

  const middle = (groups.length - 1) / 2;
  const covariance = groups.reduce(
    (sum, [firstIndex = 0], rank) => sum + firstIndex * (rank - middle),
    0,
  );
  if (covariance < 0) groups.reverse();

  const hasVolumes =
    groups.filter((group) => group.length > 1).length * 2 >= groups.length;
  return groups
    .flatMap((group) => group.map((index, volume) => ({ index, volume })))
    .sort((a, b) => (hasVolumes ? a.volume - b.volume : 0))
    .map(({ index }) => numberedFrames[index]!);
}
