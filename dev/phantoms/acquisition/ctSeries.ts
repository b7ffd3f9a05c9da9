import type { DicomAttributes } from '../../dicom/buildDicomFile.ts';
import { SOP_CLASS_UIDS } from '../../dicom/uids.ts';
import { type Anatomy, AxialSlice } from '../geometry/AxialSlice.ts';
import { type Bounds, clampValue } from '../geometry/polygon.ts';
import type { Vector } from '../geometry/solids.ts';
import type { NormalizedBox, SeriesDefinition } from '../assembleStudy.ts';
import { blurImage, quantizeWithNoise, resizeImage } from './filters.ts';
import {
  projectAnatomy,
  reformatCoronal,
  type VerticalView,
} from './verticalViews.ts';

export interface CtScan {
  anatomy: Anatomy;
  fieldOfView: number;
  /** The z in the frame of reference at which the anatomy's origin lies, in mm. */
  tablePosition: number;
}

export interface Reconstruction {
  description: string;
  kernel: keyof typeof KERNEL_BLUR_WEIGHTS;
  /** In HU. */
  noiseDeviation: number;
  windows: { name: string; center: number; width: number }[];
}

export interface SliceStack {
  positions: number[];
  spacing: number;
  lesionIndex: number;
}

interface CtImage {
  /** The outer corner of the first pixel. */
  corner: Vector;
  renderImage: () => Float32Array;
}

const MATRIX_SIZE = 512;
const RESCALE_INTERCEPT = -1024;
const MAX_SLICE_THICKNESS = 5;
const KERNEL_BLUR_WEIGHTS = { SOFT: 0.3, STANDARD: 0.18, BONE: 0.08 };
const ORIENTATIONS = {
  axial: [1, 0, 0, 0, 1, 0],
  frontal: [1, 0, 0, 0, 0, -1],
  lateral: [0, 1, 0, 0, 0, -1],
};

function defineSeries(
  scan: CtScan,
  { description, kernel, noiseDeviation, windows }: Reconstruction,
  orientation: number[],
  attributes: DicomAttributes,
  images: CtImage[],
): SeriesDefinition {
  const spacing = scan.fieldOfView / MATRIX_SIZE;
  return {
    description,
    attributes: {
      SOPClassUID: SOP_CLASS_UIDS.ct,
      Modality: 'CT',
      PatientPosition: 'HFS',
      PositionReferenceIndicator: '',
      AcquisitionNumber: 1,
      KVP: 120,
      ConvolutionKernel: kernel,
      ImageOrientationPatient: orientation,
      PixelSpacing: [spacing, spacing],
      RescaleIntercept: RESCALE_INTERCEPT,
      RescaleSlope: 1,
      RescaleType: 'HU',
      WindowCenter: windows.map(({ center }) => center),
      WindowWidth: windows.map(({ width }) => width),
      WindowCenterWidthExplanation: windows.map(({ name }) => name),
      ...attributes,
    },
    images: images.map(({ corner: [x, y, z], renderImage }) => ({
      attributes: {
        // ImagePositionPatient is the centre of the first pixel (PS3.3 C.7.6.2.1.1).
        ImagePositionPatient: [x, y, z + scan.tablePosition].map(
          (value, axis) =>
            (
              value +
              (spacing / 2) * (orientation[axis]! + orientation[axis + 3]!)
            ).toFixed(4),
        ),
      },
      renderPixels: (seed) =>
        quantizeWithNoise(
          blurImage(renderImage(), MATRIX_SIZE, KERNEL_BLUR_WEIGHTS[kernel]),
          { intercept: RESCALE_INTERCEPT, noiseDeviation, seed },
        ),
    })),
  };
}

/** Evenly spaced slices from head to feet, shifted so that one passes through `lesionZ`. */
export function planSliceStack({
  topZ,
  length,
  lesionZ,
  sliceCount,
}: Record<'topZ' | 'length' | 'lesionZ' | 'sliceCount', number>): SliceStack {
  if (!Number.isInteger(sliceCount) || sliceCount < 1) {
    throw new RangeError(`sliceCount ${sliceCount} is not a positive integer`);
  }
  const spacing = Number((length / sliceCount).toPrecision(2));
  const lesionIndex = clampValue(
    Math.floor((topZ - lesionZ) / spacing),
    0,
    sliceCount - 1,
  );
  const positions = Array.from(
    { length: sliceCount },
    (_, index) => lesionZ + (lesionIndex - index) * spacing,
  );
  return { positions, spacing, lesionIndex };
}

