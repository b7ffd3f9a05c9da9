import { setImmediate } from 'node:timers/promises';
import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { OVERLAY_ROWS_TAGS, type Keyword } from '@sagitta/core/dicom/tags.ts';
import { isLossyCompression } from '@sagitta/core/dicom/transferSyntaxes.ts';
import {
  VOI_FUNCTIONS,
  type FrameInfo,
  type Lut,
  type VoiWindow,
} from '@sagitta/core/imaging/frameInfo.ts';
import {
  compactFrames,
  type CompactFrames,
} from '@sagitta/core/imaging/frameList.ts';
import {
  readFrameGeometry,
  readUltrasoundRegions,
  type GetGroup,
} from './frameGeometry.ts';
import type { PixelFormat } from './pixelFormat.ts';
import { readLut } from './readLuts.ts';
import { readShutters } from './readShutters.ts';

type ValueScale = Pick<
  FrameInfo,
  | 'isMinimumWhite'
  | 'rescale'
  | 'modalityLut'
  | 'valueUnit'
  | 'windows'
  | 'voiLuts'
>;

const FRAMES_PER_EVENT_LOOP_TURN = 64;
const MAX_VOI_COUNT = 16;
/** Summed over the frames whose VOI LUTs differ from the previous frame's. */
const MAX_LUT_ENTRIES = 2 ** 23;

/** Windows and rescales apply to grayscale only (PS3.3 C.11.2.1.2.2). */
const COLOR_SCALE: ValueScale = {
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

function readValueScale(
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

function readFrameTime(root: DataSet): number | null {
  // The first value is 0, and the last one that was read may be cut short.
  const intervals = root.getNumbers('FrameTimeVector').slice(1, -1);
  const frameTimes = [
    root.getNumber('FrameTime') ?? 0,
    intervals.reduce((sum, interval) => sum + interval, 0) / intervals.length,
    1000 / (root.getNumber('CineRate') ?? 0),
    1000 / (root.getNumber('RecommendedDisplayFrameRate') ?? 0),
  ];
  return frameTimes.find((time) => time > 0 && time < Infinity) ?? null;
}

function* iterateFrames(
  instanceId: string,
  header: DicomHeader,
  root: DataSet,
  format: PixelFormat,
): Generator<FrameInfo> {
  const [right, bottom] = root.getTexts('PatientOrientation');
  const instanceFields = {
    instanceId,
    instanceNumber: root.getNumber('InstanceNumber'),
    rows: format.rows,
    columns: format.columns,
    isColor: !format.photometric.startsWith('MONOCHROME'),
    ultrasoundRegions: readUltrasoundRegions(root),
    patientOrientation: right && bottom ? [right, bottom] : null,
    frameOfReferenceUid: root.getText('FrameOfReferenceUID') || null,
    view:
      root.getText('ViewPosition') ||
      root.getItems('ViewCodeSequence')[0]?.getText('CodeMeaning') ||
      null,
    isLossy: isLossyCompression(
      header.transferSyntaxUid,
      root.getText('LossyImageCompression'),
    ),
    hasOverlayPlane: OVERLAY_ROWS_TAGS.some((tag) => root.hasElement(tag)),
    frameTimeMs: readFrameTime(root),
  } satisfies Partial<FrameInfo>;
  const [sharedGroups] = root.getItems('SharedFunctionalGroupsSequence');
  const frameGroups = root.iterateItems('PerFrameFunctionalGroupsSequence');
  let previousLuts: Lut[] = [];
  let lutEntryCount = 0;
  for (let frameNumber = 1; frameNumber <= format.frameCount; frameNumber++) {
    const ownGroups = frameGroups.next().value;
    const getGroup: GetGroup = (sequence) =>
      ownGroups?.getItems(sequence)[0] ??
      sharedGroups?.getItems(sequence)[0] ??
      root;
    const scale = instanceFields.isColor
      ? COLOR_SCALE
      : readValueScale(root, getGroup, format);
    if (scale.voiLuts !== previousLuts) {
      previousLuts = scale.voiLuts;
      for (const { values } of scale.voiLuts) lutEntryCount += values.length;
    }
    if (lutEntryCount > MAX_LUT_ENTRIES) {
      throw new DicomError(
        'dicom_invalid',
        `VOI LUTs have more than ${MAX_LUT_ENTRIES} entries`,
      );
    }
    yield {
      ...instanceFields,
      frameNumber,
      ...readFrameGeometry(root, getGroup, instanceFields.ultrasoundRegions),
      ...scale,
      ...readShutters(getGroup('FrameDisplayShutterSequence'), format),
      laterality:
        getGroup('FrameAnatomySequence').getText('FrameLaterality') ||
        root.getText('ImageLaterality') ||
        root.getText('Laterality') ||
        null,
    };
  }
}

/** Returns the frames of an image in stored order. */
export async function describeFrames(
  instanceId: string,
  header: DicomHeader,
  root: DataSet,
  format: PixelFormat,
): Promise<CompactFrames> {
  const frames: CompactFrames = [];
  let precedingFrame: FrameInfo | undefined;
  for (const frame of iterateFrames(instanceId, header, root, format)) {
    frames.push(...compactFrames([frame], precedingFrame));
    precedingFrame = frame;
    if (frames.length % FRAMES_PER_EVENT_LOOP_TURN === 0) await setImmediate();
  }
  return frames;
}
