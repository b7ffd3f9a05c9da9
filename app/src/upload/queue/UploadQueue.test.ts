import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { ApiError } from '../../services/api/ApiError.ts';
import { UploadQueue } from './UploadQueue.ts';

vi.useFakeTimers();

const PATIENT = {
  name: 'Lindqvist^Ada',
  externalId: '',
  birthDate: null,
  sex: null,
};
const LATENCY_MS = 100;
const MEGABYTE = 1024 ** 2;

/** A queue on a server in memory. `link.getError(operation, fileName)` injects failures. */
function createTestQueue() {
  const link = {
    isUp: true,
    getError: () => null,
    isWithheld: false,
    storedFiles: [],
  };
  const server = {
    attempts: [],
    storedNames: new Set(),
    omissions: new Map(),
    completions: [],
  };
  async function waitForResponse(operation, fileName?) {
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    const error = link.isUp
      ? link.getError(operation, fileName)
      : new ApiError('network_error');
    if (error) throw error;
  }
  const transport = {
    listStoredFiles: () => waitForResponse('list').then(() => link.storedFiles),
    async sendFile({ name }) {
      server.attempts.push(name);
      await waitForResponse('send', name);
      server.storedNames.add(name);
      server.omissions.delete(name);
      return {
        uploadStatus: 'stored',
        reason: null,
        isWithheld: link.isWithheld,
      };
    },
    async recordOmittedFiles(files) {
      await waitForResponse('record');
      for (const { sopInstanceUid, reason } of files) {
        if (!server.storedNames.has(sopInstanceUid))
          server.omissions.set(sopInstanceUid, reason);
      }
    },
    async completeUpload(expectedFileCount) {
      await waitForResponse('complete');
      server.completions.push({
        expectedFileCount,
        storedCount: server.storedNames.size,
      });
    },
    isServerReady: async () => link.isUp,
  };
  const queue = new UploadQueue(
    () => transport,
    () => {},
  );
  function addFiles(
    id,
    fileCount,
    { priority = 'routine', byteCount = 1000, prefix = id } = {},
  ) {
    const files = Array.from({ length: fileCount }, (_, index) => ({
      name: prefix + index,
      byteCount,
      header: { sopInstanceUid: prefix + index, patient: PATIENT },
    }));
    queue.addStudy(
      { caseSummary: { id, priority } },
      { files, excludedFiles: [] },
    );
    return queue.getUpload(id);
  }
  return { queue, link, server, addFiles };
}

test('keeps eight files in flight, and sends a later STAT case first', async () => {
  const { server, addFiles } = createTestQueue();
  addFiles('r', 10);
  await vi.advanceTimersByTimeAsync(LATENCY_MS + 10);
  expect(server.attempts).toHaveLength(8);
  addFiles('u', 1, { priority: 'urgent' });
  addFiles('s', 5, { priority: 'stat' });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.attempts.join(' ')).toBe(
    'r0 r1 r2 r3 r4 r5 r6 r7 s0 s1 s2 s3 s4 u0 r8 r9',
  );
});

test('sends large files one at a time, without making a STAT case wait for them', async () => {
  const { server, addFiles } = createTestQueue();
  addFiles('r', 3, { byteCount: 500 * MEGABYTE });
  await vi.advanceTimersByTimeAsync(LATENCY_MS);
  expect(server.attempts).toEqual(['r0']);
  addFiles('s', 1, { priority: 'stat' });
  await vi.advanceTimersByTimeAsync(LATENCY_MS);
  expect(server.attempts).toEqual(['r0', 's0']);
});

test('waits out an outage of any length without sending, and has announced what is missing', async () => {
  const { link, server, addFiles } = createTestQueue();
  const upload = addFiles('a', 28);
  await vi.advanceTimersByTimeAsync(3 * LATENCY_MS);
  link.isUp = false;
  await vi.advanceTimersByTimeAsync(120 * MINUTE_MS);
  expect(upload.getSnapshot()).toMatchObject({
    phase: 'reconnecting',
    fileCounts: { stored: 16, queued: 12 },
  });
  expect(server.attempts).toHaveLength(24);
  expect(server.omissions.size).toBe(12);

  link.isUp = true;
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.completions).toEqual([
    { expectedFileCount: 28, storedCount: 28 },
  ]);
  expect(server.omissions.size).toBe(0);
});

