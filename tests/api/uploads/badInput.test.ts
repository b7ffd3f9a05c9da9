import { randomBytes } from 'node:crypto';
import { IncomingMessage } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_CASE_BYTES } from '@sagitta/core/uploads/limits.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { describe, expect, vi } from 'vitest';
import { encodeRle } from '../../../dev/dicom/encoders/encodeRle.ts';
import {
  encodeJpegBaseline,
  encodeJpegExtended,
  encodeJpegLossless,
} from '../../../dev/dicom/encoders/jpegEncoders.ts';
import {
  encodeHtj2k,
  encodeJpeg2000,
  encodeJpegLs,
} from '../../../dev/dicom/encoders/wasmEncoders.ts';
import { SOURCE_IMAGES } from '../../../dev/dicom/sourceImages.ts';
import { createUid, TRANSFER_SYNTAX_UIDS } from '../../../dev/dicom/uids.ts';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { buildImage, buildSlices } from './testFiles.ts';
import { listOrphanedObjects, test } from './uploadTest.ts';

const END_MARKER = Buffer.of(0xff, 0xd9);

test('skips and refuses files by name, and keeps the rest', async ({
  upload,
}) => {
  const [intact, damaged] = buildSlices(2);
  const directory = buildImage({ SOPClassUID: '1.2.840.10008.1.3.10' }, {});
  expect(
    await upload.sendFiles([
      intact,
      { name: 'DICOMDIR', bytes: directory },
      { name: 'EMPTY', bytes: Buffer.alloc(0) },
      { name: 'VIEWER.EXE', bytes: Buffer.alloc(5_000_000, 'MZ') },
    ]),
  ).toMatchObject(
    ['stored', 'skipped', 'skipped', 'skipped'].map((uploadStatus) => ({
      uploadStatus,
    })),
  );
  await expect(
    upload.sendFile({ name: 'A/IM2', bytes: damaged.bytes.subarray(0, -1) }),
  ).rejects.toMatchObject({
    status: 422,
    code: 'dicom_truncated',
    details: { fileName: 'A/IM2' },
  });
  expect(await upload.callRoute('completeUpload')).toMatchObject({
    status: 'unassigned',
  });
  expect((await upload.callRoute('getCaseFiles')).problems).toEqual([
    { fileName: 'A/IM2', outcome: 'dropped', reason: 'dicom_truncated' },
    { fileName: 'DICOMDIR', outcome: 'skipped', reason: 'media_directory' },
    { fileName: 'EMPTY', outcome: 'skipped', reason: 'not_dicom' },
    { fileName: 'VIEWER.EXE', outcome: 'skipped', reason: 'not_dicom' },
  ]);
  await upload.sendFile(damaged);
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    missingFileCount: 0,
  });
});

test('counts each omitted file once when the sender names none', async ({
  upload,
}) => {
  const [file] = buildSlices(1);
  const truncatedFiles = [150, 160, 160].map((length) =>
    file.bytes.subarray(0, length),
  );
  for (const bytes of [...truncatedFiles, Buffer.from('a'), Buffer.from('b')]) {
    await Promise.allSettled([upload.sendFile({ name: '', bytes })]);
  }
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    missingFileCount: 2,
    skippedFileCount: 2,
  });
});

test('refuses a multipart form instead of skipping its file', async ({
  upload,
  tenant,
}) => {
  await expect(
    tenant.staff.api.callRoute(uploadRoutes.uploadFile, {
      params: { id: upload.id },
      rawBody: Buffer.from('--a--'),
      headers: { 'Content-Type': 'multipart/form-data; boundary=a' },
    }),
  ).rejects.toMatchObject({ code: 'malformed_request' });
});

test.for([
  { Rows: 3 },
  { Rows: 1 },
  { Rows: 0 },
  { Rows: 65_535, Columns: 65_535 },
  { NumberOfFrames: 2_000_000_000 },
  { NumberOfFrames: -1 },
])('refuses uncompressed 2x2 data with %j', async (attributes, { upload }) => {
  await expect(upload.sendFile(buildImage(attributes))).rejects.toMatchObject({
    code: 'dicom_dimensions_mismatch',
  });
});

