import { createRandom } from '../createRandom.ts';
import type { Anatomy } from '../geometry/AxialSlice.ts';
import { createEllipsoid } from '../geometry/solids.ts';
import { HU } from '../tissues.ts';
import { drawLungTrees, growLungTrees } from './lungVessels.ts';
import { drawAbdomen, drawMediastinum, type Enhancement } from './organs.ts';
import { drawSkeleton } from './skeleton.ts';
import { drawBodyWall, HEMITHORACES } from './thorax.ts';

/** In the periphery of the right upper lobe. */
export const NODULE_CENTER = { x: -80, y: -8, z: 31 };

export function createChestAnatomy(
  seed: string,
  noduleDiameterMm: number,
  enhancement: Enhancement,
): Anatomy {
  const trees = growLungTrees(createRandom(seed));
  const { x, y, z } = NODULE_CENTER;
  const radius = noduleDiameterMm / 2;
  const nodule =
    radius > 0 ? createEllipsoid([x, y, z], [radius, radius, radius]) : [];
  return (slice) => {
    drawBodyWall(slice);
    const hemithoraces = HEMITHORACES.map((solid) => solid(slice.z));
    for (const polygon of hemithoraces) slice.fillPolygon(polygon, HU.lung);
    slice.drawClipped(hemithoraces, () => {
      drawLungTrees(slice, trees, enhancement.lungVessel);
      drawAbdomen(slice, enhancement);
    });
    // A margin of lung keeps vessels from adding to the nodule's measured diameter.
    slice.fillSolids(nodule, HU.lung, 1.5);
    slice.fillSolids(nodule, HU.softTissue);
    drawMediastinum(slice, enhancement);
    drawSkeleton(slice);
  };
}
