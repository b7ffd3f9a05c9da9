import {
  clampValue,
  interpolateLinearly,
  offsetPolygon,
  type Polygon,
} from '../geometry/polygon.ts';
import { CRANIAL_CAVITY } from './skull.ts';

/** Where the haematoma is thickest, over the left convexity. */
export const HAEMATOMA_CENTER = { y: -2, z: 14 };

const MIDLINE_SHIFT_RATIO = 0.55;
const HEMISPHERE_WIDTH = 58;

/** 1 at HAEMATOMA_CENTER, falling to 0 at the margin of the collection. */
function getRelativeThickness(y: number, z: number): number {
  return Math.max(
    0,
    1 -
      ((y - HAEMATOMA_CENTER.y) / 72) ** 2 -
      ((z - HAEMATOMA_CENTER.z) / 42) ** 2,
  );
}

export function getHaematomaOutline(z: number, thicknessMm: number): Polygon {
  if (thicknessMm === 0) return [];
  const dura = CRANIAL_CAVITY(z).filter(
    ({ x, y }) => x > 0 && getRelativeThickness(y, z) > 0,
  );
  const cortex = offsetPolygon(
    dura,
    ({ y }) => -thicknessMm * getRelativeThickness(y, z),
  );
  return [...dura, ...cortex.reverse()];
}

/** Displaces a structure of the brain to the right, away from the haematoma. */
export function applyMassEffect(
  polygon: Polygon,
  z: number,
  thicknessMm: number,
): Polygon {
  return polygon.map(({ x, y }) => {
    const ratio = interpolateLinearly(
      MIDLINE_SHIFT_RATIO,
      x > 0 ? 1 : 0,
      clampValue(Math.abs(x) / HEMISPHERE_WIDTH, 0, 1),
    );
    return { x: x - ratio * thicknessMm * getRelativeThickness(y, z), y };
  });
}
