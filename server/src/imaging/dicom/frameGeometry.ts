import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import type { Keyword } from '@sagitta/core/dicom/tags.ts';
import type {
  FrameInfo,
  PixelSpacing,
  UltrasoundRegion,
  Vector3,
} from '@sagitta/core/imaging/frameInfo.ts';

/** The frame's item of a functional group, else the shared one, else the root data set. */
export type GetGroup = (sequence: Keyword) => DataSet;

const CROSS_SECTION_MODALITIES = [
  'CT',
  'MR',
  'PT',
  'NM',
  'US',
  'OPT',
  'RTDOSE',
];
/** A value of PhysicalUnitsXDirection (PS3.3 C.8.5.5.1.15). */
const CENTIMETRES = 3;
const MAX_REGION_COUNT = 64;

function readPair(
  dataSet: DataSet,
  keyword: Keyword,
): { row: number; column: number } | null {
  const [row = 0, column = row] = dataSet.getNumbers(keyword);
  return row > 0 && column > 0 ? { row, column } : null;
}

export function readUltrasoundRegions(root: DataSet): UltrasoundRegion[] {
  return root
    .getItems('SequenceOfUltrasoundRegions')
    .slice(0, MAX_REGION_COUNT)
    .flatMap((item) => {
      const readMillimetres = (axis: 'X' | 'Y'): number =>
        item.getBinaryNumber(`PhysicalUnits${axis}Direction`) === CENTIMETRES
          ? Math.abs(item.getBinaryNumber(`PhysicalDelta${axis}`, 'FD') ?? 0) *
            10
          : 0;
      const readBound = (keyword: Keyword): number =>
        (item.getBinaryNumber(keyword, 'UL') ?? 0) | 0;
      const region = {
        row: readMillimetres('Y'),
        column: readMillimetres('X'),
        minX: readBound('RegionLocationMinX0'),
        minY: readBound('RegionLocationMinY0'),
        maxX: readBound('RegionLocationMaxX1'),
        maxY: readBound('RegionLocationMaxY1'),
      };
      const pixelArea = region.row * region.column;
      return pixelArea > 0 && pixelArea < Infinity ? region : [];
    });
}

/** The meaning of PixelSpacing in a projection follows PS3.3 10.7.1.1. */
function readSpacing(
  root: DataSet,
  getGroup: GetGroup,
  [region]: UltrasoundRegion[],
): PixelSpacing | null {
  const measures = getGroup('PixelMeasuresSequence');
  const imagerSpacing = readPair(
    getGroup('FramePixelDataPropertiesSequence'),
    'ImagerPixelSpacing',
  );
  const spacing =
    readPair(measures, 'PixelSpacing') ?? readPair(root, 'PixelSpacing');
  if (!spacing) {
    if (imagerSpacing) return { ...imagerSpacing, source: 'detector' };
    return region
      ? { row: region.row, column: region.column, source: 'ultrasound' }
      : null;
  }
  if (
    measures !== root ||
    CROSS_SECTION_MODALITIES.includes(root.getText('Modality'))
  ) {
    return { ...spacing, source: 'patient' };
  }
  const isCalibrated = imagerSpacing
    ? Math.abs(spacing.row / imagerSpacing.row - 1) > 0.005
    : root.getText('PixelSpacingCalibrationType') !== '';
  return { ...spacing, source: isCalibrated ? 'calibrated' : 'detector' };
}

function readOrientation(dataSet: DataSet): FrameInfo['orientation'] {
  const cosines = dataSet.getNumbers('ImageOrientationPatient');
  const vectors = [cosines.slice(0, 3), cosines.slice(3)];
  const isValid = vectors.every(
    (vector) =>
      vector.length === 3 && Math.abs(Math.hypot(...vector) - 1) < 0.01,
  );
  return isValid ? (vectors as [Vector3, Vector3]) : null;
}

export function readFrameGeometry(
  root: DataSet,
  getGroup: GetGroup,
  ultrasoundRegions: UltrasoundRegion[],
): Pick<
  FrameInfo,
  'spacing' | 'pixelAspectRatio' | 'position' | 'orientation' | 'sliceThickness'
> {
  const spacing = readSpacing(root, getGroup, ultrasoundRegions);
  // A region's spacing describes a part of a screen capture, not its pixels' shape.
  const pixelSize =
    spacing && spacing.source !== 'ultrasound'
      ? spacing
      : readPair(root, 'PixelAspectRatio');
  const plane = getGroup('PlanePositionSequence');
  const position = plane.getNumbers('ImagePositionPatient');
  // The one position of a multi-frame object can't be true of all its frames.
  const isOwnPosition =
    plane !== root || (root.getNumber('NumberOfFrames') ?? 1) <= 1;
  return {
    spacing,
    pixelAspectRatio: pixelSize ? pixelSize.row / pixelSize.column : 1,
    position:
      isOwnPosition && position.length === 3 ? (position as Vector3) : null,
    orientation: readOrientation(getGroup('PlaneOrientationSequence')),
    sliceThickness:
      getGroup('PixelMeasuresSequence').getNumber('SliceThickness') || null,
  };
}
