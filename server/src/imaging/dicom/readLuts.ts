import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import type { Keyword } from '@sagitta/core/dicom/tags.ts';
import type { Lut } from '@sagitta/core/imaging/frameInfo.ts';

const MAX_ENTRY_COUNT = 0x10000;

interface Descriptor {
  entryCount: number;
  firstValue: number;
  bitsPerEntry: number;
}

/** One 8-bit channel of a palette. */
export interface PaletteChannel {
  firstValue: number;
  base64Values: string;
}

/** Only the second value can be signed, and an entry count of 0 means 65,536 (PS3.3 C.11.1.1). */
function readDescriptor(
  dataSet: DataSet,
  keyword: Keyword,
  isSigned: boolean,
): Descriptor | null {
  const [entryCount, firstValue = 0, bitsPerEntry] =
    dataSet.getBinaryNumbers(keyword);
  if (bitsPerEntry === undefined) return null;
  return {
    entryCount: entryCount || MAX_ENTRY_COUNT,
    firstValue: isSigned ? (firstValue << 16) >> 16 : firstValue,
    bitsPerEntry: Math.min(bitsPerEntry, 16),
  };
}

/** 8-bit entries come one to a byte or one to a word; the length tells which. */
function readEntries(
  dataSet: DataSet,
  keyword: Keyword,
  { entryCount, bitsPerEntry }: Descriptor,
): number[] {
  const bytes = dataSet.getBytes(keyword) ?? [];
  const isPacked = bitsPerEntry <= 8 && bytes.length < entryCount * 2;
  const entries = isPacked ? [...bytes] : dataSet.getBinaryNumbers(keyword);
  return entries.slice(0, entryCount);
}

function countUsedBits(values: number[]): number {
  return 32 - Math.clz32(values.reduce((bits, value) => bits | value, 1));
}

/** Reads an item of a Modality or VOI LUT Sequence. Null if it is incomplete. */
export function readLut(item: DataSet, isInputSigned: boolean): Lut | null {
  const descriptor = readDescriptor(item, 'LUTDescriptor', isInputSigned);
  const values = descriptor && readEntries(item, 'LUTData', descriptor);
  if (!descriptor || !values?.length) return null;
  return {
    firstValue: descriptor.firstValue,
    bitsPerEntry: Math.max(descriptor.bitsPerEntry, countUsedBits(values)),
    values,
    label: item.getText('LUTExplanation') || undefined,
  };
}

/** Expands discrete, linear and indirect segments (PS3.3 C.7.9.2). */
export function expandSegments(words: number[]): number[] {
  const entries: number[] = [];
  const appendSegments = (start: number, segmentCount: number): void => {
    let index = start;
    for (let segment = 0; segment < segmentCount; segment++) {
      const [opcode, length, operand = 0, highOperand = 0] = words.slice(
        index,
        index + 4,
      );
      if (!length || entries.length >= MAX_ENTRY_COUNT) return;
      if (opcode === 0) {
        for (const entry of words.slice(index + 2, index + 2 + length)) {
          entries.push(entry);
        }
        index += 2 + length;
      } else if (opcode === 1) {
        const first = entries.at(-1) ?? 0;
        for (let step = 1; step <= length; step++) {
          entries.push(Math.round(first + ((operand - first) * step) / length));
        }
        index += 3;
      } else if (opcode === 2 && segmentCount === Infinity) {
        appendSegments((operand + highOperand * 0x10000) >>> 1, length);
        index += 4;
      } else {
        return;
      }
    }
  };
  appendSegments(0, Infinity);
  return entries;
}

/** Returns the red, green and blue channels, or null if one is missing. */
export function readPalette(
  dataSet: DataSet,
  isSigned: boolean,
): PaletteChannel[] | null {
  const channels: Pick<Lut, 'firstValue' | 'values'>[] = [];
  for (const color of ['Red', 'Green', 'Blue'] as const) {
    const name = `${color}PaletteColorLookupTable` as const;
    const descriptor = readDescriptor(dataSet, `${name}Descriptor`, isSigned);
    if (!descriptor) return null;
    const values = dataSet.getBytes(`${name}Data`)
      ? readEntries(dataSet, `${name}Data`, descriptor)
      : expandSegments(
          descriptor.bitsPerEntry === 8
            ? [...(dataSet.getBytes(`Segmented${name}Data`) ?? [])]
            : dataSet.getBinaryNumbers(`Segmented${name}Data`),
        );
    if (values.length === 0) return null;
    channels.push({ firstValue: descriptor.firstValue, values });
  }
  // Descriptors often misstate the depth, so the entries decide.
  const shift = channels.some(({ values }) => countUsedBits(values) > 8)
    ? 8
    : 0;
  return channels.map(({ firstValue, values }) => ({
    firstValue,
    base64Values: Buffer.from(values.map((value) => value >> shift)).toString(
      'base64',
    ),
  }));
}
