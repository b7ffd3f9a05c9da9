import { hash } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import {
  DELTA_TRANSFORM,
  encodeTransportBlock,
  UPLOAD_HEADERS,
} from '@sagitta/core/uploads/transport.ts';
import { expect } from 'vitest';
import { ApiClient } from '../../../dev/ApiClient.ts';
import {
  buildMultipartBody,
  forwardFiles,
  forwardStudy,
  storeFiles,
  STOW_CONTENT_TYPE,
} from '../../../dev/fixtures/reception.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { startFixtureServer } from '../../../dev/startFixtureServer.ts';
import {
  buildPdfObject,
  buildSlices,
  STUDY_UID,
} from '../uploads/testFiles.ts';
import { advanceTime, buildStudy, test } from './receptionTest.ts';

/** Large enough that a header is parsed before its file ends. */
const LARGE_SLICES = { series: { rows: 256, columns: 256 } };
const POLL_OPTIONS = { timeout: 20_000 };

function declareStudy({ studyInstanceUid, files }, fields) {
  const sopInstanceUids = files.map((file) => file.sopInstanceUid);
  return { body: { studyInstanceUid, sopInstanceUids, ...fields } };
}

/** Sends a STOW-RS request except for its last 1000 bytes. */
function startStalledRequest({ api }, files) {
  const body = buildMultipartBody(files);
  const stream = new PassThrough();
  stream.write(body.subarray(0, -1000));
  const response = api.fetchRoute(receptionRoutes.storeInstances, {
    headers: { 'Content-Type': STOW_CONTENT_TYPE },
    rawBody: Readable.toWeb(stream),
  });
  return {
    finishRequest() {
      stream.end(body.subarray(-1000));
      return response;
    },
    async abortRequest() {
      stream.destroy(new Error('sender is gone'));
      await expect(response).rejects.toThrow();
    },
  };
}

test("completes a gateway's study only when no instance is missing, and never on inactivity", async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const study = buildStudy();
  const [firstFile, secondFile] = study.files;
  const callRoute = (route) => apiKey.api.callRoute(route, declareStudy(study));
  await forwardFiles(apiKey, [firstFile]);
  await storeFiles(apiKey, [firstFile]);
  expect(await callRoute(receptionRoutes.completeReceivedStudy)).toEqual({
    missingSopInstanceUids: [secondFile.sopInstanceUid],
  });
  await forwardFiles(apiKey, [secondFile]);
  expect(await callRoute(receptionRoutes.findMissingInstances)).toEqual({
    missingSopInstanceUids: [],
  });
  await advanceTime(server, tenant, 3600);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading' },
  ]);

  await callRoute(receptionRoutes.completeReceivedStudy);
  await callRoute(receptionRoutes.completeReceivedStudy);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned', storedFileCount: 2, studyRevision: 1 },
  ]);
});

test('tells a key nothing of a study that no key of its location has sent', async ({
  tenant,
  apiKey,
}) => {
  const study = buildStudy();
  await uploadTestStudy(tenant, study.files);
  const { missingSopInstanceUids } = await apiKey.api.callRoute(
    receptionRoutes.findMissingInstances,
    declareStudy(study),
  );
  expect(missingSopInstanceUids).toHaveLength(2);
});

test("takes an upload's transport encoding, and refuses a wrong checksum as retryable", async ({
  apiKey,
  staffClient,
}) => {
  const [{ bytes }] = buildStudy().files;
  const sendFile = (sha256) =>
    apiKey.api.callRoute(receptionRoutes.receiveInstance, {
      headers: {
        'Content-Encoding': 'gzip',
        [UPLOAD_HEADERS.transform]: DELTA_TRANSFORM,
        [UPLOAD_HEADERS.sha256]: sha256,
      },
      rawBody: gzipSync(encodeTransportBlock(bytes)),
    });
  await expect(sendFile('0'.repeat(64))).rejects.toMatchObject({
    code: 'upload_corrupted',
  });
  expect(await staffClient.listCases()).toEqual([]);
  await sendFile(hash('sha256', bytes));
  expect(await staffClient.listCases()).toMatchObject([
    { byteCount: bytes.length },
  ]);
});

test('lists refused instances on the case until they arrive whole', async ({
  apiKey,
  staffClient,
}) => {
  const study = buildStudy({}, { sliceCount: 3 });
  const [truncatedFile, unreadableFile, ...files] = study.files;
  await expect(
    forwardFiles(apiKey, [{ bytes: truncatedFile.bytes.subarray(0, -10) }]),
  ).rejects.toMatchObject({ status: 422, code: 'dicom_truncated' });
  await forwardFiles(apiKey, files);
  await apiKey.api.callRoute(
    receptionRoutes.completeReceivedStudy,
    declareStudy(
      { ...study, files },
      {
        refusedInstances: [
          {
            sopInstanceUid: unreadableFile.sopInstanceUid,
            reason: 'unreadable',
          },
        ],
      },
    ),
  );
  const [{ status, problems }] = await staffClient.listCases();
  expect(status).toBe('unassigned');
  expect(problems.map(({ reason }) => reason).sort()).toEqual([
    'dicom_truncated',
    'unreadable',
  ]);

  await forwardStudy(apiKey, study);
  expect(await staffClient.listCases()).toMatchObject([
    { storedFileCount: 3, missingFileCount: 0 },
  ]);
});

