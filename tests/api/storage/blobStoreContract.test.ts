import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempDisposable } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { BlobNotFoundError } from '@sagitta/server/infrastructure/storage/BlobStore.ts';
import { createBlobStore } from '@sagitta/server/infrastructure/storage/createBlobStore.ts';
import { DiskBlobStore } from '@sagitta/server/infrastructure/storage/DiskBlobStore.ts';
import { requireMatchingStore } from '@sagitta/server/maintenance/requireMatchingStore.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import { MemoryBlobStore } from '../../../dev/standIns/MemoryBlobStore.ts';
import {
  isObjectStoreInstalled,
  startObjectStore,
} from '../../../dev/startObjectStore.ts';

const MIB = 1024 * 1024;
const resources = new AsyncDisposableStack();
afterAll(() => resources.disposeAsync());

const createName = () => randomBytes(8).toString('hex');
const createS3Store = (settings) => createBlobStore(parseDevConfig(settings));

async function* generateFailingSource(byteCount) {
  for (let offset = 0; offset < byteCount; offset += MIB) {
    yield Buffer.alloc(Math.min(MIB, byteCount - offset));
  }
  throw new Error('connection lost');
}

function defineContractTests(createStore) {
  let store;
  beforeAll(async () => {
    store = await createStore();
  });
  const readRange = (key, start, end) =>
    buffer(store.readBlob(key, { start, end }));
  const listKeys = async (directory) =>
    (
      await Array.fromAsync(store.listBlobs(directory), ({ key }) => key)
    ).sort();

  test.each([0, 1, 70_000, 5 * MIB, 11 * MIB + 1])(
    'reads back ranges of %i bytes, and ends a range at the last byte',
    async (byteCount) => {
      const key = `${createName()}/object.v1`;
      const bytes = randomBytes(byteCount);
      await store.writeBlob(key, [bytes.subarray(0, 9), bytes.subarray(9)]);
      const middle = Math.floor(byteCount / 2);
      for (const [start, end] of [
        [0, byteCount],
        [middle, middle],
        [middle, middle + 1],
        [middle, byteCount + 100],
        [byteCount + 1, byteCount + 2],
      ]) {
        const actual = await readRange(key, start, end);
        expect(
          actual.equals(bytes.subarray(start, end)),
          `${start}..${end}`,
        ).toBe(true);
      }
    },
  );

  test.each([100, 12 * MIB])(
    "rejects with the source's error after %i bytes, and stores nothing",
    async (byteCount) => {
      const directory = createName();
      await expect(
        store.writeBlob(`${directory}/a.v1`, generateFailingSource(byteCount)),
      ).rejects.toThrow('connection lost');
      expect(await listKeys(directory)).toEqual([]);
    },
  );

  test('deletes idempotently, and then rejects with BlobNotFoundError', async () => {
    const key = `${createName()}/a.v1`;
    await store.writeBlob(key, [randomBytes(10)]);
    await store.deleteBlob(key);
    await store.deleteBlob(key);
    await expect(readRange(key, 0, 10)).rejects.toThrow(BlobNotFoundError);
  });

  test('lists one directory with modification times, and prunes no object', async () => {
    const directory = createName();
    const keys = [`${directory}/a.v1`, `${directory}/b.v1`];
    const startMs = Date.now();
    for (const key of [...keys, `${directory}0/c.v1`]) {
      await store.writeBlob(key, [randomBytes(10)]);
    }
    await store.pruneDirectory(directory);
    expect(await listKeys(directory)).toEqual(keys);
    for await (const { modifiedAt } of store.listBlobs(directory)) {
      // S3 states whole seconds.
      expect(modifiedAt.getTime()).toBeGreaterThan(startMs - 2000);
    }
  });

  test('treats a directory that was never written as empty', async () => {
    const directory = createName();
    await store.pruneDirectory(directory);
    expect(await listKeys(directory)).toEqual([]);
  });

  test('passes its health check', async () => {
    await expect(store.checkHealth()).resolves.toBeUndefined();
  });
}

describe('MemoryBlobStore', () => {
  defineContractTests(() => new MemoryBlobStore());
});

describe('DiskBlobStore', () => {
  defineContractTests(async () => {
    const prefix = path.join(tmpdir(), 'sagitta-store-');
    return new DiskBlobStore(
      resources.use(await mkdtempDisposable(prefix)).path,
    );
  });

  test('counts as down, and reports no file as lost, once its directory has vanished', async () => {
    const directory = await mkdtempDisposable(
      path.join(tmpdir(), 'sagitta-store-'),
    );
    const store = new DiskBlobStore(directory.path);
    await directory.remove();
    await expect(store.writeBlob('a/b.v1', [randomBytes(10)])).rejects.toThrow(
      'ENOENT',
    );
    await expect(
      Array.fromAsync(store.readBlob('a/b.v1', { start: 0, end: 1 })),
    ).rejects.toThrow('ENOENT');
    await expect(store.checkHealth()).rejects.toThrow('ENOENT');
  });
});

describe.skipIf(!isObjectStoreInstalled)('S3BlobStore', () => {
  let objectStore;
  let store;
  beforeAll(async () => {
    objectStore = resources.use(await startObjectStore());
    store = await createS3Store(objectStore.settings);
  });
  async function listUnfinishedKeys() {
    const { Uploads = [] } = await objectStore.client.listMultipartUploads({
      Bucket: objectStore.settings.S3_BUCKET,
    });
    return Uploads.map(({ Key }) => Key);
  }

  defineContractTests(() => store);

  test('aborts the multipart upload when the source fails', async () => {
    await expect(
      store.writeBlob('failed/a.v1', generateFailingSource(17 * MIB)),
    ).rejects.toThrow('connection lost');
    expect(await listUnfinishedKeys()).toEqual([]);
  });

  test("prunes one directory's unfinished multipart uploads", async () => {
    for (const Key of ['own/a.v1', 'foreign/a.v1']) {
      const Bucket = objectStore.settings.S3_BUCKET;
      await objectStore.client.createMultipartUpload({ Bucket, Key });
    }
    await store.pruneDirectory('own');
    expect(await listUnfinishedKeys()).toEqual(['foreign/a.v1']);
  });

  test.each(['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'])(
    'stops a starting server that has an incorrect %s',
    async (name) => {
      const settings = { ...objectStore.settings, [name]: 'incorrect' };
      await expect(
        requireMatchingStore(settings, await createS3Store(settings)),
      ).rejects.toThrow(new RegExp(`^Invalid settings.*${name}`, 's'));
    },
  );

  test('reports an outage as such, and recovers from it', async () => {
    const bytes = randomBytes(10_000);
    const readBytes = () =>
      buffer(store.readBlob('outage/a.v1', { start: 0, end: bytes.length }));
    await store.writeBlob('outage/a.v1', [bytes]);
    await objectStore.stopProcess();
    await expect(readBytes()).rejects.toMatchObject({ code: 'ECONNREFUSED' });
    await expect(store.checkHealth()).rejects.toThrow();
    await objectStore.startProcess();
    expect(await readBytes()).toEqual(bytes);
  });

  test('times out on a silent server, having read a bounded part of the source', async () => {
    await using server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const silentStore = await createS3Store({
      ...objectStore.settings,
      S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      S3_TIMEOUT_SECONDS: '0.1',
    });
    let readMib = 0;
    function* generateEndlessSource() {
      for (; ; readMib++) yield Buffer.alloc(MIB);
    }
    await expect(
      silentStore.writeBlob('silent/a.v1', generateEndlessSource()),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
    expect(readMib).toBeLessThan(16);
  });
});
