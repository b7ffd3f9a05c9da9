import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import {
  decodeTransportBlock,
  TRANSPORT_BLOCK_BYTES,
} from '@sagitta/core/uploads/transport.ts';
import { expect, test, vi } from 'vitest';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { encodeFile } from './encodeFile.ts';

const buildFile = (options) =>
  buildTestStudy({ series: [{ sliceCount: 1, ...options }] }).files[0].bytes;

async function* splitBytes(bytes, chunkSize = 65_521) {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield bytes.subarray(offset, offset + chunkSize);
  }
}

test.for([
  { rows: 64, readCount: 1 },
  { rows: 2100, readCount: 2 },
])(
  'compresses a 16-bit image of $rows rows reversibly in $readCount reads',
  async ({ rows, readCount }) => {
    const bytes = buildFile({ rows, columns: rows });
    const readFile = vi.fn(() => splitBytes(bytes));
    const { headers, body } = await encodeFile(readFile);
    const encodedBytes = await buffer(body);
    const blocks = await Array.fromAsync(
      splitBytes(gunzipSync(encodedBytes), TRANSPORT_BLOCK_BYTES),
      decodeTransportBlock,
    );
    expect(Buffer.concat(blocks).equals(bytes)).toBe(true);
    expect(encodedBytes.length).toBeLessThan(bytes.length / 2);
    expect(readFile).toHaveBeenCalledTimes(readCount);
    expect(headers).toEqual({
      'Content-Encoding': 'gzip',
      'X-File-Transform': 'delta16',
      'X-File-Sha256': hash('sha256', bytes),
    });
  },
);

test('leaves a JPEG file as it is', async () => {
  const bytes = buildFile({
    transferSyntaxUid: '1.2.840.10008.1.2.4.70',
    encapsulatedFrames: [[new Uint8Array(100)]],
  });
  const { headers, body } = await encodeFile(() => splitBytes(bytes));
  expect((await buffer(body)).equals(bytes)).toBe(true);
  expect(headers).toEqual({
    'Content-Length': `${bytes.length}`,
    'X-File-Sha256': hash('sha256', bytes),
  });
});

test('fails the body when the second read breaks off', async () => {
  const bytes = new Uint8Array(9 * 2 ** 20);
  let readCount = 0;
  const { body } = await encodeFile(async function* () {
    yield* splitBytes(bytes);
    if (++readCount === 2) throw new Error('connection reset');
  });
  await expect(buffer(body)).rejects.toThrow('connection reset');
});
