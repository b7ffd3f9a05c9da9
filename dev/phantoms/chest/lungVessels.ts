import type { AxialSlice } from '../geometry/AxialSlice.ts';
import { createStroke } from '../geometry/createStroke.ts';
import {
  clampValue,
  getBounds,
  interpolateLinearly,
  type Point,
  type Side,
  SIDES,
} from '../geometry/polygon.ts';
import type { Vector } from '../geometry/solids.ts';
import { HU } from '../tissues.ts';
import { LEFT_HEMITHORAX } from './thorax.ts';

interface Branch {
  start: Vector;
  end: Vector;
  radius: number;
}

export interface LungTrees {
  vessels: Branch[];
  bronchi: Branch[];
}

const TERMINAL_COUNT = 900;
const ZONE_COUNT = 5;
const TERMINAL_RADIUS = 0.6;
const AXES = [0, 1, 2] as const;

function sampleLungPoints(side: Side, getRandomNumber: () => number): Vector[] {
  const points: Vector[] = [];
  while (points.length < TERMINAL_COUNT) {
    const [x, y, z] = [
      interpolateLinearly(15, 137, getRandomNumber()),
      interpolateLinearly(-92, 92, getRandomNumber()),
      interpolateLinearly(-165, 94, getRandomNumber()),
    ];
    const { minX, maxX, minY, maxY } = getBounds(LEFT_HEMITHORAX(z));
    const distance = Math.hypot(
      (x - minX) / (maxX - minX) - 0.5,
      (y - minY) / (maxY - minY) - 0.5,
    );
    if (distance < 0.5) points.push([side * x, y, z]);
  }
  return points;
}

function getCentroid(points: Vector[]): Vector {
  return AXES.map(
    (axis) =>
      points.reduce((sum, point) => sum + point[axis], 0) / points.length,
  ) as Vector;
}

/** Sorts across the widest angle that `points` span from `origin`, so that branches fan out. */
function sortByDirection(origin: Vector, points: Vector[]): Vector[] {
  const directions = points.map((point): Vector => {
    const [x, y, z] = [
      point[0] - origin[0],
      point[1] - origin[1],
      point[2] - origin[2],
    ];
    const length = Math.sqrt(x * x + y * y + z * z);
    return [x / length, y / length, z / length];
  });
  const mean = getCentroid(directions);
  const spreads = AXES.map((axis) =>
    directions.reduce(
      (sum, direction) => sum + Math.abs(direction[axis] - mean[axis]),
      0,
    ),
  );
  const axis = spreads.indexOf(Math.max(...spreads));
  return [...points.keys()]
    .sort((a, b) => directions[a]![axis]! - directions[b]![axis]!)
    .map((index) => points[index]!);
}

/** Volume halving: a branch grows towards the centroid of `points`, which its two children divide. */
function growTree(
  start: Vector,
  points: Vector[],
  getRandomNumber: () => number,
): Branch[] {
  const centroid = getCentroid(points);
  const fraction =
    points.length === 1 ? 1 : interpolateLinearly(0.2, 0.36, getRandomNumber());
  const end = AXES.map((axis) =>
    interpolateLinearly(start[axis], centroid[axis], fraction),
  ) as Vector;
  const branch = {
    start,
    end,
    radius: TERMINAL_RADIUS * Math.cbrt(points.length),
  }; // Murray's law
  if (points.length === 1) return [branch];
  const sorted = sortByDirection(start, points);
  const splitIndex = Math.round(
    points.length * interpolateLinearly(0.3, 0.7, getRandomNumber()),
  );
  return [
    branch,
    ...growTree(end, sorted.slice(0, splitIndex), getRandomNumber),
    ...growTree(end, sorted.slice(splitIndex), getRandomNumber),
  ];
}

/** One tree from `hilum` into each zone of the lung, from base to apex. */
function growFromHilum(hilum: Vector, getRandomNumber: () => number): Branch[] {
  const points = sampleLungPoints(hilum[0] > 0 ? 1 : -1, getRandomNumber).sort(
    (a, b) => a[2] - b[2],
  );
  const zoneSize = TERMINAL_COUNT / ZONE_COUNT;
  return Array.from({ length: ZONE_COUNT }, (_, zone) =>
    growTree(
      hilum,
      points.slice(zone * zoneSize, (zone + 1) * zoneSize),
      getRandomNumber,
    ),
  ).flat();
}

export function growLungTrees(getRandomNumber: () => number): LungTrees {
  const arteries = [
    ...growFromHilum([48, 19, -12], getRandomNumber),
    ...growFromHilum([-48, 6, -21], getRandomNumber),
  ];
  const veins = SIDES.flatMap((side) =>
    growFromHilum([side * 42, 11, -50], getRandomNumber),
  );
  const translatePoint = ([x, y, z]: Vector): Vector => [
    x - 3 * Math.sign(x),
    y + 3.5,
    z,
  ];
  const bronchi = arteries
    .filter(({ radius }) => radius > 1.4 && radius < 4)
    .map(({ start, end, radius }) => ({
      start: translatePoint(start),
      end: translatePoint(end),
      radius: 0.8 * radius,
    }));
  return { vessels: [...arteries, ...veins], bronchi };
}

function drawBranches(
  slice: AxialSlice,
  branches: Branch[],
  hu: number,
  margin = 0,
): void {
  const { z, thickness } = slice;
  for (const { start, end, radius } of branches) {
    const reach = Math.max(0.8 * radius, thickness / 2);
    if (
      z + reach < Math.min(start[2], end[2]) ||
      z - reach > Math.max(start[2], end[2])
    )
      continue;
    const rise = end[2] - start[2];
    const getPoint = (pointZ: number): Point => {
      const fraction = clampValue((pointZ - start[2]) / rise, 0, 1);
      return {
        x: interpolateLinearly(start[0], end[0], fraction),
        y: interpolateLinearly(start[1], end[1], fraction),
      };
    };
    // Partial volume: a branch fills the slice's thickness only if it is wide or steep.
    const secant = Math.sqrt(
      1 + rise ** 2 / ((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2),
    );
    const opacity = Math.min(1, (1.4 * radius * secant) / thickness);
    slice.fillPolygon(
      createStroke(getPoint(z - reach), getPoint(z + reach), radius + margin),
      hu,
      opacity,
    );
  }
}

export function drawLungTrees(
  slice: AxialSlice,
  { vessels, bronchi }: LungTrees,
  vesselHu: number,
): void {
  drawBranches(slice, bronchi, HU.bronchialWall, 0.7);
  drawBranches(slice, bronchi, HU.air);
  drawBranches(slice, vessels, vesselHu);
}