test('tells staff of a study without images, and completes it when they follow', async ({
  apiKey,
  staffClient,
}) => {
  const study = { studyInstanceUid: STUDY_UID, files: [] };
  await forwardFiles(apiKey, [{ bytes: buildPdfObject() }]);
  await forwardStudy(apiKey, study);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading', modality: 'OT' },
  ]);
  expect(await staffClient.listNotifications()).toMatchObject([
    { kind: 'study_incomplete', read: false },
  ]);

  await forwardStudy(apiKey, { ...study, files: buildSlices(1) });
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned', modality: 'CT' },
  ]);
  expect(await staffClient.listNotifications()).toMatchObject([{ read: true }]);
});

test('completes a STOW-RS study 60 s after its last request, and takes later images as late', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const { files } = buildStudy({}, { sliceCount: 3 });
  await storeFiles(apiKey, [files[0]]);
  await advanceTime(server, tenant, 35);
  await storeFiles(apiKey, [files[1]]);
  await advanceTime(server, tenant, 35);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading' },
  ]);
  await advanceTime(server, tenant, 26);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned', studyRevision: 1 },
  ]);

  await storeFiles(apiKey, files);
  expect(await staffClient.listCases()).toMatchObject([
    { storedFileCount: 3, studyRevision: 2 },
  ]);
});

test('suspends the timeout while a request is streaming', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const request = startStalledRequest(
    apiKey,
    buildStudy({}, LARGE_SLICES).files,
  );
  await expect
    .poll(staffClient.listCases, POLL_OPTIONS)
    .toMatchObject([{ storedFileCount: 1 }]);
  await advanceTime(server, tenant, 100);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading' },
  ]);

  expect((await request.finishRequest()).status).toBe(200);
  await advanceTime(server, tenant, 61);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned', storedFileCount: 2, studyRevision: 1 },
  ]);
});

test('lists the instance that a lost connection cut short as missing', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const request = startStalledRequest(
    apiKey,
    buildStudy({}, LARGE_SLICES).files,
  );
  await expect
    .poll(staffClient.listCases, POLL_OPTIONS)
    .toMatchObject([{ storedFileCount: 1 }]);
  await request.abortRequest();
  await expect
    .poll(
      () => server.ownerDb.selectFrom('transferLeases').selectAll().execute(),
      POLL_OPTIONS,
    )
    .toEqual([]);
  await advanceTime(server, tenant, 61);
  expect(await staffClient.listCases()).toMatchObject([
    {
      status: 'unassigned',
      storedFileCount: 1,
      problems: [{ reason: 'transfer_failed' }],
    },
  ]);
});

test('stores nothing more of a request whose key is revoked', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const request = startStalledRequest(
    apiKey,
    buildStudy({}, LARGE_SLICES).files,
  );
  await expect
    .poll(staffClient.listCases, POLL_OPTIONS)
    .toMatchObject([{ storedFileCount: 1 }]);
  await tenant.admin.api.callRoute(receptionRoutes.revokeApiKey, {
    params: apiKey,
  });
  expect((await request.finishRequest()).status).toBe(401);
  expect(await staffClient.listCases()).toMatchObject([{ storedFileCount: 1 }]);
});

test('continues the studies that a stopped process began', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const [forwardedStudy, storedStudy] = [buildStudy(), buildStudy()];
  {
    await using firstServer = await startFixtureServer(
      { ...server.services.config, PORT: 0 },
      server.services,
    );
    const sender = { api: new ApiClient(firstServer.url, apiKey.secret) };
    await forwardFiles(sender, forwardedStudy.files.slice(0, 1));
    await storeFiles(sender, storedStudy.files);
  }
  await advanceTime(server, tenant, 61);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading' },
    { status: 'unassigned' },
  ]);
  await forwardStudy(apiKey, forwardedStudy);
  const expected = { status: 'unassigned', storedFileCount: 2 };
  expect(await staffClient.listCases()).toMatchObject([expected, expected]);
});

test("doesn't count the server's downtime as the sender's inactivity", async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  await storeFiles(apiKey, buildStudy().files);
  server.clock.advanceClock(600_000);
  server.services.startedAt = server.clock.now().toISOString();
  await advanceTime(server, tenant, 10);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'uploading' },
  ]);
  await advanceTime(server, tenant, 51);
  expect(await staffClient.listCases()).toMatchObject([
    { status: 'unassigned' },
  ]);
});
