import { setImmediate } from 'node:timers/promises';
import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { OVERLAY_ROWS_TAGS } from '@sagitta/core/dicom/tags.ts';
import { isLossyCompression } from '@sagitta/core/dicom/transferSyntaxes.ts';
import type { FrameInfo, Lut } from '@sagitta/core/imaging/frameInfo.ts';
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
import { readShutters } from './readShutters.ts';
import { COLOR_SCALE, readValueScale } from './readValueScale.ts';

const FRAMES_PER_EVENT_LOOP_TURN = 64;
/** Summed over the frames whose VOI LUTs differ from the previous frame's. */
const MAX_LUT_ENTRIES = 2 ** 23;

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
