import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import type { Keyword } from '@sagitta/core/dicom/tags.ts';
import {
  VOI_FUNCTIONS,
  type FrameInfo,
  type Lut,
  type VoiWindow,
} from '@sagitta/core/imaging/frameInfo.ts';
import type { GetGroup } from './frameGeometry.ts';
import type { PixelFormat } from './pixelFormat.ts';
import { readLut } from './readLuts.ts';

type ValueScale = Pick<
  FrameInfo,
  | 'isMinimumWhite'
  | 'rescale'
  | 'modalityLut'
  | 'valueUnit'
  | 'windows'
  | 'voiLuts'
>;

const MAX_VOI_COUNT = 16;
/** Windows and rescales apply to grayscale only (PS3.3 C.11.2.1.2.2). */
export const COLOR_SCALE: ValueScale = {
  isMinimumWhite: false,
  rescale: { slope: 1, intercept: 0 },
  modalityLut: null,
  valueUnit: null,
  windows: [],
  voiLuts: [],
};

/** All frames of a file can share one large LUT. */
const lutsByItems = new WeakMap<DataSet[], Lut[]>();

function readLuts(
  dataSet: DataSet,
  sequence: Keyword,
  isSigned: boolean,
): Lut[] {
  const items = dataSet.getItems(sequence);
  const luts =
    lutsByItems.get(items) ??
    items
      .slice(0, MAX_VOI_COUNT)
      .flatMap((item) => readLut(item, isSigned) ?? []);
  if (items.length > 0) lutsByItems.set(items, luts);
  return luts;
}

function readWindows(dataSet: DataSet): VoiWindow[] {
  const widths = dataSet.getNumbers('WindowWidth');
  const labels = dataSet.getTexts('WindowCenterWidthExplanation');
  const functionName = dataSet.getText('VOILUTFunction');
  return dataSet
    .getNumbers('WindowCenter')
    .slice(0, MAX_VOI_COUNT)
    .map((center, index) => ({
      center,
      width: widths[index] ?? 0,
      function: VOI_FUNCTIONS.find((name) => name === functionName) ?? 'LINEAR',
      label: labels[index] || undefined,
    }))
    .filter(({ width }) => width > 0);
}

function readValueUnit(root: DataSet, transform: DataSet): string | null {
  const [lutItem] = root.getItems('ModalityLUTSequence');
  // A CT image states its RescaleType only if that isn't HU (PS3.3 C.8.2.1).
  const isHounsfield =
    root.getText('Modality') === 'CT' &&
    transform.getNumber('RescaleIntercept') !== null &&
    !root.getTexts('ImageType').includes('LOCALIZER');
  const unit =
    lutItem?.getText('ModalityLUTType') ||
    root.getText('Units') ||
    transform.getText('RescaleType') ||
    (isHounsfield ? 'HU' : '');
  // US stands for "unspecified".
  return ['', 'US', 'NONE'].includes(unit) ? null : unit;
}

export function readValueScale(
  root: DataSet,
  getGroup: GetGroup,
  { isSigned, photometric }: PixelFormat,
): ValueScale {
  const transform = getGroup('PixelValueTransformationSequence');
  const voi = getGroup('FrameVOILUTSequence');
  const slope = transform.getNumber('RescaleSlope') || 1;
  const intercept = transform.getNumber('RescaleIntercept') ?? 0;
  const [modalityLut = null] = readLuts(root, 'ModalityLUTSequence', isSigned);
  const canBeNegative =
    !modalityLut && (isSigned || slope < 0 || intercept < 0);
  return {
    isMinimumWhite:
      photometric === 'MONOCHROME1' ||
      root.getText('PresentationLUTShape') === 'INVERSE',
    rescale: { slope, intercept },
    modalityLut,
    valueUnit: readValueUnit(root, transform),
    windows: readWindows(voi),
    voiLuts: readLuts(voi, 'VOILUTSequence', canBeNegative),
  };
}
