// The body of a version 2 frame. A sample is stored as one byte: its difference
// from the median predictor of JPEG-LS (ITU-T T.87, A.4.1).
import { createDataView } from './ByteQueue.ts';
import type { Words } from './frame.ts';

/** The lengths of the value table and of the literals, as uint32. */
export const LENGTH_FIELD_BYTES = 8;

/** In place of a residual that doesn't fit: the sample is the next literal. */
const ESCAPE = -128;
/** With more literals, byte planes compress better. */
const MAX_LITERAL_FRACTION = 1 / 8;
/** Below it, a value table costs more than it saves. */
const MIN_SAMPLES_PER_TABLE_ENTRY = 64;

function getArrayType(words: Words): typeof Int16Array | typeof Uint16Array {
  return words instanceof Int16Array ? Int16Array : Uint16Array;
}

/**
 * The distinct values in ascending order, or none if few of them have gaps between
 * them. A processed radiograph may use every fifth value, which wastes 2 bits per sample.
 */
function buildValueTable(words: Words): Words {
  const ArrayType = getArrayType(words);
  const isUsed = new Uint8Array(0x10000);
  const values: number[] = [];
  for (let index = 0; index < words.length; index++) {
    const value = words[index]!;
    if (isUsed[value & 0xffff]) continue;
    isUsed[value & 0xffff] = 1;
    values.push(value);
  }
  const gapCount = values.filter(
    (value) => !isUsed[(value + 1) & 0xffff],
  ).length;
  const isSparse =
    gapCount > values.length / 3 &&
    values.length * MIN_SAMPLES_PER_TABLE_ENTRY <= words.length;
  return new ArrayType(isSparse ? values : []).sort();
}

function convertToTableIndexes(words: Words, table: Words): Words {
  const indexesByValue = new Uint16Array(0x10000);
  table.forEach((value, index) => (indexesByValue[value & 0xffff] = index));
  const indexes = words.slice();
  for (let index = 0; index < words.length; index++) {
    indexes[index] = indexesByValue[words[index]! & 0xffff]!;
  }
  return indexes;
}

/** Fills `residuals`, and returns the literals. */
function computeResiduals(
  samples: Words,
  columns: number,
  residuals: Int8Array,
): number[] {
  const literals: number[] = [];
  for (let start = 0; start < samples.length; start += columns) {
    let left = 0;
    let corner = 0;
    for (let index = start; index < start + columns; index++) {
      const sample = samples[index]!;
      const above = start > 0 ? samples[index - columns]! : 0;
      const prediction = Math.max(
        Math.min(left, above),
        Math.min(Math.max(left, above), left + above - corner),
      );
      const isLiteral = Math.abs(sample - prediction) >= -ESCAPE;
      residuals[index] = isLiteral ? ESCAPE : sample - prediction;
      if (isLiteral) literals.push(sample);
      left = sample;
      corner = above;
    }
  }
  return literals;
}

/** Returns the body's parts, or null for samples too noisy for this encoding. */
export function encodeMedianResiduals(
  words: Words,
  columns: number,
): ArrayBufferView[] | null {
  const table = buildValueTable(words);
  const samples =
    table.length > 0 ? convertToTableIndexes(words, table) : words;
  const residuals = new Int8Array(words.length);
  const literals = computeResiduals(samples, columns, residuals);
  if (literals.length > words.length * MAX_LITERAL_FRACTION) return null;
  return [
    Uint32Array.of(table.length, literals.length),
    table,
    new (getArrayType(words))(literals),
    residuals,
  ];
}

/** Reads only the length fields of `body`. */
export function getResidualsOffset(body: Uint8Array): number {
  const view = createDataView(body);
  const wordCount = view.getUint32(0, true) + view.getUint32(4, true);
  return LENGTH_FIELD_BYTES + 2 * wordCount;
}

/** Replaces the previous row in `row` with the next, and returns the next literal's index. */
function advanceRow(
  row: Words,
  residuals: Int8Array,
  literals: Words,
  literalIndex: number,
): number {
  let left = 0;
  let corner = 0;
  for (let x = 0, { length } = row; x < length; x++) {
    const above = row[x]!;
    const residual = residuals[x]!;
    if (residual === ESCAPE) {
      left = literals[literalIndex++]!;
    } else {
      // The prediction minus `left` is the median of 0 and these two: the one nearer to 0, or 0
      // if their signs differ. Sign masks select it, because noise defeats branch prediction.
      const toAbove = above - left;
      const gradient = above - corner;
      const difference = corner - left;
      const nearer = gradient + (difference & ((difference ^ toAbove) >> 31));
      left += residual + (nearer & ~((toAbove ^ gradient) >> 31));
    }
    row[x] = left;
    corner = above;
  }
  return literalIndex;
}

/** Returns a function that decodes the row at index `start` of `words`. Rows must come in order. */
export function createMedianRowDecoder(
  body: Uint8Array,
  words: Words,
  columns: number,
): (start: number) => void {
  const ArrayType = getArrayType(words);
  const offset = getResidualsOffset(body);
  // A copy, because `body` may start at an odd address.
  const tableAndLiterals = new ArrayType(
    new Uint8Array(body.subarray(LENGTH_FIELD_BYTES, offset)).buffer,
  );
  const tableLength = createDataView(body).getUint32(0, true);
  const row = new ArrayType(columns);
  let literalIndex = tableLength;
  return (start) => {
    const residuals = new Int8Array(
      body.buffer,
      body.byteOffset + offset + start,
      columns,
    );
    literalIndex = advanceRow(row, residuals, tableAndLiterals, literalIndex);
    if (tableLength === 0) words.set(row, start);
    else lookUpValues(row, tableAndLiterals, words.subarray(start));
  };
}

function lookUpValues(indexes: Words, table: Words, values: Words): void {
  for (let x = 0, { length } = indexes; x < length; x++) {
    values[x] = table[indexes[x]! & 0xffff]!;
  }
}
