import { setImmediate } from 'node:timers/promises';
import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import {
  UNDEFINED_LENGTH,
  type ElementHeader,
} from '@sagitta/core/dicom/elements.ts';
import {
  createRootDataSet,
  readFileMeta,
  type FileMeta,
} from '@sagitta/core/dicom/fileMeta.ts';
import {
  buildDicomHeader,
  type DicomHeader,
} from '@sagitta/core/dicom/header.ts';
import {
  INITIAL_HEADER_BYTES,
  MAX_HEADER_BYTES,
} from '@sagitta/core/dicom/readDicomHeader.ts';
import { KNOWN_TAGS, TAGS } from '@sagitta/core/dicom/tags.ts';
import {
  DEFLATED_LITTLE_ENDIAN,
  getCompression,
} from '@sagitta/core/dicom/transferSyntaxes.ts';
import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import {
  compactFrames,
  type CompactFrames,
} from '@sagitta/core/imaging/frameList.ts';
import type { SeriesKind } from '@sagitta/core/imaging/series.ts';
import type { UndisplayableReason } from '@sagitta/core/uploads/schemas.ts';
import { ByteReader } from './ByteReader.ts';
import { describeFrames } from './describeFrames.ts';
import { inflateDataSet } from './inflateDataSet.ts';
import {
  isSupportedFormat,
  isWithinSizeLimits,
  readPixelFormat,
  type PixelLayout,
} from './pixelFormat.ts';
import { scanPixelData, skipValue } from './scanPixelData.ts';
import {
  getSeriesKind,
  mayShowIdentifiers,
  requiresPixelData,
} from './sopClasses.ts';

const PIXEL_DATA_TAGS: number[] = [
  TAGS.PixelData,
  TAGS.FloatPixelData,
  TAGS.DoubleFloatPixelData,
];
const MAX_BUFFERED_VALUE_BYTES = 64 * 1024;
const FRAMES_PER_EVENT_LOOP_TURN = 128;

/** The value of PixelData or EncapsulatedDocument; empty for other objects. */
export interface InstanceContent {
  dataSetOffset: number;
  isDeflated: boolean;
  /** Offsets here and in `PixelLayout` count in the file, or if `isDeflated`, in its inflated data set. */
  start: number;
  end: number;
  /** CRC-32, which tells a duplicate from a conflict. */
  checksum: number;
}

interface ScannedImage {
  seriesKind: SeriesKind;
  mayShowIdentifiers: boolean;
  undisplayableReason: UndisplayableReason | null;
  /** Null, and `frames` empty, if the image can't be displayed. */
  pixelLayout: PixelLayout | null;
  frames: CompactFrames;
}

export interface ScannedFile {
  header: DicomHeader;
  title: string;
  content: InstanceContent;
  image: ScannedImage | null;
}

function createTruncationError(reader: ByteReader): DicomError {
  return new DicomError(
    'dicom_truncated',
    `file is truncated in its header, after offset ${reader.position}`,
  );
}

function enlargeWindow(byteCount: number): number {
  if (byteCount < MAX_HEADER_BYTES) return byteCount * 4;
  throw new DicomError(
    'dicom_invalid',
    `header exceeds ${MAX_HEADER_BYTES} bytes`,
  );
}

/** Reads the file meta information without consuming it. */
export async function peekFileMeta(reader: ByteReader): Promise<FileMeta> {
  for (let byteCount = 1024; ; byteCount = enlargeWindow(byteCount)) {
    const bytes = await reader.peekBytes(byteCount);
    const meta = readFileMeta(bytes);
    if (meta) return meta;
    if (bytes.length < byteCount) throw createTruncationError(reader);
  }
}

function isContent({ tag }: ElementHeader): boolean {
  return PIXEL_DATA_TAGS.includes(tag) || tag === TAGS.EncapsulatedDocument;
}

function isStreamed(element: ElementHeader): boolean {
  const { tag, valueLength } = element;
  return (
    isContent(element) ||
    (valueLength > MAX_BUFFERED_VALUE_BYTES &&
      valueLength !== UNDEFINED_LENGTH &&
      !KNOWN_TAGS.has(tag))
  );
}

