import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import {
  encodeTransportBlock,
  TRANSPORT_BLOCK_BYTES,
  UPLOAD_HEADERS,
} from '@sagitta/core/uploads/transport.ts';
import { expect, vi } from 'vitest';
import { createUid, TRANSFER_SYNTAX_UIDS } from '../../../dev/dicom/uids.ts';
import { uploadFile } from '../../../dev/fixtures/studies.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import { fetchBytes, fetchFrame } from '../imaging/frameRequests.ts';
import {
  buildImage,
  buildPdfObject,
  buildSlices,
  PDF_BYTES,
} from './testFiles.ts';
import { listOrphanedObjects, startUpload, test } from './uploadTest.ts';

async function readOriginals(server, caseId) {
  const rows = await server.ownerDb
    .selectFrom('instances')
    .selectAll()
    .where('caseId', '=', caseId)
    .execute();
  return Array.fromAsync(rows, async (row) => ({
    plaintext: await server.services.encryptedStore.readObject(
      row.tenantId,
      row,
    ),
    ciphertext: server.blobStore.blobs.get(row.objectKey),
  }));
}

test('completes once, and alerts the readers of a STAT case again', async ({
  server,
  tenant,
}) => {
  const upload = await startUpload(tenant, { priority: 'stat' });
  await server.ownerDb
    .updateTable('notifications')
    .set({ read: true })
    .execute();
  await upload.sendFiles(buildSlices(3));
  expect(await upload.callRoute('getCase')).toMatchObject({
    status: 'uploading',
    uploadedAt: null,
  });

  const result = await upload.callRoute('completeUpload');
  expect(result).toMatchObject({
    status: 'unassigned',
    studyRevision: 1,
    uploadedAt: expect.any(String),
  });
  expect(await upload.callRoute('completeUpload')).toEqual(result);
  const actions = await listAuditActions(server, upload.id);
  expect(
    actions.filter((action) => action === 'upload_completed'),
  ).toHaveLength(1);
  expect(
    await server.ownerDb
      .selectFrom('notifications')
      .select(['kind', 'userId'])
      .where('read', '=', false)
      .execute(),
  ).toEqual([{ kind: 'urgent', userId: tenant.radiologist.userId }]);
});

test('stays uploading without an image, or with fewer files than expected', async ({
  upload,
}) => {
  await upload.sendFile(buildPdfObject());
  await expect(upload.callRoute('completeUpload')).rejects.toMatchObject({
    code: 'upload_has_no_images',
  });
  await upload.sendFiles(buildSlices(1));
  await expect(
    upload.callRoute('completeUpload', { expectedFileCount: 3 }),
  ).rejects.toMatchObject({ code: 'upload_incomplete' });
  expect(
    await upload.callRoute('completeUpload', { expectedFileCount: 2 }),
  ).toMatchObject({ status: 'unassigned' });
});

// A file of 512x512 goes to a worker thread; the smaller and the larger one are streamed.
const IMAGE_SIZES = [8, 512, 800];

test.for(IMAGE_SIZES)(
  'refuses a truncated file of size %i by its UID, and one of another study',
  async (size, { server, upload }) => {
    const series = { rows: size, columns: size };
    const [intact, damaged] = buildSlices(2, { series });
    const [foreign] = buildSlices(1, { series, studyInstanceUid: '1.2.3' });
    await upload.sendFile(intact);
    await expect(
      upload.sendFile(damaged.bytes.subarray(0, -1)),
    ).rejects.toMatchObject({ code: 'dicom_truncated' });
    expect(await upload.callRoute('getCaseFiles')).toMatchObject({
      missingFileCount: 1,
    });
    await upload.sendFile(damaged);
    expect(await upload.callRoute('getCaseFiles')).toMatchObject({
      missingFileCount: 0,
    });
    await expect(upload.sendFile(foreign)).rejects.toMatchObject({
      code: 'study_mismatch',
    });
    expect(await listOrphanedObjects(server)).toEqual([]);
  },
);

