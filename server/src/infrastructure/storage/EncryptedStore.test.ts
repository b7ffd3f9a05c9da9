import { randomBytes } from 'node:crypto';
import { glob, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { DiskBlobStore } from './DiskBlobStore.ts';
import { EncryptedStore } from './EncryptedStore.ts';
import { SEGMENT_BYTES } from './streamCipher.ts';

let directory;
let store;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sagitta-store-'));
  store = new EncryptedStore(
    new DiskBlobStore(directory),
    async (tenantId) => Buffer.alloc(32, tenantId),
    async () => 'objects',
  );
  return () => rm(directory, { recursive: true });
});

const offsetArbitrary = fc
  .tuple(fc.nat(3), fc.oneof(fc.integer({ min: -1, max: 1 }), fc.nat(9999)))
  .map(([segments, bytes]) => Math.max(0, segments * SEGMENT_BYTES + bytes));

test('reads back any range, however the source was chunked', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(offsetArbitrary, { minLength: 3, maxLength: 3 }),
      offsetArbitrary,
      async (offsets, splitOffset) => {
        const [start, end, byteCount] = offsets.toSorted((a, b) => a - b);
        const plaintext = randomBytes(byteCount);
        const object = await store.writeObject('a', [
          plaintext.subarray(0, splitOffset),
          plaintext.subarray(splitOffset),
        ]);
        expect(object.byteCount).toBe(byteCount);
        const bytes = await store.readObject('a', object, { start, end });
        expect(bytes.equals(plaintext.subarray(start, end))).toBe(true);
      },
    ),
    { numRuns: 60 },
  );
});

test("stores no plaintext, and refuses another tenant's key", async () => {
  const object = await store.writeObject('a', [Buffer.from('Lindqvist^Ada')]);
  const stored = await readFile(path.join(directory, object.objectKey));
  expect(stored.includes('Lindqvist')).toBe(false);
  await expect(store.readObject('b', object)).rejects.toThrow('authenticate');
});

const STORED_SEGMENT_BYTES = SEGMENT_BYTES + 16;

test.each([
  ['a flipped bit', (bytes) => bytes.with(70_000, bytes[70_000] ^ 1)],
  ['a missing segment', (bytes) => bytes.subarray(0, STORED_SEGMENT_BYTES)],
  [
    'swapped segments',
    (bytes) =>
      Buffer.concat([
        bytes.subarray(STORED_SEGMENT_BYTES),
        bytes.subarray(0, STORED_SEGMENT_BYTES),
      ]),
  ],
])('detects %s', async (_name, corruptBytes) => {
  const object = await store.writeObject('a', [randomBytes(2 * SEGMENT_BYTES)]);
  const filePath = path.join(directory, object.objectKey);
  await writeFile(filePath, corruptBytes(await readFile(filePath)));
  await expect(store.readObject('a', object)).rejects.toThrow(
    /authenticate|ciphertext ends/,
  );
});

test('leaves no file behind when the source fails', async () => {
  function* generateChunks() {
    yield randomBytes(20 * SEGMENT_BYTES);
    throw new Error('connection lost');
  }
  await expect(store.writeObject('a', generateChunks())).rejects.toThrow(
    'connection lost',
  );
  expect(await Array.fromAsync(glob('*/*', { cwd: directory }))).toEqual([]);
});
