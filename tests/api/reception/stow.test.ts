import { hash } from 'node:crypto';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { expect, vi } from 'vitest';
import { SOP_CLASS_UIDS } from '../../../dev/dicom/uids.ts';
import {
  buildMultipartBody,
  storeFiles,
  STOW_CONTENT_TYPE,
} from '../../../dev/fixtures/reception.ts';
import { buildStudy, test } from './receptionTest.ts';

// PS3.18 Table I.1-1.
const FAILED_SOP_SEQUENCE = '00081198';
const REFERENCED_SOP_SEQUENCE = '00081199';
const OTHER_FAILURES_SEQUENCE = '0008119A';
const EMPTY_RETRIEVE_URL = { '00081190': { vr: 'UR' } };

const buildReference = ({ sopInstanceUid }) => ({
  '00081150': { vr: 'UI', Value: [SOP_CLASS_UIDS.ct] },
  '00081155': { vr: 'UI', Value: [sopInstanceUid] },
});
const buildReason = (code) => ({ '00081197': { vr: 'US', Value: [code] } });
const buildFailure = (file, code) => ({
  ...buildReference(file),
  ...buildReason(code),
});
const buildSuccess = (file) => ({
  ...buildReference(file),
  ...EMPTY_RETRIEVE_URL,
});

function postBody({ api }, rawBody, headers) {
  return api.fetchRoute(receptionRoutes.storeInstances, {
    headers: { 'Content-Type': STOW_CONTENT_TYPE, ...headers },
    rawBody,
  });
}

test('answers 200 with every instance and nothing else, also for duplicates, and stores the exact bytes', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const { files } = buildStudy(
    {},
    { sliceCount: 15, series: { rows: 200, columns: 200 } },
  );
  const sentFiles = [...files, files[0]];
  const response = await storeFiles(apiKey, sentFiles);
  expect(response.status).toBe(200);
  expect(response.headers.get('Content-Type')).toBe('application/dicom+json');
  expect(await response.json()).toEqual({
    ...EMPTY_RETRIEVE_URL,
    [REFERENCED_SOP_SEQUENCE]: { vr: 'SQ', Value: sentFiles.map(buildSuccess) },
  });

  const [{ id }] = await staffClient.listCases();
  const stored = await tenant.staff.api.callRoute(
    uploadRoutes.listStoredFiles,
    { params: { id } },
  );
  expect(stored.files.map(({ sha256 }) => sha256).sort()).toEqual(
    files.map(({ bytes }) => hash('sha256', bytes)).sort(),
  );
});

test('answers 202 with a reason for each part that fails', async ({
  apiKey,
}) => {
  const [truncatedFile, file] = buildStudy().files;
  const response = await storeFiles(apiKey, [
    { bytes: truncatedFile.bytes.subarray(0, -10) },
    { bytes: Buffer.alloc(200_000, 'not DICOM') },
    { bytes: Buffer.alloc(0) },
    file,
  ]);
  expect(response.status).toBe(202);
  expect(await response.json()).toEqual({
    ...EMPTY_RETRIEVE_URL,
    [FAILED_SOP_SEQUENCE]: {
      vr: 'SQ',
      Value: [buildFailure(truncatedFile, 0xc001)],
    },
    [REFERENCED_SOP_SEQUENCE]: { vr: 'SQ', Value: [buildSuccess(file)] },
    [OTHER_FAILURES_SEQUENCE]: {
      vr: 'SQ',
      Value: [buildReason(0xc000), buildReason(0xc000)],
    },
  });
});

test('answers 409 to other pixels under a stored SOPInstanceUID', async ({
  apiKey,
}) => {
  const {
    studyInstanceUid,
    files: [file],
  } = buildStudy();
  await storeFiles(apiKey, [file]);
  const { files } = buildStudy(
    { SOPInstanceUID: file.sopInstanceUid },
    { studyInstanceUid, sliceCount: 1, series: { getPixelValue: () => 7 } },
  );
  const response = await storeFiles(apiKey, files);
  expect(response.status).toBe(409);
  expect((await response.json())[FAILED_SOP_SEQUENCE].Value).toEqual([
    buildFailure(file, 0x0111),
  ]);
});