test.for(IMAGE_SIZES)(
  'restores a transformed body of size %i, and stores the original encrypted',
  async (size, { server, tenant, upload }) => {
    const [{ bytes }] = buildSlices(1, {
      series: { rows: size, columns: size },
    });
    const blocks = [
      bytes.subarray(0, TRANSPORT_BLOCK_BYTES),
      bytes.subarray(TRANSPORT_BLOCK_BYTES),
    ];
    const body = gzipSync(Buffer.concat(blocks.map(encodeTransportBlock)));
    const sendBody = (rawBody, sha256 = hash('sha256', bytes)) =>
      tenant.staff.api.callRoute(uploadRoutes.uploadFile, {
        params: upload,
        rawBody,
        headers: {
          'Content-Encoding': 'gzip',
          [UPLOAD_HEADERS.transform]: 'delta16',
          [UPLOAD_HEADERS.sha256]: sha256,
        },
      });
    await expect(sendBody(body, '0'.repeat(64))).rejects.toMatchObject({
      code: 'upload_corrupted',
    });
    await expect(sendBody(body.subarray(0, -20))).rejects.toMatchObject({
      code: 'upload_corrupted',
    });
    await expect(sendBody(bytes)).rejects.toMatchObject({
      code: 'upload_corrupted',
    });
    await expect(sendBody(body, '')).rejects.toMatchObject({
      code: 'malformed_request',
    });
    expect(await sendBody(body)).toMatchObject({ uploadStatus: 'stored' });

    const [{ plaintext, ciphertext }] = await readOriginals(server, upload.id);
    expect(plaintext.equals(bytes)).toBe(true);
    expect(ciphertext.includes('DICM')).toBe(false);
  },
);

test('stores one of several simultaneous copies', async ({
  server,
  tenant,
  upload,
}) => {
  const [file] = buildSlices(1);
  const results = await Promise.all(
    [tenant.staff, tenant.admin].flatMap(({ api }) =>
      [1, 2, 3].map(() => uploadFile(api, upload.id, file)),
    ),
  );
  expect(results.map(({ uploadStatus }) => uploadStatus).toSorted()).toEqual([
    ...Array(5).fill('duplicate'),
    'stored',
  ]);
  expect(await upload.callRoute('listStoredFiles')).toEqual({
    files: [
      {
        sopInstanceUid: file.sopInstanceUid,
        byteCount: file.bytes.length,
        sha256: hash('sha256', file.bytes),
      },
    ],
  });
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    storedFileCount: 1,
    byteCount: file.bytes.length,
  });
  await expect.poll(() => listOrphanedObjects(server)).toEqual([]);
});

test('matches UIDs within a case only', async ({ tenant, upload }) => {
  const [file] = buildSlices(1);
  await upload.sendFile(file);
  expect(await (await startUpload(tenant)).sendFile(file)).toMatchObject({
    uploadStatus: 'stored',
  });
});

test('tells a recoded duplicate from a conflict, and overwrites with neither', async ({
  api,
  upload,
}) => {
  const SOPInstanceUID = createUid();
  const buildVersion = (lastValue, transferSyntaxUid) => ({
    name: 'B/IM0001',
    bytes: buildImage(
      { SOPInstanceUID },
      { pixelData: Uint16Array.of(1, 2, 3, lastValue), transferSyntaxUid },
    ),
  });
  await upload.sendFile(buildVersion(4));
  for (const syntax of ['implicitLittleEndian', 'explicitBigEndian']) {
    expect(
      await upload.sendFile(buildVersion(4, TRANSFER_SYNTAX_UIDS[syntax])),
    ).toMatchObject({ uploadStatus: 'duplicate' });
  }
  await expect(upload.sendFile(buildVersion(5))).rejects.toMatchObject({
    status: 409,
    code: 'instance_conflict',
  });
  expect((await upload.callRoute('getCaseFiles')).problems).toEqual([
    { fileName: 'B/IM0001', outcome: 'dropped', reason: 'instance_conflict' },
  ]);
  const { series } = await upload.callRoute('getCase');
  expect(series).toHaveLength(1);
  expect([...(await fetchFrame(api, series[0].id, 0)).pixels]).toEqual([
    1, 2, 3, 4,
  ]);
});

