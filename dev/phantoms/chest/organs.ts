import type { AxialSlice } from '../geometry/AxialSlice.ts';
import {
  addMirrorImages,
  createEllipsoid,
  createLoft,
  createTube,
  type Solid,
  type Vector,
} from '../geometry/solids.ts';
import { HU } from '../tissues.ts';

/** The attenuation, in HU, of the tissues that take up contrast medium. */
export type Enhancement = Record<
  'artery' | 'vein' | 'lungVessel' | 'myocardium' | 'liver' | 'spleen',
  number
>;

export const ENHANCED: Enhancement = {
  artery: 210,
  vein: 170,
  lungVessel: 110,
  myocardium: 85,
  liver: 95,
  spleen: 115,
};
export const UNENHANCED: Enhancement = {
  artery: 45,
  vein: 45,
  lungVessel: 45,
  myocardium: 45,
  liver: 58,
  spleen: 48,
};

const MEDIASTINUM = createLoft([
  [104, 0, -24, 18, -14, 22, 6, 17, 26, 0, 32, -17, 26, -22, 6, -18, -14],
  [70, 0, -36, 23, -22, 25, 6, 16, 32, 0, 38, -13, 28, -25, 0, -27, -22],
  [35, 0, -59, 21, -32, 31, 8, 24, 42, 0, 44, -13, 24, -31, -4, -27, -34],
  [0, 0, -70, 30, -42, 35, 2, 27, 46, 0, 44, -17, 22, -35, -6, -30, -42],
  [-40, 4, -80, 42, -54, 38, 4, 26, 48, 0, 44, -14, 24, -36, -4, -32, -52],
  [-110, 6, -93, 46, -70, 36, 0, 23, 42, 0, 42, -14, 22, -38, 2, -30, -66],
  [-150, 4, -94, 22, -72, 20, 0, 23, 40, 0, 40, -16, 24, -38, 2, -30, -68],
  [-290, 0, -95, 20, -80, 20, 0, 25, 30, 0, 30, -25, 30, -38, 0, -40, -80],
]);

const HEART = createLoft([
  [-8, 0, -52, 20, -48, 28, -30, 20, -12, 0, -8, -18, -12, -26, -28, -18, -46],
  [-32, 2, -69, 34, -60, 49, -30, 35, 10, 2, 21, -27, 10, -40, -22, -27, -54],
  [-62, 6, -81, 52, -73, 71, -36, 45, 10, 4, 22, -29, 10, -47, -24, -30, -62],
  [-92, 10, -86, 68, -79, 86, -44, 52, 4, 8, 16, -27, 8, -45, -24, -28, -66],
  [-116, 14, -85, 72, -79, 90, -46, 54, 0, 12, 6, -20, 2, -33, -26, -20, -66],
  [-136, 26, -70, 56, -70, 68, -50, 46, -28, 22, -24, 6, -28, 0, -40, 8, -58],
]);

const AORTA = createTube([
  [4, -26, -56, 14],
  [-8, -33, -22, 16],
  [-8, -32, 10, 15.5],
  [6, -14, 35, 13.5],
  [26, 14, 36, 14],
  [30, 35, 8, 12.5],
  [25, 33, -50, 12],
  [16, 19, -130, 11.5],
  [6, -6, -285, 10],
]);
const ARCH_BRANCHES = [
  ...createTube([
    [-2, -22, 38, 6.5],
    [-12, -16, 72, 6],
    [-19, -14, 110, 3.8],
    [-22, -14, 215, 3.5],
  ]),
  ...createTube([
    [9, -11, 40, 4.2],
    [15, -11, 80, 3.8],
    [22, -14, 215, 3.5],
  ]),
  ...createTube([
    [17, 6, 40, 5],
    [20, 6, 80, 4.6],
    [44, -4, 98, 4.2],
    [116, -8, 66, 4],
  ]),
  ...createTube([
    [-12, -16, 72, 5],
    [-44, -4, 98, 4.2],
    [-116, -8, 66, 4],
  ]),
];
const SYSTEMIC_VEINS = [
  ...createTube([
    [-29, -16, -55, 11],
    [-28, -14, 0, 9],
    [-24, -18, 50, 8.5],
    [-27, -18, 85, 6],
    [-31, -9, 215, 5],
  ]),
  ...createTube([
    [-22, -22, 46, 6],
    [0, -33, 56, 5.5],
    [25, -20, 80, 5.5],
    [31, -9, 215, 4.5],
  ]),
];
const INFERIOR_VENA_CAVA = createTube([
  [-27, 0, -92, 12],
  [-25, 2, -285, 11],
]);
const PULMONARY_ARTERIES = [
  ...createTube([
    [16, -58, -52, 13],
    [22, -42, -20, 13],
    [19, -18, -6, 12.5],
    [34, 8, 0, 10],
    [50, 20, -12, 8],
    [57, 29, -42, 5],
  ]),
  ...createTube([
    [17, -16, -9, 11],
    [-8, -3, -14, 9.5],
    [-32, 1, -16, 9],
    [-49, 6, -23, 8],
    [-58, 18, -54, 5],
  ]),
];
const LEFT_ATRIUM = [
  createEllipsoid([4, 3, -50], [29, 15, 21]),
  ...addMirrorImages(
    ...createTube([
      [18, 6, -52, 7],
      [46, 12, -50, 5.5],
    ]),
  ),
];
const LEFT_VENTRICLE_WALL = createEllipsoid([43, -37, -90], [45, 29, 36], -46);
const LEFT_VENTRICLE = createEllipsoid([38, -32, -86], [37, 18.5, 28], -46);
const PAPILLARY_MUSCLES = [
  createEllipsoid([54, -30, -86], [6, 3.5, 12], -46),
  createEllipsoid([40, -22, -102], [5, 3.5, 9], -46),
];
const RIGHT_ATRIUM = createEllipsoid([-24, -22, -78], [19, 25, 34], 10);
const RIGHT_VENTRICLE = createLoft([
  [-44, 8, -66, 22, -66, 28, -58, 18, -50, 6, -50, 0, -58],
  [-68, 0, -75, 26, -77, 38, -71, 16, -52, -4, -38, -17, -54],
  [-98, 2, -79, 30, -82, 44, -77, 15, -53, -4, -30, -20, -52],
  [-122, 10, -70, 24, -74, 30, -72, 16, -58, 4, -48, 0, -58],
]);