test('takes several studies in one request, unless the URL names one', async ({
  apiKey,
  staffClient,
}) => {
  const study = buildStudy();
  const otherStudy = buildStudy(
    {},
    {
      series: {
        rows: 256,
        columns: 256,
        transferSyntaxUid: '1.2.840.10008.1.2.1.99',
      },
    },
  );
  const postToStudy = (files) =>
    apiKey.api.fetchRoute(receptionRoutes.storeStudyInstances, {
      params: study,
      headers: { 'Content-Type': STOW_CONTENT_TYPE },
      rawBody: buildMultipartBody(files),
    });
  const files = [...otherStudy.files, ...study.files];
  expect((await postToStudy(otherStudy.files)).status).toBe(409);
  const response = await postToStudy(files);
  expect(response.status).toBe(202);
  expect((await response.json())[FAILED_SOP_SEQUENCE].Value).toEqual(
    otherStudy.files.map((file) => buildFailure(file, 0x0110)),
  );
  expect(await staffClient.listCases()).toMatchObject([{ storedFileCount: 2 }]);

  expect((await storeFiles(apiKey, files)).status).toBe(200);
  expect(await staffClient.listCases()).toMatchObject([
    { storedFileCount: 2 },
    { storedFileCount: 2 },
  ]);
});

test('reads Content-Type as real clients write it', async ({ apiKey }) => {
  const { files } = buildStudy();
  // Orthanc's boundary is two UUIDs, which exceeds the 70 characters of RFC 2046.
  const longBoundary = '0f3c'.repeat(18) + '-';
  for (const [contentType, boundary] of [
    [
      `multipart/related; type="application/dicom"; boundary=${longBoundary}`,
      longBoundary,
    ],
    [
      'multipart/related;type=application/dicom;boundary=myboundary',
      'myboundary',
    ],
    [
      'Multipart/Related; Boundary="a b:c=d"; Type="Application/DICOM"',
      'a b:c=d',
    ],
    [
      'multipart/related; boundary=----=_Part_0_1.2; charset=UTF-8',
      '----=_Part_0_1.2',
    ],
  ]) {
    const body = Buffer.concat([
      Buffer.from('\r\n'),
      buildMultipartBody(files, boundary),
    ]);
    const response = await postBody(apiKey, body, {
      'Content-Type': contentType,
    });
    expect(response.status, contentType).toBe(200);
  }
});

test('answers in XML when Accept prefers it', async ({ apiKey }) => {
  const [file] = buildStudy().files;
  const response = await postBody(apiKey, buildMultipartBody([file]), {
    Accept: 'application/dicom+json;q=0.5, application/dicom+xml',
  });
  expect(response.headers.get('Content-Type')).toBe('application/dicom+xml');
  expect(await response.text()).toContain(
    [
      '<DicomAttribute tag="00081199" vr="SQ" keyword="ReferencedSOPSequence"><Item number="1">',
      `<DicomAttribute tag="00081150" vr="UI" keyword="ReferencedSOPClassUID"><Value number="1">${SOP_CLASS_UIDS.ct}</Value></DicomAttribute>`,
      `<DicomAttribute tag="00081155" vr="UI" keyword="ReferencedSOPInstanceUID"><Value number="1">${file.sopInstanceUid}</Value></DicomAttribute>`,
    ].join(''),
  );
});

test('refuses a request that is not STOW-RS, and stores nothing', async ({
  apiKey,
  staffClient,
}) => {
  const body = buildMultipartBody(buildStudy({}, { sliceCount: 1 }).files);
  for (const [expectedStatus, rawBody, headers] of [
    [415, body, { 'Content-Type': 'application/dicom' }],
    [415, body, { 'Content-Type': 'multipart/form-data; boundary=a' }],
    [
      415,
      body,
      {
        'Content-Type':
          'multipart/related; type="application/dicom+json"; boundary=a',
      },
    ],
    [415, body, { 'Content-Encoding': 'br' }],
    [406, body, { Accept: 'image/png' }],
    [
      400,
      body,
      { 'Content-Type': 'multipart/related; type="application/dicom"' },
    ],
    [400, body, { 'Content-Type': 'multipart/related; boundary=other' }],
    [400, body.subarray(0, -60)],
    [400, buildMultipartBody([])],
    [400, Buffer.alloc(0)],
  ]) {
    const response = await postBody(apiKey, rawBody, headers);
    expect(response.status, await response.text()).toBe(expectedStatus);
  }
  expect(await staffClient.listCases()).toEqual([]);
});

test('answers 503 while the store fails, and takes the repeated request', async ({
  server,
  apiKey,
  staffClient,
}) => {
  const { files } = buildStudy();
  vi.spyOn(server.services.logger, 'error').mockReturnValueOnce();
  vi.spyOn(server.blobStore, 'writeBlob').mockRejectedValueOnce(
    new Error('ENOSPC'),
  );
  const response = await storeFiles(apiKey, files);
  expect(response.status).toBe(503);

  expect((await storeFiles(apiKey, files)).status).toBe(200);
  expect(await staffClient.listCases()).toMatchObject([
    { storedFileCount: 2, missingFileCount: 0 },
  ]);
});
