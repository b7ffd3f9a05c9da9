import type { PixelArray } from '../buildDicomFile.ts';
import type { ImageFormat } from '../sourceImages.ts';

const HEADER_LENGTH = 64;
const MAX_RUN_LENGTH = 128;

function encodePackBits(row: number[]): number[] {
  const output: number[] = [];
  for (let start = 0; start < row.length;) {
    const limit = Math.min(row.length, start + MAX_RUN_LENGTH);
    let end = start + 1;
    if (row[end] === row[start]) {
      while (end < limit && row[end] === row[start]) end++;
      output.push(257 - (end - start), row[start]!);
    } else {
      while (end < limit && row[end] !== row[end + 1]) end++;
      output.push(end - start - 1, ...row.slice(start, end));
    }
    start = end;
  }
  return output;
}

/** PS3.5 Annex G: a segment per byte of each channel, most significant byte first. */
export function encodeRle(
  frame: PixelArray,
  { rows, columns, samplesPerPixel }: ImageFormat,
): Uint8Array {
  const segments: Buffer[] = [];
  for (let channel = 0; channel < samplesPerPixel; channel++) {
    const samples = [...frame].filter(
      (_, index) => index % samplesPerPixel === channel,
    );
    for (
      let shift = 8 * (frame.BYTES_PER_ELEMENT - 1);
      shift >= 0;
      shift -= 8
    ) {
      const plane = samples.map((sample) => (sample >> shift) & 0xff);
      const bytes = Array.from({ length: rows }, (_, y) =>
        encodePackBits(plane.slice(y * columns, (y + 1) * columns)),
      ).flat();
      if (bytes.length % 2 === 1) bytes.push(0);
      segments.push(Buffer.from(bytes));
    }
  }
  const header = Buffer.alloc(HEADER_LENGTH);
  header.writeUInt32LE(segments.length);
  let offset = HEADER_LENGTH;
  for (const [index, segment] of segments.entries()) {
    header.writeUInt32LE(offset, 4 + 4 * index);
    offset += segment.length;
  }
  return Buffer.concat([header, ...segments]);
}