describe.for([
  ['rle', 'unsigned16', encodeRle],
  ['jpegBaseline', 'unsigned8', encodeJpegBaseline],
  ['jpegExtended', 'unsigned12Blocks', encodeJpegExtended],
  [
    'jpegLosslessSv1',
    'unsigned16',
    (frame, image) => encodeJpegLossless(frame, image, 1),
  ],
  [
    'jpegLsLossless',
    'unsigned16',
    (frame, image) => encodeJpegLs(frame, image, 0),
  ],
  [
    'jpeg2000Lossless',
    'unsigned16',
    (frame, image) => encodeJpeg2000(frame, image, true),
  ],
  [
    'htj2kLossless',
    'unsigned16',
    (frame, image) => encodeHtj2k(frame, image, true),
  ],
])('%s', ([syntax, imageName, encodeFrame]) => {
  const image = SOURCE_IMAGES[imageName];
  const cutFrame = (bytes) =>
    bytes.subarray(0, Math.floor(bytes.length * 0.85));
  const buildFile = async (attributes, changeFrame = (bytes) => bytes) =>
    buildImage(
      {
        Rows: image.rows,
        Columns: image.columns,
        BitsAllocated: image.bitsStored > 8 ? 16 : 8,
        ...attributes,
      },
      {
        transferSyntaxUid: TRANSFER_SYNTAX_UIDS[syntax],
        encapsulatedFrames: [
          [changeFrame(await encodeFrame(image.frames[0], image))],
        ],
      },
    );

  test("refuses a part of a frame, and a size that the frame doesn't back", async ({
    upload,
  }) => {
    await expect(
      upload.sendFile(await buildFile({}, cutFrame)),
    ).rejects.toMatchObject({ code: 'dicom_truncated' });
    for (const attributes of [
      { Rows: 60_000, Columns: 60_000 },
      { NumberOfFrames: 2 },
    ]) {
      await expect(
        upload.sendFile(await buildFile(attributes)),
      ).rejects.toMatchObject({ code: 'dicom_dimensions_mismatch' });
    }
  });

  if (syntax === 'rle') return;

  test('never shows a part of a frame that has an end marker, and accepts a readable copy', async ({
    server,
    upload,
  }) => {
    const attributes = { SOPInstanceUID: createUid() };
    const bytes = await buildFile(attributes, (frame) =>
      Buffer.concat([cutFrame(frame), END_MARKER]),
    );
    await upload.sendFiles([{ name: 'IM9', bytes }, ...buildSlices(2)]);
    await upload.callRoute('completeUpload');
    await waitForJobs(server, 0);
    expect(await upload.callRoute('getManifest')).toMatchObject({
      missingFileCount: 1,
      series: [{ frameCount: 2 }],
    });
    expect((await upload.callRoute('getCaseFiles')).problems).toEqual([
      { fileName: 'IM9', outcome: 'undisplayable', reason: 'decoding_failed' },
    ]);
    expect(await upload.sendFile(await buildFile(attributes))).toMatchObject({
      uploadStatus: 'stored',
    });
    expect(await upload.callRoute('getManifest')).toMatchObject({
      missingFileCount: 0,
      series: [{}, {}],
    });
  });
});

test.for([
  [
    'unsupported_transfer_syntax',
    buildImage(
      { NumberOfFrames: 90 },
      {
        transferSyntaxUid: '1.2.840.10008.1.2.4.102',
        encapsulatedFrames: [[Buffer.alloc(64, 1)]],
      },
    ),
  ],
  [
    'unsupported_pixel_format',
    buildImage({
      PhotometricInterpretation: 'CMYK',
      SamplesPerPixel: 4,
      Rows: 1,
      Columns: 1,
    }),
  ],
  [
    'unsupported_pixel_format',
    buildImage({ PhotometricInterpretation: 'PALETTE COLOR' }),
  ],
])(
  'keeps and lists an image with an %s',
  async ([reason, file], { upload }) => {
    expect(await upload.sendFile(file)).toMatchObject({
      uploadStatus: 'stored',
      reason,
    });
    expect(await upload.callRoute('getCaseFiles')).toMatchObject({
      storedFileCount: 1,
      documents: [],
      problems: [{ outcome: 'undisplayable', reason }],
    });
  },
);

test('counts the 2 GB of a case after decompression, and a repeated file once', async ({
  server,
  tenant,
  upload,
}) => {
  const [first, second, third] = buildSlices(3);
  await upload.sendFile(first);
  await server.ownerDb
    .updateTable('studies')
    .set({ byteCount: MAX_CASE_BYTES - second.bytes.length - 100 })
    .where('caseId', '=', upload.id)
    .execute();
  const largeFile = Buffer.concat([second.bytes, randomBytes(3_000_000)]);
  await expect(upload.sendFile(largeFile)).rejects.toMatchObject({
    status: 413,
    code: 'case_too_large',
  });
  using readBody = vi.spyOn(IncomingMessage.prototype, 'iterator');
  await expect(
    tenant.staff.api.callRoute(uploadRoutes.uploadFile, {
      params: upload,
      headers: { 'Content-Encoding': 'gzip' },
      rawBody: gzipSync(largeFile, { level: 1 }),
    }),
  ).rejects.toMatchObject({ code: 'case_too_large' });
  const [request] = readBody.mock.contexts;
  await expect.poll(() => request.readableEnded).toBe(true);

  const results = await Promise.allSettled(
    [second, third].map(upload.sendFile),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'case_too_large',
  ]);
  expect(await upload.sendFile(first)).toMatchObject({
    uploadStatus: 'duplicate',
  });
  await expect.poll(() => listOrphanedObjects(server)).toEqual([]);
});

test('refuses files for a cancelled case', async ({ server, upload }) => {
  await setCaseColumns(server, upload.id, { status: 'cancelled' });
  await expect(upload.sendFile(buildImage())).rejects.toMatchObject({
    code: 'invalid_case_status',
  });
});