const AIRWAYS = [
  ...createTube([
    [0, -25, 215, 7],
    [0, -20, 130, 7.5],
    [-2, -2, 65, 8.5],
    [-4, 12, 8, 8.5],
  ]),
  ...createTube([
    [-4, 12, 8, 7.5],
    [-22, 16, -8, 6.5],
    [-38, 19, -30, 4.8],
    [-50, 28, -58, 3],
  ]),
  ...createTube([
    [-22, 16, -6, 5],
    [-52, 16, 4, 3.2],
  ]),
  ...createTube([
    [-4, 12, 8, 7],
    [16, 17, -12, 5.8],
    [40, 16, -28, 5],
    [52, 30, -56, 3],
  ]),
  ...createTube([
    [40, 16, -28, 4.4],
    [58, 2, -18, 3],
  ]),
];
const OESOPHAGUS = createTube([
  [2, -10, 200, 5],
  [5, 14, 75, 5.5],
  [4, 29, 0, 5.5],
  [3, 29, -60, 5.5],
  [8, 8, -125, 6.5],
]);
const THYROID = addMirrorImages(
  createEllipsoid([13, -20, 122], [6, 10, 22], -20),
);

/** The upper half of an ellipsoid, continued downwards as a cylinder. */
function createDome(center: Vector, radii: Vector): Solid {
  const ellipsoid = createEllipsoid(center, radii);
  return (z) => ellipsoid(Math.max(z, center[2]));
}

const DIAPHRAGM = [
  createDome([-58, -10, -188], [88, 112, 82]),
  createDome([58, -8, -200], [90, 114, 83]),
];
const LIVER = createLoft([
  [
    -107, -58, -16, -54, -14, -53, -10, -55, -6, -58, -4, -62, -6, -63, -10,
    -62, -14,
  ],
  [
    -114, -58, -54, -32, -42, -23, -10, -34, 21, -58, 34, -83, 21, -93, -10,
    -83, -41,
  ],
  [
    -136, -58, -91, 6, -66, 4, -20, -26, 36, -58, 73, -105, 49, -124, -10, -105,
    -69,
  ],
  [
    -166, -56, -92, 42, -76, 6, -22, -30, 32, -62, 81, -114, 58, -133, -4, -110,
    -60,
  ],
  [
    -215, -58, -88, 10, -76, -16, -30, -40, 20, -68, 72, -112, 54, -131, -4,
    -108, -58,
  ],
  [
    -285, -90, -50, -76, -44, -72, -24, -80, 0, -92, 16, -112, 14, -122, -8,
    -110, -40,
  ],
]);
const SPLEEN = createEllipsoid([92, 42, -192], [46, 24, 50], -48);
const STOMACH = createEllipsoid([60, -16, -180], [35, 42, 50], 20);
const GASTRIC_GAS = createEllipsoid([62, -31, -152], [21, 14, 13]);

export function drawAbdomen(slice: AxialSlice, enhancement: Enhancement): void {
  slice.fillSolids(DIAPHRAGM, HU.muscle);
  slice.fillSolids(DIAPHRAGM, HU.mediastinalFat, -3);
  slice.fillSolids(SPLEEN, enhancement.spleen);
  slice.fillSolids(STOMACH, enhancement.myocardium);
  slice.fillSolids(STOMACH, HU.fluid, -4);
  slice.fillSolids(GASTRIC_GAS, HU.air);
}

export function drawMediastinum(
  slice: AxialSlice,
  enhancement: Enhancement,
): void {
  const { artery, vein, myocardium } = enhancement;
  slice.fillSolids(MEDIASTINUM, HU.mediastinalFat);
  slice.fillSolids(HEART, HU.mediastinalFat, 2);
  slice.fillSolids(HEART, myocardium, -1.5);
  slice.fillSolids(LIVER, enhancement.liver);
  slice.fillSolids(THYROID, enhancement.spleen);
  slice.fillSolids(OESOPHAGUS, HU.softTissue);
  slice.fillSolids(
    [
      RIGHT_ATRIUM,
      RIGHT_VENTRICLE,
      ...SYSTEMIC_VEINS,
      ...INFERIOR_VENA_CAVA,
      ...PULMONARY_ARTERIES,
    ],
    vein,
  );
  slice.fillSolids(LEFT_VENTRICLE_WALL, myocardium);
  slice.fillSolids([LEFT_VENTRICLE, ...LEFT_ATRIUM], artery);
  slice.fillSolids(PAPILLARY_MUSCLES, myocardium);
  slice.fillSolids(AORTA, HU.softTissue, 1.4);
  slice.fillSolids([...AORTA, ...ARCH_BRANCHES], artery);
  slice.fillSolids(AIRWAYS, HU.softTissue, 1.4);
  slice.fillSolids(AIRWAYS, HU.air);
}
