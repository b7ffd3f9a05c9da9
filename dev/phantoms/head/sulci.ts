import type { NoiseFunction3D } from 'simplex-noise';
import {
  clampValue,
  getBounds,
  interpolateLinearly,
  type Point,
  type Polygon,
  SIDES,
} from '../geometry/polygon.ts';

export interface SulcusSegment {
  start: Point;
  end: Point;
  /** Half the width of the CSF in the sulcus, in mm. The sulcus is closed at 0 or less. */
  radius: number;
}

const LATERAL_SULCUS_COUNT = 34;
const SEGMENT_COUNT = 6;
const CORPUS_CALLOSUM_TOP_Z = 30;

/** The y ranges of the interhemispheric fissure, which the deep structures interrupt. */
export function getFissureRanges(
  cavity: Polygon,
  z: number,
): [number, number][] {
  const { minY, maxY } = getBounds(cavity);
  if (z > CORPUS_CALLOSUM_TOP_Z) return [[minY, maxY]];
  if (z < -26) return [];
  const closure = Math.max(0, z - 20) * 2;
  return [
    [minY, -44 + closure],
    [Math.min(maxY, 42 - closure + Math.max(0, -z - 4) * 2), maxY],
  ];
}

/** Sulci run inwards from the surface, with a course that changes smoothly with `z`. */
export function getSulci(
  cavity: Polygon,
  z: number,
  noise: NoiseFunction3D,
): SulcusSegment[] {
  const segments: SulcusSegment[] = [];
  const addSulcus = (
    id: number,
    origin: Point,
    direction: number,
    depth: number,
  ): void => {
    const stepLength =
      (depth * (1 + 0.5 * noise(id, 10, z / 22))) / SEGMENT_COUNT;
    const width =
      0.55 + 0.6 * noise(id, 20, z / 18) + clampValue(z / 130, -0.2, 0.5);
    let start = origin;
    for (let step = 0; step < SEGMENT_COUNT; step++) {
      const angle =
        direction + (0.35 + 0.14 * step) * noise(id, step / 4, z / 26);
      const end = {
        x: start.x + stepLength * Math.cos(angle),
        y: start.y + stepLength * Math.sin(angle),
      };
      segments.push({
        start,
        end,
        radius: width * (step === 0 ? 1.4 : 1.1 - 0.13 * step),
      });
      start = end;
    }
  };

  const { maxX } = getBounds(cavity);
  for (let index = 0; index < LATERAL_SULCUS_COUNT; index++) {
    // The smaller circumference near the vertex has room for half as many.
    if (maxX < 44 && index % 2 === 1) continue;
    const position =
      ((index + 0.5 + 0.4 * noise(3 * index, 30, z / 30)) /
        LATERAL_SULCUS_COUNT) *
      cavity.length;
    const a = cavity[Math.floor(position)]!;
    const b = cavity[Math.ceil(position) % cavity.length]!;
    const origin = {
      x: interpolateLinearly(a.x, b.x, position % 1),
      y: interpolateLinearly(a.y, b.y, position % 1),
    };
    if (Math.abs(origin.x) < 9) continue;
    addSulcus(
      3 * index,
      origin,
      Math.atan2(0.75 * (8 - origin.y), -origin.x),
      Math.min(17 + clampValue(z / 4, 0, 6), 0.45 * maxX),
    );
  }

  const fissureRanges = getFissureRanges(cavity, z);
  for (const side of SIDES) {
    for (let baseY = -66; baseY < 76; baseY += 14) {
      const id = 300 * side + baseY;
      const y = baseY + 5 * noise(id, 30, z / 25);
      if (
        fissureRanges.some(([startY, endY]) => y > startY + 4 && y < endY - 4)
      ) {
        addSulcus(id, { x: 0, y }, side === 1 ? 0 : Math.PI, 10);
      }
    }
  }
  return segments;
}
