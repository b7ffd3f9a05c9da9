import { data } from 'dcmjs';
import { TRANSFER_SYNTAX_UIDS } from './uids.ts';

const { DicomDict, DicomMetaDictionary } = data;

export type PixelArray = Uint8Array | Int8Array | Uint16Array | Int16Array;

/** Values by DICOM keyword. `undefined` omits an element; `null` leaves it empty. */
export interface DicomAttributes {
  [keyword: string]: AttributeValue;
}

type AttributeValue =
  | string
  | number
  | readonly (string | number)[]
  | readonly DicomAttributes[]
  | ArrayBufferView
  | null
  | undefined;

export interface DicomFileOptions {
  attributes: DicomAttributes;
  transferSyntaxUid?: string;
  /** Native samples of all frames, in host byte order. */
  pixelData?: ArrayBufferView;
  /** The fragments of each compressed frame, in place of `pixelData`. */
  encapsulatedFrames?: Uint8Array[][];
  /** False leaves the Basic Offset Table of `encapsulatedFrames` empty. */
  hasOffsetTable?: boolean;
}

/** Chooses a VR where PS3.6 allows several, which dcmjs writes in lower case. */
function resolveVr(dictionaryVr: string, value: AttributeValue): string {
  if (dictionaryVr === 'up') return 'UL';
  if (!['ox', 'xs', 'lt'].includes(dictionaryVr)) return dictionaryVr;
  if (value instanceof Uint8Array || value instanceof Int8Array) return 'OB';
  if (ArrayBuffer.isView(value) || dictionaryVr === 'ox') return 'OW';
  return [value].flat().some((item) => Number(item) < 0) ? 'SS' : 'US';
}

function convertToDataset(
  attributes: DicomAttributes,
): Record<string, unknown> {
  const vrByKeyword: Record<string, string> = {};
  const dataset: Record<string, unknown> = { _vrMap: vrByKeyword };
  for (const [keyword, value] of Object.entries(attributes)) {
    const entry = DicomMetaDictionary.nameMap[keyword];
    if (!entry) throw new Error(`${keyword} is not a DICOM keyword`);
    vrByKeyword[keyword] = resolveVr(entry.vr, value);
    if (ArrayBuffer.isView(value)) {
      const { buffer, byteOffset, byteLength } = value;
      dataset[keyword] = buffer.slice(byteOffset, byteOffset + byteLength);
    } else if (entry.vr === 'SQ' && value) {
      dataset[keyword] = (value as DicomAttributes[]).map(convertToDataset);
    } else {
      dataset[keyword] = value;
    }
  }
  return dataset;
}

function encodeItem(value: Uint8Array): Buffer {
  const paddedLength = value.length + (value.length % 2);
  const item = Buffer.alloc(8 + paddedLength);
  item.write('feff00e0', 'hex');
  item.writeUInt32LE(paddedLength, 4);
  item.set(value, 8);
  return item;
}

/** PS3.5 A.4. dcmjs offers neither chosen fragment boundaries nor an empty offset table. */
function encodeEncapsulatedPixelData(
  frames: Uint8Array[][],
  hasOffsetTable: boolean,
): Buffer[] {
  const encodedFrames = frames.map((fragments) =>
    Buffer.concat(fragments.map(encodeItem)),
  );
  const offsetTable = Buffer.alloc(4 * frames.length);
  let offset = 0;
  for (const [frameIndex, frame] of encodedFrames.entries()) {
    offsetTable.writeUInt32LE(offset, 4 * frameIndex);
    offset += frame.length;
  }
  return [
    Buffer.from('e07f10004f420000ffffffff', 'hex'), // (7FE0,0010) OB, undefined length
    encodeItem(hasOffsetTable ? offsetTable : Buffer.alloc(0)),
    ...encodedFrames,
    Buffer.from('feffdde000000000', 'hex'), // Sequence Delimitation Item
  ];
}

/** Writes a Part 10 file with exactly the given attributes. Text is encoded in SpecificCharacterSet. */
export function buildDicomFile({
  attributes,
  transferSyntaxUid = TRANSFER_SYNTAX_UIDS.explicitLittleEndian,
  pixelData,
  encapsulatedFrames,
  hasOffsetTable = true,
}: DicomFileOptions): Buffer<ArrayBuffer> {
  const file = new DicomDict(
    DicomMetaDictionary.denaturalizeDataset({
      FileMetaInformationVersion: Uint8Array.of(0, 1).buffer,
      MediaStorageSOPClassUID: attributes.SOPClassUID,
      MediaStorageSOPInstanceUID: attributes.SOPInstanceUID,
      TransferSyntaxUID: transferSyntaxUid,
      ImplementationClassUID: '2.25.118530472931604857219463850172649301',
    }),
  );
  file.dict = DicomMetaDictionary.denaturalizeDataset(
    convertToDataset({ PixelData: pixelData, ...attributes }),
  );
  const bytes = Buffer.from(file.write({ allowInvalidVRLength: true }));
  if (!encapsulatedFrames) return bytes;
  return Buffer.concat([
    bytes,
    ...encodeEncapsulatedPixelData(encapsulatedFrames, hasOffsetTable),
  ]);
}
