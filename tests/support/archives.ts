import { crc32 } from 'node:zlib';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipWriter,
} from '@zip.js/zip.js/index-native.js';

/** Each file is `{name, bytes}`, with zip.js's entry options in `options`. */
export async function buildZip(files, writerOptions = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    useWebWorkers: false,
    ...writerOptions,
  });
  for (const { name, bytes, options } of files) {
    await writer.add(
      name,
      new Uint8ArrayReader(new Uint8Array(bytes)),
      options,
    );
  }
  return Buffer.from(await writer.close());
}

/**
 * A `buildZip` entry of method 9 for a file under 64 KiB that ends in a run of one
 * byte. The run is a single match with code 285, which has 16 extra bits in
 * Deflate64 and none in Deflate, so a plain inflater can't read it.
 */
export function encodeDeflate64({ name, bytes }) {
  const literalCount = bytes.findLastIndex((byte) => byte !== bytes.at(-1)) + 2;
  const storedHeader = Buffer.alloc(5);
  storedHeader.writeUInt16LE(literalCount, 1);
  storedHeader.writeUInt16LE(~literalCount & 0xffff, 3);
  // From the lowest bit: final block, fixed codes, code 285, length - 3, distance 1, end of block.
  const matchBlock = Buffer.alloc(5);
  matchBlock.writeUInt32LE(
    0b011 | (0b10100011 << 3) | ((bytes.length - literalCount - 3) << 11),
  );
  return {
    name,
    bytes: Buffer.concat([
      storedHeader,
      bytes.subarray(0, literalCount),
      matchBlock,
    ]),
    options: {
      passThrough: true,
      compressionMethod: 9,
      uncompressedSize: bytes.length,
      signature: crc32(bytes),
    },
  };
}