test.for(['storage_full', 'storage_unavailable'])(
  'fails no file while a reachable server answers %s',
  async (code) => {
    const { link, server, addFiles } = createTestQueue();
    link.getError = (operation) => operation === 'send' && new ApiError(code);
    const upload = addFiles('a', 3);
    await vi.advanceTimersByTimeAsync(120 * MINUTE_MS);
    expect(upload.getSnapshot()).toMatchObject({
      phase: 'awaitsStorage',
      fileCounts: { queued: 3 },
    });

    link.getError = () => null;
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(server.completions).toEqual([
      { expectedFileCount: 3, storedCount: 3 },
    ]);
  },
);

test('completes only after each failed file is retried or dropped', async () => {
  const { link, server, addFiles } = createTestQueue();
  const errors = {
    a0: new ApiError('internal_error'),
    a1: new ApiError('dicom_truncated'),
    a2: new Error('EIO'),
  };
  link.getError = (_operation, fileName) => errors[fileName];
  const upload = addFiles('a', 6);
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  const { phase, files } = upload.getSnapshot();
  expect(phase).toBe('hasFailedFiles');
  expect(files.map(({ reason }) => reason)).toEqual([
    'transfer_failed',
    'dicom_truncated',
    'unreadable',
    null,
    null,
    null,
  ]);
  expect(server.attempts.filter((name) => name in errors).join(' ')).toBe(
    'a0 a1 a2 a0 a0 a0 a0',
  );

  delete errors.a2;
  upload.retryFiles(files[2].id);
  upload.dropFiles(files[1].id);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.completions).toEqual([]);

  upload.dropFiles();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.completions).toEqual([
    { expectedFileCount: 4, storedCount: 4 },
  ]);
  expect(Object.fromEntries(server.omissions)).toEqual({
    a0: 'transfer_failed',
    a1: 'dicom_truncated',
  });
});

test('does not send what would take the case past 2 GB', async () => {
  const { link, server, addFiles } = createTestQueue();
  link.storedFiles = [
    { sopInstanceUid: 'earlier', byteCount: 1948 * MEGABYTE },
  ];
  const upload = addFiles('a', 2, { byteCount: 100 * MEGABYTE });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.attempts).toEqual(['a0']);
  expect(upload.getSnapshot().files[1]).toMatchObject({
    status: 'failed',
    reason: 'case_too_large',
  });
});

test('stops at a refusal that concerns the whole case', async () => {
  const { link, server, addFiles } = createTestQueue();
  link.getError = (operation) =>
    operation === 'send' && new ApiError('invalid_case_status');
  const upload = addFiles('a', 20);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(upload.getSnapshot()).toMatchObject({
    phase: 'stopped',
    error: { code: 'invalid_case_status' },
  });
  expect(server.attempts).toHaveLength(8);
});

test('sends no file after a discard, not even one that was in flight', async () => {
  const { link, server, addFiles } = createTestQueue();
  link.isWithheld = true;
  const upload = addFiles('a', 20);
  await vi.advanceTimersByTimeAsync(2 * LATENCY_MS);
  void upload.resolveMismatch(PATIENT, 'discard', async () =>
    server.storedNames.clear(),
  );
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server).toMatchObject({
    storedNames: { size: 0 },
    omissions: { size: 0 },
    completions: [],
  });
  expect(upload.getSnapshot().phase).toBe('discarded');
});

test('neither sends nor completes after its uploads are removed', async () => {
  const { queue, server, addFiles } = createTestQueue();
  addFiles('a', 9);
  await vi.advanceTimersByTimeAsync(LATENCY_MS);
  queue.removeAllUploads();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server).toMatchObject({ attempts: { length: 8 }, completions: [] });
});

test('loses no file, whichever calls fail and whenever more files are added', async () => {
  const errorCode = fc.constantFrom(
    null,
    null,
    'network_error',
    'timeout',
    'session_locked',
    'unauthenticated',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(errorCode, { maxLength: 40, size: 'max' }),
      fc.nat(3000),
      async (codes, delayMs) => {
        const { link, server, addFiles } = createTestQueue();
        const errors = codes.map((code) => code && new ApiError(code));
        link.getError = () => errors.pop();
        addFiles('a', 17);
        await vi.advanceTimersByTimeAsync(delayMs);
        const upload = addFiles('a', 3, { prefix: 'late' });
        await vi.runAllTimersAsync();
        while (upload.getSnapshot().phase === 'hasFailedFiles') {
          upload.retryFiles();
          await vi.runAllTimersAsync();
        }
        expect(upload.getSnapshot().phase).toBe('complete');
        expect(server.completions.at(-1).storedCount).toBe(20);
        expect(server.omissions.size).toBe(0);
      },
    ),
  );
});
