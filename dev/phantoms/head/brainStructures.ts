import {
  addMirrorImages,
  createEllipsoid,
  createLoft,
  createSymmetricLoft,
  createTube,
} from '../geometry/solids.ts';

const CAUDATE_HEAD = createEllipsoid([13.5, -22, 5], [6, 10, 16], 12);
const LENTIFORM_NUCLEUS = createLoft([
  [13, 25, -12, 27, -8, 27, 0, 26, 2, 24, -6],
  [4, 23, -22, 29, -14, 31, 0, 29, 10, 17, -6],
  [-6, 22, -23, 29, -15, 31, 0, 28, 10, 14, -7],
  [-14, 21, -15, 25, -12, 26, -5, 24, -1, 19, -8],
]);
export const BASAL_GANGLIA = addMirrorImages(CAUDATE_HEAD, LENTIFORM_NUCLEUS);
export const THALAMI = addMirrorImages(
  createEllipsoid([11, 11, 2], [9.5, 16, 13], -16),
);

const FRONTAL_HORN = createLoft([
  [20, 3, -24, 10, -31, 14, -29, 11, -19, 8, -8, 2, -9],
  [10, 2, -26, 12, -36, 17, -34, 10, -23, 6, -8, 1.2, -9],
  [0, 2, -26, 11, -35, 15, -34, 8, -24, 4, -10, 1.2, -11],
  [-8, 5, -28, 9, -32, 11, -31, 7, -26, 4, -20, 3, -21],
]);
const VENTRICLE_BODY = createLoft([
  [28, 9, -10, 11, -10, 12, 2, 14, 16, 12, 16, 9, 3],
  [22, 5, -26, 13, -26, 14, 2, 23, 33, 14, 31, 2.5, 4],
  [16, 2, -22, 9, -20, 11, 3, 26, 36, 16, 33, 1.5, 5],
  [10, 1.5, -12, 4, -12, 4, 0, 6, 8, 4, 8, 1.5, 0],
]);
const ATRIUM = createLoft([
  [18, 17, 26, 22, 26, 25, 35, 22, 41, 17, 35],
  [8, 17, 28, 26, 25, 29, 36, 23, 51, 20, 38],
  [-2, 22, 29, 29, 24, 31, 34, 24, 52, 24, 38],
  [-10, 29, 22, 32, 19, 33, 24, 31, 30, 29, 26],
]);
const TEMPORAL_HORN = createTube([
  [31, 22, -9, 1.8],
  [33, 4, -19, 1.3],
  [27, -9, -24, 1.4],
]);
const THIRD_VENTRICLE = createEllipsoid([0, 4, -4], [2, 14, 12]);
export const VENTRICLES = [
  THIRD_VENTRICLE,
  ...addMirrorImages(FRONTAL_HORN, VENTRICLE_BODY, ATRIUM, ...TEMPORAL_HORN),
];
export const FOURTH_VENTRICLE = createSymmetricLoft([
  [-12, 0, 19, 0.8, 19.5, 0.8, 20.5, 0, 21],
  [-28, 0, 22, 2.5, 23, 3, 26, 0, 27],
  [-41, 0, 24, 5, 26, 8, 33, 0, 32],
  [-56, 0, 29, 1, 30, 1.5, 32, 0, 33],
]);

const PINEAL_GLAND = createEllipsoid([0, 23, 0], [1.6, 2, 3]);
const CHOROID_GLOMUS = createEllipsoid([24, 32, 6], [1.3, 2.6, 4], -20);
export const CALCIFICATIONS = [
  PINEAL_GLAND,
  ...addMirrorImages(CHOROID_GLOMUS),
];

export const SYLVIAN_FISSURES = addMirrorImages(
  createLoft([
    [18, 60, -4, 52, -1, 45, 2, 44, 8, 43, 12, 43, 6, 43, -2, 50, -2],
    [
      4, 58, -24, 49, -19.5, 41.5, -16, 41.4, 0, 40, 15, 40.2, -2, 38, -25, 46,
      -20.5,
    ],
    [
      -10, 55, -33, 47, -26.5, 39.5, -22, 40.4, -8, 40, 5, 38.8, -10, 35, -27,
      44, -27.5,
    ],
    [
      -24, 48, -37, 38, -28, 28, -22, 20, -18, 12, -17, 20, -20, 28, -25, 38,
      -31,
    ],
  ]),
);

export const BASAL_CISTERNS = createSymmetricLoft([
  [3, 0, 21, 2, 21, 3, 22, 4, 24, 4, 27, 2, 30, 0, 31],
  [-8, 0, 6, 5, 4, 12, 6, 15, 14, 14, 24, 8, 31, 0, 36],
  [-15, 0, -10, 5, -8, 14, -4, 19, 8, 16, 22, 8, 30, 0, 33],
  [-23, 0, -25, 6, -19, 17, -16, 15, -5, 19, 10, 11, 27, 0, 29],
  [-38, 0, -14, 8, -13, 14, -8, 23, 4, 22, 14, 11, 26, 0, 28],
  [-58, 0, 0, 7, 1, 12, 5, 16, 12, 15, 22, 9, 33, 0, 38],
  [-80, 0, 6, 6, 7, 11, 11, 14, 17, 14, 27, 8, 36, 0, 39],
]);
export const BRAINSTEM = createSymmetricLoft([
  [-4, 0, 10, 7, 5, 13, 10, 9, 20, 0, 21],
  [-14, 0, 4, 9, -3, 16, 6, 10, 22, 0, 25],
  [-23, 0, 2, 8, -3, 14, 6, 10, 21, 0, 24],
  [-32, 0, -4, 10, -2, 16, 9, 13, 22, 0, 25],
  [-44, 0, -2, 11, 1, 17, 12, 17, 26, 0, 27],
  [-57, 0, 9, 6, 10, 9, 17, 8, 26, 0, 29],
  [-80, 0, 16, 4, 17, 6, 21, 4, 26, 0, 27],
]);
export const CEREBELLUM = createSymmetricLoft([
  [-5, 0, 37, 2, 38, 3, 40, 3, 43, 2, 45, 0, 46],
  [-16, 0, 32, 10, 31, 18, 35, 17, 47, 8, 59, 0, 63],
  [-27, 0, 24, 18, 18, 36, 30, 39, 53, 19, 73, 0, 70],
  [-37, 0, 20, 27, 12, 54, 32, 46, 59, 20, 75, 0, 67],
  [-52, 0, 20, 27, 10, 54, 28, 46, 57, 19, 70, 0, 60],
  [-72, 0, 34, 14, 20, 30, 26, 30, 44, 14, 52, 0, 44],
]);
export const CEREBELLAR_WHITE_MATTER = addMirrorImages(
  createEllipsoid([18, 35, -42], [9, 19, 12], -26),
);
