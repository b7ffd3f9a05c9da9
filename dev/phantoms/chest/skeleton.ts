import type { AxialSlice } from '../geometry/AxialSlice.ts';
import { interpolateLinearly, offsetPolygon } from '../geometry/polygon.ts';
import {
  addMirrorImages,
  createEllipsoid,
  createLoft,
  createSymmetricLoft,
  createTube,
  interpolateContours,
  type TubeNode,
} from '../geometry/solids.ts';
import { HU } from '../tissues.ts';
import { createVertebra, drawVertebrae } from '../vertebrae.ts';
import { LEFT_HEMITHORAX } from './thorax.ts';

const T1_Z = 108;
const VERTEBRA_PITCH = 24;

function getSpineY(z: number): number {
  return interpolateContours(
    [
      [260, 0, 2],
      [160, 0, 10],
      [100, 0, 28],
      [45, 0, 45],
      [0, 0, 52],
      [-60, 0, 53],
      [-130, 0, 46],
      [-320, 0, 24],
    ],
    z,
  )[0]!.y;
}

const VERTEBRAE = Array.from({ length: 21 }, (_, index) => {
  const z = T1_Z - (index - 4) * VERTEBRA_PITCH;
  return createVertebra({
    y: getSpineY(z),
    z,
    radius: 11.5 + 0.48 * index,
    pitch: VERTEBRA_PITCH,
  });
});

/** Nodes that follow the pleura from the vertebra, descending towards the costochondral junction. */
function getRibNodes(ribIndex: number): TubeNode[] {
  const headZ = T1_Z + 3 - ribIndex * VERTEBRA_PITCH;
  const descent = Math.min(44 + 7 * ribIndex, 74);
  const nodes = [0, 1, 2, 3, 4, 5, 6]
    .slice(0, Math.min(7, 14 - ribIndex))
    .map((step): TubeNode => {
      const fraction = step / 6;
      const z = headZ + 2 - descent * fraction ** 1.15;
      const outline = offsetPolygon(LEFT_HEMITHORAX(Math.min(z - 2, 93)), 5.5);
      const { x, y } =
        outline[
          Math.round(interpolateLinearly(0.53, 0.12, fraction) * outline.length)
        ]!;
      return [x, y, z, interpolateLinearly(4.3, 3.2, fraction)];
    });
  return [[17, getSpineY(headZ) + 12, headZ - 2, 3.8], ...nodes];
}

const RIB_NODES = Array.from({ length: 12 }, (_, ribIndex) =>
  getRibNodes(ribIndex),
);
const RIBS = addMirrorImages(
  ...RIB_NODES.flatMap((nodes) => createTube(nodes, 1.35)),
);
const RIB_MARROW = addMirrorImages(
  ...RIB_NODES.flatMap((nodes) =>
    createTube(
      nodes.map(([x, y, z, radius]) => [x, y, z, radius - 1.3]),
      1.5,
    ),
  ),
);

const COSTAL_CARTILAGES = addMirrorImages(
  ...RIB_NODES.slice(0, 7).flatMap((nodes) => {
    const ribEnd = nodes.at(-1)!;
    const z = Math.max(ribEnd[2], -88);
    return createTube(
      [ribEnd, [17, LEFT_HEMITHORAX(z)[0]!.y - 10, z, 4]],
      1.35,
    );
  }),
);

const STERNUM = createSymmetricLoft([
  [74, 0, -42, 12, -41, 16, -37, 11, -33, 0, -33],
  [58, 0, -57, 18, -56, 26, -49, 16, -44, 0, -43],
  [22, 0, -77, 10, -76, 14, -71, 10, -66, 0, -66],
  [-20, 0, -94, 11, -93, 15, -88, 11, -83, 0, -83],
  [-75, 0, -105, 12, -104, 16, -100, 12, -95, 0, -95],
  [-112, 0, -105, 3, -104, 4, -102, 3, -100, 0, -99],
]);

const SCAPULA = createLoft([
  [94, 76, 73, 86, 66, 98, 57, 102, 57, 100, 61, 88, 70, 78, 77],
  [74, 68, 84, 98, 62, 126, 28, 139, 42, 122, 53, 101, 68, 72, 89],
  [52, 70, 93, 104, 71, 128, 37, 139, 47, 126, 58, 106, 74, 73, 97],
  [20, 77, 99, 104, 84, 125, 60, 133, 63, 125, 73, 106, 87, 79, 103],
  [-42, 92, 100, 97, 96, 102, 92, 105, 93, 104, 97, 99, 101, 94, 103],
]);

const CLAVICLE_NODES: TubeNode[] = [
  [23, -35, 76, 8.5],
  [58, -29, 85, 6],
  [104, -2, 97, 5.5],
  [142, 14, 105, 5.5],
];
const SCAPULAR_SPINE = createTube([
  [76, 90, 66, 2.5],
  [122, 70, 86, 4],
  [152, 32, 101, 5],
]);
const HUMERAL_HEAD = createEllipsoid([153, 19, 70], [20, 21, 22]);
const HUMERAL_SHAFT = createTube([
  [157, 18, 62, 13],
  [165, 18, 34, 9],
]);
const CLAVICLES = addMirrorImages(...createTube(CLAVICLE_NODES));
const OTHER_BONES = [
  STERNUM,
  ...CLAVICLES,
  ...addMirrorImages(
    SCAPULA,
    ...SCAPULAR_SPINE,
    HUMERAL_HEAD,
    ...HUMERAL_SHAFT,
  ),
];

export function drawSkeleton(slice: AxialSlice): void {
  slice.fillSolids(COSTAL_CARTILAGES, HU.cartilage);
  slice.fillSolids(RIBS, HU.corticalBone);
  slice.fillSolids(RIB_MARROW, HU.cancellousBone);
  slice.fillSolids(OTHER_BONES, HU.corticalBone);
  slice.fillSolids(OTHER_BONES, HU.cancellousBone, -1.6);
  drawVertebrae(slice, VERTEBRAE);
}