test('keeps one study when two arrive at once', async ({ upload }) => {
  const files = [createUid(), createUid()].flatMap((studyInstanceUid) =>
    buildSlices(3, { studyInstanceUid }),
  );
  const results = await Promise.allSettled(files.map(upload.sendFile));
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(3).fill('study_mismatch'),
  );
  expect((await upload.callRoute('getCase')).series).toMatchObject([
    { frameCount: 3 },
  ]);
  expect((await upload.callRoute('getCaseFiles')).problems).toEqual([]);
});

test.for(['explicitLittleEndian', 'deflated'])(
  'lists and serves an encapsulated PDF in %s',
  async (syntax, { server, api, upload }) => {
    await upload.sendFile(buildPdfObject(TRANSFER_SYNTAX_UIDS[syntax]));
    const { documents } = await upload.callRoute('getCaseFiles');
    expect(documents).toMatchObject([{ kind: 'pdf', title: 'Request form' }]);
    const id = documents[0].instanceId;
    expect(
      PDF_BYTES.equals(
        await fetchBytes(api, uploadRoutes.getInstancePdf, { params: { id } }),
      ),
    ).toBe(true);
    expect(await listAuditActions(server, id)).toEqual(['document_opened']);
  },
);

test('lists what the sender left out, until it arrives', async ({ upload }) => {
  const [stored, failed, unreadable] = buildSlices(3);
  await upload.sendFile(stored);
  const files = [
    { fileName: 'VIEWER/żółć.exe', reason: 'not_dicom' },
    { fileName: unreadable.name, reason: 'unreadable' },
    ...[stored, failed].map(({ sopInstanceUid }) => ({
      fileName: 'IM1',
      sopInstanceUid,
      reason: 'transfer_failed',
    })),
  ];
  await upload.callRoute('recordOmittedFiles', { files: [...files, ...files] });
  expect(await upload.callRoute('getManifest')).toMatchObject({
    missingFileCount: 2,
  });
  await upload.sendFiles([failed, unreadable]);
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    missingFileCount: 0,
    skippedFileCount: 1,
    problems: [{ fileName: 'VIEWER/żółć.exe', outcome: 'skipped' }],
  });
});

test('acknowledges nothing when the store fails', async ({
  server,
  upload,
}) => {
  const [file] = buildSlices(1, { series: { rows: 1200, columns: 1200 } });
  {
    using _log = vi.spyOn(server.services.logger, 'error').mockReturnValue();
    using _write = vi
      .spyOn(server.blobStore, 'writeBlob')
      .mockRejectedValue(new Error('disk has failed'));
    await expect(upload.sendFile(file)).rejects.toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });
  }
  expect(await upload.sendFile(file)).toMatchObject({ uploadStatus: 'stored' });
});

test('keeps nothing of a file whose connection drops', async ({
  server,
  tenant,
  upload,
}) => {
  const [file] = buildSlices(1, { series: { rows: 800, columns: 800 } });
  using writeObject = vi.spyOn(server.services.encryptedStore, 'writeObject');
  const findWrite = () =>
    writeObject.mock.calls.findIndex(([, source]) => !Array.isArray(source));
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const response = tenant.staff.api.fetchRoute(uploadRoutes.uploadFile, {
    params: upload,
    rawBody: readable,
  });
  await writer.write(file.bytes.subarray(0, 1_200_000));
  await expect.poll(findWrite).not.toBe(-1);
  await Promise.allSettled([writer.abort(new Error('offline')), response]);

  await expect(writeObject.mock.results[findWrite()].value).rejects.toThrow();
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    storedFileCount: 0,
    problems: [],
  });
  expect(await upload.sendFile(file)).toMatchObject({ uploadStatus: 'stored' });
  await expect.poll(() => listOrphanedObjects(server)).toEqual([]);
});

test('keeps a raw-data object with an empty PixelData as a document', async ({
  upload,
}) => {
  await upload.sendFile(
    buildImage(
      {
        SOPClassUID: '1.2.840.10008.5.1.4.1.1.66',
        Rows: 0,
        Columns: 0,
        PixelData: null,
      },
      {},
    ),
  );
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    documents: [{ kind: 'other' }],
    problems: [],
  });
});
