import type { NoiseFunction3D } from 'simplex-noise';
import type { AxialSlice } from '../geometry/AxialSlice.ts';
import {
  interpolateLinearly,
  offsetPolygon,
  SIDES,
} from '../geometry/polygon.ts';
import {
  addMirrorImages,
  createEllipsoid,
  createLoft,
  createSymmetricLoft,
  createTube,
  type Solid,
} from '../geometry/solids.ts';
import { HU } from '../tissues.ts';
import { createVertebra, drawVertebrae } from '../vertebrae.ts';

// In the head, z is 0 at the basal ganglia.

export const CRANIAL_CAVITY = createSymmetricLoft([
  [73, 0, 4, 2, 4, 4, 6, 5, 8, 6, 11, 5, 14, 4, 16, 2, 17, 0, 17],
  [68, 0, -20, 10, -19, 19, -11, 24, 0, 26, 13, 23, 27, 16, 37, 8, 41, 0, 42],
  [
    55, 0, -48, 18, -45, 34, -31, 43, -11, 48, 14, 43, 39, 30, 57, 14, 65, 0,
    66,
  ],
  [
    30, 0, -72, 23, -68, 45, -50, 58, -21, 64, 14, 58, 47, 40, 71, 18, 81, 0,
    82,
  ],
  [0, 0, -80, 24, -77, 47, -57, 60, -27, 66, 10, 61, 46, 42, 73, 18, 85, 0, 84],
  [
    -18, 0, -76, 22, -74, 44, -57, 57, -28, 65, 8, 60, 44, 42, 70, 18, 82, 0,
    79,
  ],
  [
    -26, 0, -64, 11, -58, 26, -46, 52, -31, 64, 6, 58, 43, 41, 68, 18, 79, 0,
    75,
  ],
  [
    -34, 0, -24, 14, -26, 31, -41, 52, -29, 62, 4, 56, 42, 40, 65, 18, 76, 0,
    71,
  ],
  [
    -48, 0, -14, 14, -16, 30, -34, 46, -25, 56, 2, 53, 39, 38, 61, 17, 70, 0,
    65,
  ],
  [-58, 0, -2, 12, 0, 22, 6, 34, 15, 45, 25, 47, 40, 35, 56, 16, 63, 0, 59],
  [-70, 0, 4, 8, 5, 14, 10, 19, 17, 26, 27, 29, 38, 22, 47, 10, 50, 0, 47],
  [-80, 0, 6, 6, 7, 11, 11, 14, 17, 15, 23, 13, 30, 9, 35, 5, 38, 0, 39],
]);

const OUTER_TABLE = createSymmetricLoft([
  [80, 0, 4, 2, 4, 4, 6, 5, 8, 6, 11, 5, 14, 4, 16, 2, 17, 0, 17],
  [75, 0, -22, 11, -21, 21, -12, 26, 0, 28, 13, 25, 28, 17, 39, 8, 43, 0, 44],
  [
    58, 0, -55, 21, -52, 39, -36, 49, -13, 54, 14, 49, 42, 34, 63, 16, 72, 0,
    73,
  ],
  [
    30, 0, -80, 26, -75, 51, -54, 65, -23, 71, 14, 65, 50, 45, 77, 20, 88, 0,
    90,
  ],
  [0, 0, -89, 27, -84, 53, -61, 64, -28, 71, 10, 67, 49, 46, 79, 20, 92, 0, 94],
  [
    -18, 0, -91, 29, -85, 50, -63, 61, -30, 69, 8, 66, 47, 46, 76, 20, 89, 0,
    92,
  ],
  [
    -34, 0, -85, 24, -74, 43, -56, 55, -31, 68, 4, 64, 45, 45, 71, 20, 82, 0,
    84,
  ],
  [
    -48, 0, -86, 24, -76, 40, -56, 50, -28, 65, 4, 62, 41, 43, 67, 19, 76, 0,
    77,
  ],
  [
    -60, 0, -86, 26, -80, 41, -62, 26, -26, 56, 6, 58, 38, 39, 61, 17, 68, 0,
    68,
  ],
  [
    -72, 0, -88, 24, -80, 35, -60, 18, -24, 26, 4, 40, 34, 28, 52, 12, 56, 0,
    55,
  ],
  [-80, 0, -88, 20, -80, 29, -60, 14, -24, 16, 4, 21, 24, 16, 38, 8, 43, 0, 44],
]);

const FACE_AND_NECK = createSymmetricLoft([
  [
    20, 0, -80, 26, -76, 50, -56, 62, -24, 70, 12, 64, 50, 44, 76, 20, 88, 0,
    90,
  ],
  [0, 0, -94, 30, -89, 58, -64, 72, -29, 78, 10, 72, 51, 50, 83, 22, 97, 0, 99],
  [
    -20, 0, -96, 33, -90, 60, -66, 73, -30, 77, 8, 72, 50, 50, 81, 22, 95, 0,
    98,
  ],
  [
    -36, 0, -88, 34, -88, 59, -66, 72, -31, 75, 6, 70, 48, 50, 78, 22, 91, 0,
    93,
  ],
  [
    -60, 0, -92, 34, -88, 60, -66, 71, -31, 71, 6, 66, 44, 47, 72, 21, 84, 0,
    85,
  ],
  [
    -100, 0, -97, 26, -87, 50, -62, 60, -30, 60, 4, 56, 36, 42, 60, 20, 72, 0,
    73,
  ],
  [
    -138, 0, -92, 18, -84, 34, -60, 47, -28, 54, 4, 52, 34, 40, 58, 20, 70, 0,
    71,
  ],
  [
    -152, 0, -50, 14, -46, 28, -36, 43, -18, 53, 6, 52, 34, 40, 58, 20, 72, 0,
    73,
  ],
  [
    -180, 0, -40, 14, -38, 28, -30, 43, -14, 54, 8, 55, 36, 44, 62, 20, 78, 0,
    80,
  ],
]);