export function getAxialBox(
  { fieldOfView }: CtScan,
  { minX, minY, maxX, maxY }: Bounds,
): NormalizedBox {
  return {
    x: 0.5 + minX / fieldOfView,
    y: 0.5 + minY / fieldOfView,
    width: (maxX - minX) / fieldOfView,
    height: (maxY - minY) / fieldOfView,
  };
}

export function defineAxialSeries(
  scan: CtScan,
  { positions, spacing }: SliceStack,
  reconstruction: Reconstruction,
): SeriesDefinition {
  const corner = -scan.fieldOfView / 2;
  const pixelSize = scan.fieldOfView / MATRIX_SIZE;
  const thickness = Math.min(spacing, MAX_SLICE_THICKNESS);
  const slice = new AxialSlice(
    {
      columns: MATRIX_SIZE,
      rows: MATRIX_SIZE,
      left: corner,
      top: corner,
      pixelWidth: pixelSize,
      pixelHeight: pixelSize,
    },
    thickness,
  );
  return defineSeries(
    scan,
    reconstruction,
    ORIENTATIONS.axial,
    {
      ImageType: ['ORIGINAL', 'PRIMARY', 'AXIAL'],
      SliceThickness: thickness,
      SpacingBetweenSlices: spacing,
    },
    positions.map((z) => ({
      corner: [corner, corner, z],
      renderImage: () => slice.renderImage(scan.anatomy, z),
    })),
  );
}

export function defineCoronalSeries(
  scan: CtScan,
  topZ: number,
  reconstruction: Reconstruction,
): SeriesDefinition {
  const view = { fieldOfView: scan.fieldOfView, topZ, size: MATRIX_SIZE / 2 };
  const slabs = { frontY: -76, thickness: 2.5, count: 64 };
  const slabStep = 4;
  let images: Float32Array[] | undefined;
  const getImages = (): Float32Array[] =>
    (images ??= reformatCoronal(scan.anatomy, view, slabs).filter(
      (_, index) => index % slabStep === 0,
    ));
  const spacing = slabStep * slabs.thickness;
  return defineSeries(
    scan,
    reconstruction,
    ORIENTATIONS.frontal,
    {
      ImageType: ['DERIVED', 'SECONDARY', 'REFORMATTED'],
      SliceThickness: slabs.thickness,
      SpacingBetweenSlices: spacing,
    },
    Array.from({ length: slabs.count / slabStep }, (_, index) => ({
      corner: [
        -scan.fieldOfView / 2,
        slabs.frontY + slabs.thickness / 2 + index * spacing,
        topZ,
      ],
      renderImage: () =>
        resizeImage(getImages()[index]!, view.size, MATRIX_SIZE),
    })),
  );
}

/** The scout's values are mm of water along the ray. */
export function defineScoutSeries(
  scan: CtScan,
  view: VerticalView,
  direction: 'frontal' | 'lateral',
): SeriesDefinition {
  const { fieldOfView, topZ, size } = view;
  return defineSeries(
    { ...scan, fieldOfView },
    {
      description: 'Scout',
      kernel: 'STANDARD',
      noiseDeviation: 1.5,
      windows: [{ name: 'SCOUT', center: 200, width: 380 }],
    },
    ORIENTATIONS[direction],
    {
      ImageType: ['ORIGINAL', 'PRIMARY', 'LOCALIZER'],
      SliceThickness: null,
      RescaleType: 'US',
    },
    [
      {
        corner:
          direction === 'frontal'
            ? [-fieldOfView / 2, 0, topZ]
            : [0, -fieldOfView / 2, topZ],
        renderImage: () =>
          resizeImage(
            projectAnatomy(scan.anatomy, view, direction, 96),
            size,
            MATRIX_SIZE,
          ),
      },
    ],
  );
}
