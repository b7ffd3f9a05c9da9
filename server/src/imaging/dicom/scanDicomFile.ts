import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import {
  UNDEFINED_LENGTH,
  type ElementHeader,
} from '@sagitta/core/dicom/elements.ts';
import {
  createRootDataSet,
  type FileMeta,
} from '@sagitta/core/dicom/fileMeta.ts';
import {
  buildDicomHeader,
  type DicomHeader,
} from '@sagitta/core/dicom/header.ts';
import {
  DEFLATED_LITTLE_ENDIAN,
  getCompression,
} from '@sagitta/core/dicom/transferSyntaxes.ts';
import type { CompactFrames } from '@sagitta/core/imaging/frameList.ts';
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
import {
  createTruncationError,
  PIXEL_DATA_TAGS,
  readUntilContent,
} from './scanHeader.ts';
import { scanPixelData, skipValue } from './scanPixelData.ts';
import {
  getSeriesKind,
  mayShowIdentifiers,
  requiresPixelData,
} from './sopClasses.ts';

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
  const frames = layout
    ? await describeFrames(instanceId, header, dataSet, layout)
    : [];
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