const NOSE = createSymmetricLoft([
  [-22, 0, -95, 5, -92, 9, -84, 0, -80],
  [-40, 0, -102, 6, -97, 12, -84, 0, -80],
  [-68, 0, -116, 10, -107, 17, -88, 0, -80],
  [-78, 0, -100, 9, -97, 14, -88, 0, -80],
]);
const AURICLES = addMirrorImages(
  createEllipsoid([78, 16, -44], [2.8, 15, 27], -24),
);
const TEMPORAL_MUSCLES = addMirrorImages(
  createEllipsoid([60, -30, -26], [9, 29, 44], -16),
);
const MANDIBLE = addMirrorImages(
  ...createTube(
    [
      [50, -10, -62, 5],
      [46, -18, -106, 4.5],
      [30, -58, -121, 5.5],
      [0, -82, -126, 6],
    ],
    2,
  ),
);
const DENTAL_ARCHES = addMirrorImages(
  ...[-87, -105].flatMap((z) =>
    createTube(
      [
        [26, -44, z, 5],
        [21, -72, z, 4.5],
        [0, -86, z, 4],
      ],
      1.8,
    ),
  ),
);
const CERVICAL_VERTEBRAE = [-88, -106, -124, -142, -160].map((z) =>
  createVertebra({ y: 4, z, radius: 11, pitch: 18 }),
);

const PETROUS_BONES = addMirrorImages(
  createLoft([
    [-29, 52, 20, 58, 15, 64, 14, 63, 26, 60, 31, 56, 25],
    [-38, 16, -3, 38, 1, 64, -2, 64, 26, 55, 33, 36, 16],
    [-50, 9, -7, 34, -9, 60, -8, 63, 24, 52, 33, 31, 14],
    [-66, 12, -2, 30, 0, 52, 6, 57, 20, 48, 28, 28, 14],
  ]),
);
const CLIVUS = createSymmetricLoft([
  [-27, 0, -12, 7, -12, 8, -10, 0, -9],
  [-37, 0, -15, 9, -14, 10, -8, 0, -7],
  [-42, 0, -34, 15, -28, 14, -7, 0, -6],
  [-62, 0, -20, 16, -18, 14, -2, 0, 0],
]);
const OTIC_CAPSULES = addMirrorImages(
  createEllipsoid([37, 9, -44], [11, 6, 7], 40),
);
const EAR_CANALS = addMirrorImages(
  ...createTube([
    [40, 4, -50, 2.6],
    [58, 1, -51, 3.2],
    [78, 2, -51, 4.2],
  ]),
);

export function createMastoidCells(getRandomNumber: () => number): Solid[] {
  return SIDES.flatMap((side) =>
    Array.from({ length: 170 }, () => {
      const x = interpolateLinearly(45, 60, getRandomNumber());
      const y = interpolateLinearly(8, x - 30, getRandomNumber());
      return createEllipsoid(
        [side * x, y, interpolateLinearly(-63, -39, getRandomNumber())],
        [
          interpolateLinearly(0.7, 2, getRandomNumber()),
          interpolateLinearly(0.7, 2, getRandomNumber()),
          3,
        ],
        180 * getRandomNumber(),
      );
    }),
  );
}

export function drawScalpAndSkull(
  slice: AxialSlice,
  noise: NoiseFunction3D,
): void {
  const { z } = slice;
  const scalp = offsetPolygon(OUTER_TABLE(z - Math.max(0, z / 20)), 5);
  const outlines = [scalp, FACE_AND_NECK(z)];
  for (const outline of outlines) slice.fillPolygon(outline, HU.muscle);
  slice.fillSolids([NOSE, ...AURICLES], HU.softTissue);
  for (const outline of outlines)
    slice.fillPolygon(offsetPolygon(outline, -2), HU.fat);
  slice.fillSolids(FACE_AND_NECK, HU.muscle, -8);
  slice.fillSolids(TEMPORAL_MUSCLES, HU.muscle);
  slice.fillSolids([OUTER_TABLE, ...MANDIBLE, ...DENTAL_ARCHES], HU.skull);
  slice.fillPolygon(
    offsetPolygon(
      OUTER_TABLE(z),
      ({ x, y }) => -2.2 + 0.5 * noise(x / 7, y / 7, z / 7),
    ),
    HU.diploe,
  );
  slice.fillSolids(MANDIBLE, HU.diploe, -1.8);
  slice.fillPolygon(
    offsetPolygon(
      CRANIAL_CAVITY(z),
      ({ x, y }) => 1.8 + 0.5 * noise(x / 6, y / 6, z / 6),
    ),
    HU.skull,
  );
  drawVertebrae(slice, CERVICAL_VERTEBRAE);
}

export function drawSkullBase(slice: AxialSlice, mastoidCells: Solid[]): void {
  slice.fillSolids([...PETROUS_BONES, CLIVUS], HU.skull);
  slice.fillSolids(CLIVUS, HU.diploe, -1.4);
  slice.fillSolids(PETROUS_BONES, HU.diploe, -3);
  slice.fillSolids(OTIC_CAPSULES, HU.skull);
  slice.fillSolids(EAR_CANALS, HU.air);
  const interiors = PETROUS_BONES.map((bone) =>
    offsetPolygon(bone(slice.z), -1.5),
  );
  slice.drawClipped(interiors, () => slice.fillSolids(mastoidCells, HU.air));
}