/** Fills `dataSet` up to the value of the content element. Returns null if there is none. */
async function readUntilContent(
  reader: ByteReader,
  dataSet: DataSet,
): Promise<ElementHeader | null> {
  let windowBytes = INITIAL_HEADER_BYTES;
  for (let headerBytes = 0; headerBytes <= MAX_HEADER_BYTES;) {
    const bytes = await reader.peekBytes(windowBytes);
    const { offset, stopHeader } = dataSet.readElements(bytes, isStreamed);
    const consumedBytes = offset + (stopHeader?.headerLength ?? 0);
    await reader.skipBytes(consumedBytes);
    headerBytes += consumedBytes;
    if (stopHeader) {
      if (isContent(stopHeader)) return stopHeader;
      await skipValue(reader, stopHeader.valueLength);
      windowBytes = INITIAL_HEADER_BYTES;
    } else if (bytes.length < windowBytes) {
      // Some media pad a file with zeros.
      if (bytes.subarray(offset).every((byte) => byte === 0)) return null;
      throw createTruncationError(reader);
    } else if (offset === 0) {
      windowBytes = enlargeWindow(windowBytes);
    }
  }
  throw new DicomError(
    'dicom_invalid',
    `header exceeds ${MAX_HEADER_BYTES} bytes`,
  );
}

async function scanImage(
  reader: ByteReader,
  dataSet: DataSet,
  element: ElementHeader,
  header: DicomHeader,
  instanceId: string,
): Promise<{ image: ScannedImage; checksum: number }> {
  const format = readPixelFormat(dataSet, element);
  // Only encapsulated data can be compressed, whatever the transfer syntax says.
  const declaredCompression = getCompression(header.transferSyntaxUid);
  const compression =
    declaredCompression && element.valueLength !== UNDEFINED_LENGTH
      ? 'none'
      : declaredCompression;
  const pixelData = await scanPixelData(
    reader,
    element.valueLength,
    format,
    compression && isSupportedFormat(format, compression) ? compression : null,
  );
  // Checked after the data, so that a size that the data doesn't back is refused.
  const layout = isWithinSizeLimits(format) ? pixelData.layout : null;
  const frames: CompactFrames = [];
  if (layout) {
    let precedingFrame: FrameInfo | undefined;
    for (const frame of describeFrames(instanceId, header, dataSet, layout)) {
      frames.push(...compactFrames([frame], precedingFrame));
      precedingFrame = frame;
      if (frames.length % FRAMES_PER_EVENT_LOOP_TURN === 0) {
        await setImmediate();
      }
    }
  }
  const reason = compression
    ? 'unsupported_pixel_format'
    : 'unsupported_transfer_syntax';
  const imageType = dataSet.getTexts('ImageType');
  return {
    checksum: pixelData.checksum,
    image: {
      seriesKind: getSeriesKind(header, imageType),
      mayShowIdentifiers: mayShowIdentifiers(
        header,
        imageType,
        dataSet.getText('BurnedInAnnotation'),
      ),
      undisplayableReason: layout ? null : reason,
      pixelLayout: layout,
      frames,
    },
  };
}

/**
 * Validates and describes a file in one pass, holding its header but not its
 * pixel data. `visitHeader` may throw to refuse the file before that is read.
 * Whatever follows the content is ignored. Throws DicomError.
 */
export async function scanDicomFile(
  fileReader: ByteReader,
  meta: FileMeta,
  instanceId: string,
  visitHeader: (header: DicomHeader) => void,
): Promise<ScannedFile> {
  const { dataSetOffset } = meta;
  await fileReader.skipBytes(dataSetOffset);
  const isDeflated = meta.transferSyntaxUid === DEFLATED_LITTLE_ENDIAN;
  await using inflatedReader = isDeflated
    ? new ByteReader(inflateDataSet(fileReader.streamRemainder()))
    : null;
  const reader = inflatedReader ?? fileReader;
  const dataSet = createRootDataSet(meta, await reader.peekBytes(8));
  const element = await readUntilContent(reader, dataSet);
  const sopClassUid = dataSet.getText('SOPClassUID') || meta.sopClassUid;
  const isImage =
    requiresPixelData(sopClassUid) ||
    Boolean(
      dataSet.getBinaryNumber('Rows') &&
      dataSet.getBinaryNumber('BitsAllocated'),
    );
  const pixelElement =
    element && PIXEL_DATA_TAGS.includes(element.tag) ? element : null;
  if (isImage && !pixelElement) {
    throw createTruncationError(reader);
  }
  const header = buildDicomHeader(meta, dataSet);
  visitHeader(header);

  const start = reader.position;
  const { image, checksum } =
    // Vendors' raw-data objects carry an empty PixelData.
    pixelElement && (isImage || pixelElement.valueLength > 0)
      ? await scanImage(reader, dataSet, pixelElement, header, instanceId)
      : {
          image: null,
          checksum: await skipValue(reader, element?.valueLength ?? 0),
        };
  const end = reader.position;
  await reader.skipBytes(Infinity);
  await fileReader.skipBytes(Infinity);
  return {
    header,
    title: dataSet.getText('DocumentTitle') || header.seriesDescription,
    content: { dataSetOffset, isDeflated, start, end, checksum },
    image,
  };
}
