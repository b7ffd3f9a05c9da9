import { SOP_CLASS_UIDS } from '../dicom/uids.ts';
import {
  blurImage,
  MAX_STORED_VALUE,
  quantizeWithNoise,
  resizeImage,
} from './acquisition/filters.ts';
import { projectAnatomy } from './acquisition/verticalViews.ts';
import {
  assembleStudy,
  getAnatomySeed,
  type PhantomOptions,
  type PhantomStudy,
} from './assembleStudy.ts';
import {
  createChestAnatomy,
  NODULE_CENTER,
} from './chest/createChestAnatomy.ts';
import { UNENHANCED } from './chest/organs.ts';
import type { Anatomy } from './geometry/AxialSlice.ts';
import { clampValue, interpolateLinearly } from './geometry/polygon.ts';

export interface ChestRadiographOptions extends PhantomOptions {
  /** Adds a solid nodule to the right upper lobe. */
  noduleDiameterMm?: number;
}

const MATRIX_SIZE = 1300;
const PIXEL_SPACING = 0.3;
const VIEW = { fieldOfView: MATRIX_SIZE * PIXEL_SPACING, topZ: 160, size: 520 };

const DX_ATTRIBUTES = {
  SOPClassUID: SOP_CLASS_UIDS.digitalRadiograph,
  Modality: 'DX',
  ImageType: ['ORIGINAL', 'PRIMARY'],
  PresentationIntentType: 'FOR PRESENTATION',
  ViewPosition: 'PA',
  PatientOrientation: ['L', 'F'],
  ImageLaterality: 'U',
  ImagerPixelSpacing: [PIXEL_SPACING, PIXEL_SPACING],
  AnatomicRegionSequence: [
    {
      CodeValue: '51185008',
      CodingSchemeDesignator: 'SCT',
      CodeMeaning: 'Chest',
    },
  ],
  PositionerType: 'COLUMN',
  KVP: 120,
  DetectorType: 'SCINTILLATOR',
  AcquisitionContextSequence: [],
  PixelIntensityRelationship: 'LOG',
  PixelIntensityRelationshipSign: -1,
  RescaleIntercept: 0,
  RescaleSlope: 1,
  RescaleType: 'US',
  PresentationLUTShape: 'IDENTITY',
  LossyImageCompression: '00',
  BurnedInAnnotation: 'NO',
  WindowCenter: 2048,
  WindowWidth: 4096,
};

/** The detector's characteristic curve, from mm of water to a stored value. */
function applyToneCurve(thickness: number): number {
  return MAX_STORED_VALUE / (1 + Math.exp((172 - thickness) / 54));
}

/** The lead letter L above the left shoulder. */
function drawSideMarker(values: Float32Array): void {
  const [left, top, width, height, strokeWidth] = [1150, 50, 30, 48, 8];
  for (let row = 0; row < height; row++) {
    const start = (top + row) * MATRIX_SIZE + left;
    values.fill(
      MAX_STORED_VALUE,
      start,
      start + (row < height - strokeWidth ? strokeWidth : width),
    );
  }
}

/** Unsharp masking, which a digital system applies to bring out the lung markings. */
function enhanceDetail(projection: Float32Array): Float32Array {
  const coarseSize = VIEW.size / 4;
  const coarse = resizeImage(projection, VIEW.size, coarseSize);
  for (let pass = 0; pass < 40; pass++) blurImage(coarse, coarseSize, 1 / 3);
  const background = resizeImage(coarse, coarseSize, VIEW.size);
  return projection.map((thickness, index) => {
    // Scatter lowers the contrast behind the mediastinum and the abdomen.
    const gain = clampValue((310 - background[index]!) / 80, 0.7, 2.3);
    return interpolateLinearly(background[index]!, thickness, gain);
  });
}

function renderRadiograph(anatomy: Anatomy, seed: string): Uint16Array {
  const projection = enhanceDetail(
    projectAnatomy(anatomy, VIEW, 'frontal', 128),
  ).map(applyToneCurve);
  const values = resizeImage(
    blurImage(projection, VIEW.size, 0.22),
    VIEW.size,
    MATRIX_SIZE,
  );
  drawSideMarker(values);
  return quantizeWithNoise(values, { intercept: 0, noiseDeviation: 30, seed });
}

/** A PA radiograph, projected from the anatomy that `buildChestCt` slices. */
export function buildChestRadiograph(
  options: ChestRadiographOptions = {},
): PhantomStudy {
  const { noduleDiameterMm = 0 } = options;
  const anatomy = createChestAnatomy(
    getAnatomySeed(options),
    noduleDiameterMm,
    UNENHANCED,
  );
  const boxSize = noduleDiameterMm / VIEW.fieldOfView;
  return assembleStudy(options, {
    description: 'Chest radiograph',
    bodyPart: 'CHEST',
    series: [
      {
        description: 'Chest PA',
        attributes: DX_ATTRIBUTES,
        images: [{ renderPixels: (seed) => renderRadiograph(anatomy, seed) }],
      },
    ],
    lesion: {
      seriesIndex: 0,
      imageIndex: 0,
      box: {
        x: 0.5 + NODULE_CENTER.x / VIEW.fieldOfView - boxSize / 2,
        y: (VIEW.topZ - NODULE_CENTER.z) / VIEW.fieldOfView - boxSize / 2,
        width: boxSize,
        height: boxSize,
      },
      sizeMm: noduleDiameterMm,
    },
  });
}
