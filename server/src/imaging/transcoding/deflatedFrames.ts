import { promisify } from 'node:util';
import { constants, crc32, deflateRawSync, inflateRaw } from 'node:zlib';
import { readFormatVersion } from '@sagitta/core/imaging/frameFormat.ts';

/**
 * An encoded frame as raw deflate blocks that end on a byte boundary and
 * without a final block, so that any sequence of frames is one deflate stream.
 */
export interface DeflatedFrame {
  bytes: Uint8Array;
  /** CRC-32 and length of the encoded frame. */
  checksum: number;
  inflatedByteCount: number;
  /** Absent in packs that were written before version 2. */
  formatVersion?: number;
}

const GZIP_HEADER = Buffer.from('1f8b08000000000000ff', 'hex');
const EMPTY_FINAL_BLOCK = 0x0003;
const CRC_POLYNOMIAL = 0xedb88320;
/** The polynomial x^8, in CRC-32's reflected bit order. */
const ONE_BYTE_SHIFT = 1 << 23;

export function deflateFrame(encodedFrame: Uint8Array): DeflatedFrame {
  return {
    bytes: deflateRawSync(encodedFrame, {
      strategy: constants.Z_RLE,
      finishFlush: constants.Z_SYNC_FLUSH,
    }),
    checksum: crc32(encodedFrame),
    inflatedByteCount: encodedFrame.length,
    formatVersion: readFormatVersion(encodedFrame),
  };
}

export function inflateFrame(frame: DeflatedFrame): Promise<Buffer> {
  return promisify(inflateRaw)(frame.bytes, {
    finishFlush: constants.Z_SYNC_FLUSH,
    chunkSize: frame.inflatedByteCount + constants.Z_MIN_CHUNK,
  });
}

function multiplyModuloPolynomial(a: number, b: number): number {
  let product = 0;
  for (; a !== 0; a <<= 1) {
    if (a & 0x80000000) product ^= b;
    b = (b >>> 1) ^ (b & 1 ? CRC_POLYNOMIAL : 0);
  }
  return product;
}

/** The CRC-32 of a concatenation is first * x^(8 * length of second) + second, over GF(2). */
function appendChecksum(checksum: number, frame: DeflatedFrame): number {
  if (checksum === 0) return frame.checksum;
  let shift = ONE_BYTE_SHIFT;
  for (let count = frame.inflatedByteCount; count > 0; count >>>= 1) {
    if (count & 1) checksum = multiplyModuloPolynomial(shift, checksum);
    shift = multiplyModuloPolynomial(shift, shift);
  }
  return (checksum ^ frame.checksum) >>> 0;
}

/**
 * Joins frames into one gzip member (RFC 1952) without recompressing them.
 * Chromium would return only the first of several members.
 */
export class GzipMemberWriter {
  #checksum = 0;
  #byteCount = 0;
  readonly #pendingChunks: Uint8Array[] = [GZIP_HEADER];

  /** Returns the chunks to send. */
  appendFrame(frame: DeflatedFrame): Uint8Array[] {
    this.#checksum = appendChecksum(this.#checksum, frame);
    this.#byteCount += frame.inflatedByteCount;
    return [...this.#pendingChunks.splice(0), frame.bytes];
  }

  finishMember(): Uint8Array[] {
    const trailer = Buffer.alloc(10);
    trailer.writeUInt16LE(EMPTY_FINAL_BLOCK, 0);
    trailer.writeUInt32LE(this.#checksum, 2);
    trailer.writeUInt32LE(this.#byteCount % 2 ** 32, 6);
    return [...this.#pendingChunks.splice(0), trailer];
  }
}
