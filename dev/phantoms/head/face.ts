import type { AxialSlice } from '../geometry/AxialSlice.ts';
import { SIDES } from '../geometry/polygon.ts';
import {
  addMirrorImages,
  createEllipsoid,
  createLoft,
  createTube,
} from '../geometry/solids.ts';
import { HU } from '../tissues.ts';

const ORBITS = addMirrorImages(
  createLoft([
    [-20, 27, -78, 32, -80, 37, -76, 34, -68, 29, -64, 26, -70],
    [-27, 16, -77, 31, -84, 46, -73, 37, -56, 21, -48, 16, -61],
    [-37, 14, -77, 31, -84, 48, -71, 35, -51, 16, -35, 14, -57],
    [-46, 16, -77, 31, -83, 46, -72, 36, -55, 21, -45, 17, -60],
    [-54, 27, -77, 32, -79, 37, -75, 34, -69, 29, -66, 26, -71],
  ]),
);
const GLOBES = addMirrorImages(createEllipsoid([31, -74, -37], [12, 12, 12]));
const LENSES = addMirrorImages(createEllipsoid([31, -82, -37], [4.5, 2, 4.5]));
const OPTIC_NERVES = addMirrorImages(
  ...createTube(
    [
      [29, -63, -37, 2],
      [17, -38, -36, 2],
    ],
    1.5,
  ),
);
const RECTUS_MUSCLES = addMirrorImages(
  ...createTube(
    [
      [19, -74, -37, 0.9],
      [17, -58, -37, 1.8],
      [16, -40, -37, 1],
    ],
    3,
  ),
  ...createTube(
    [
      [43, -71, -37, 0.9],
      [34, -54, -37, 1.8],
      [19, -39, -37, 1],
    ],
    3,
  ),
);

const FACIAL_BONES = addMirrorImages(
  // Zygoma and lateral orbital wall
  createLoft([
    [-16, 42, -73, 49, -66, 50, -56, 46, -56, 41, -64],
    [-27, 48, -76, 54, -67, 47, -55, 36, -50, 42, -62],
    [-40, 49, -74, 55, -66, 45, -57, 32, -44, 42, -60],
    [-54, 36, -81, 53, -68, 55, -57, 40, -56, 32, -68],
    [-68, 32, -77, 42, -71, 44, -62, 34, -57, 30, -68],
  ]),
  ...createTube(
    [
      [50, -64, -55, 3.5],
      [63, -42, -54, 2.4],
      [62, -12, -52, 3],
    ],
    1.8,
  ), // Zygomatic arch
  ...createTube(
    [
      [2, -98, -42, 1.3],
      [10, -82, -42, 1.6],
    ],
    9,
  ), // Nasal bone
);

const FRONTAL_SINUSES = [
  createEllipsoid([9, -83, -15], [8.5, 3.6, 12], 8),
  createEllipsoid([-10, -83, -14], [9.5, 3.4, 13], -8),
];
const SPHENOID_SINUSES = [
  createEllipsoid([6.5, -25, -47], [6, 11, 9], -6),
  createEllipsoid([-6, -26, -47], [5.5, 10, 9], 8),
];
const ETHMOID_CELLS = addMirrorImages(
  createLoft([
    [-28, 5, -74, 8, -73, 9, -60, 9, -48, 5, -47, 5, -60],
    [-37, 5, -80, 10, -78, 12.5, -60, 13.5, -41, 5, -39, 4.6, -60],
    [-47, 5.5, -80, 12, -77, 15, -60, 16, -42, 5.5, -39, 5.4, -60],
    [-53, 8, -72, 12, -71, 14, -60, 14, -46, 8, -45, 8, -60],
  ]),
);
const ETHMOID_SEPTA = SIDES.flatMap((side) =>
  [-74, -68, -61, -54, -46].flatMap((y) =>
    createTube(
      [
        [5 * side, y + 1.5 * Math.sin(y * side), -40, 0.4],
        [14 * side, y + 2.5 * Math.cos(2 * y + side), -40, 0.4],
      ],
      40,
    ),
  ),
);
const MAXILLARY_SINUSES = addMirrorImages(
  createLoft([
    [-50, 19, -58, 23, -59, 26, -55, 23, -49, 19, -49],
    [-58, 17, -73, 28, -75, 38, -64, 27, -45, 17, -45],
    [-70, 16, -73, 25, -74, 32, -62, 24, -46, 16, -47],
    [-79, 19, -64, 22, -65, 25, -61, 22, -55, 19, -56],
  ]),
);
const SINUSES = [
  ...FRONTAL_SINUSES,
  ...SPHENOID_SINUSES,
  ...ETHMOID_CELLS,
  ...MAXILLARY_SINUSES,
];

const NASAL_CAVITIES = addMirrorImages(
  createLoft([
    [-30, 1.5, -80, 3, -78, 3.5, -58, 3, -42, 1.5, -42, 1.2, -60],
    [-48, 1.5, -94, 4.5, -88, 4.5, -60, 4.5, -40, 1.5, -39, 1.2, -62],
    [-58, 2, -102, 8, -88, 13, -60, 12, -34, 2, -32, 1.4, -64],
    [-76, 2.5, -98, 10, -88, 13, -60, 12, -30, 2, -28, 1.4, -64],
  ]),
);
const TURBINATES = addMirrorImages(
  createEllipsoid([8, -58, -66], [3.4, 21, 12]),
);
const PHARYNX = createTube([
  [0, -24, -70, 10],
  [0, -20, -110, 8],
  [0, -22, -175, 7],
]);

export function drawFace(slice: AxialSlice): void {
  slice.fillSolids(FACIAL_BONES, HU.skull);
  slice.fillSolids(SINUSES, HU.skull, 0.9);
  slice.fillSolids(ORBITS, HU.orbitalFat);
  slice.fillSolids(OPTIC_NERVES, HU.greyMatter);
  slice.fillSolids(RECTUS_MUSCLES, HU.muscle);
  slice.fillSolids(GLOBES, HU.dura);
  slice.fillSolids(GLOBES, HU.fluid, -1.3);
  slice.fillSolids(LENSES, HU.lens);
  slice.fillSolids(PHARYNX, HU.softTissue, 9);
  slice.fillSolids([...SINUSES, ...NASAL_CAVITIES, ...PHARYNX], HU.air);
  slice.fillSolids(ETHMOID_SEPTA, HU.diploe);
  slice.fillSolids(TURBINATES, HU.softTissue);
}
