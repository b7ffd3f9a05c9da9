import { gzipSync } from 'node:zlib';
import { attachmentRoutes } from '@sagitta/core/attachments/routes.ts';
import sharp from 'sharp';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  addTestAttachment,
  buildTextPdf,
} from '../../../dev/fixtures/attachments.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { expect, test } from '../../support/apiTest.ts';

const {
  listAttachments,
  addAttachment,
  getAttachmentContent,
  removeAttachment,
} = attachmentRoutes;

function buildPhoto(format) {
  const pixels = Buffer.alloc(300 * 200 * 3).map(
    (_byte, index) => (index * index) % 251,
  );
  return sharp(pixels, { raw: { width: 300, height: 200, channels: 3 } })
    .toFormat(format)
    .toBuffer();
}

async function listItems({ api }, id) {
  return (await api.callRoute(listAttachments, { params: { id } })).items;
}

test('types a file by its content and serves the same bytes as a download', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  for (const [contentType, bytes] of Object.entries({
    'application/pdf': buildTextPdf(),
    'image/jpeg': await buildPhoto('jpeg'),
    'image/png': await buildPhoto('png'),
    'image/webp': await buildPhoto('webp'),
  })) {
    const attachment = await addTestAttachment(
      tenant.staff.api,
      id,
      bytes,
      'Skierowanie Żółć.html',
    );
    expect(attachment).toMatchObject({
      contentType,
      byteCount: bytes.length,
      fileName: 'Skierowanie Żółć.html',
    });

    const response = await tenant.radiologist.api.fetchRoute(
      getAttachmentContent,
      { params: attachment },
    );
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': contentType,
      'content-disposition': 'attachment',
      'cache-control': 'no-store',
    });
    expect(bytes.equals(await response.bytes())).toBe(true);
  }
  expect(await listItems(tenant.radiologist, id)).toHaveLength(4);
});

test('accepts a PDF with bytes before its header and padding after its trailer', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const bytes = Buffer.concat([
    Buffer.from('\ufeff\r\n'),
    buildTextPdf(),
    Buffer.alloc(4096),
  ]);
  expect(await addTestAttachment(tenant.staff.api, id, bytes)).toMatchObject({
    contentType: 'application/pdf',
  });
});

test('refuses whatever is not a whole PDF or photo, whatever its name', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const truncateBytes = (bytes) => bytes.subarray(0, bytes.length * 0.8);
  for (const [bytes, code] of [
    [Buffer.alloc(0), 'attachment_type_unsupported'],
    [
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
      ),
      'attachment_type_unsupported',
    ],
    [buildTestStudy().files[0].bytes, 'attachment_type_unsupported'],
    [await buildPhoto('tiff'), 'attachment_type_unsupported'],
    [truncateBytes(buildTextPdf()), 'attachment_damaged'],
    [truncateBytes(await buildPhoto('jpeg')), 'attachment_damaged'],
    [truncateBytes(await buildPhoto('png')), 'attachment_damaged'],
    [truncateBytes(await buildPhoto('webp')), 'attachment_damaged'],
  ]) {
    await expect(
      addTestAttachment(tenant.staff.api, id, bytes),
    ).rejects.toMatchObject({ code });
  }
  expect(await listItems(tenant.staff, id)).toEqual([]);
});

test('refuses more than 25 MB, counted after decompression, and a wrong checksum', async ({
  tenant,
}) => {
  const params = await createTestCase(tenant);
  const postBody = (rawBody, headers?) =>
    tenant.staff.api.callRoute(addAttachment, { params, rawBody, headers });
  const bytes = Buffer.concat([buildTextPdf()], 25 * 1024 * 1024 + 1);
  const tooLarge = { status: 413, code: 'attachment_too_large' };
  await expect(postBody(bytes)).rejects.toMatchObject(tooLarge);
  await expect(
    postBody(gzipSync(bytes), { 'Content-Encoding': 'gzip' }),
  ).rejects.toMatchObject(tooLarge);
  await expect(
    postBody(buildTextPdf(), { 'X-File-Sha256': '0'.repeat(64) }),
  ).rejects.toMatchObject({
    code: 'upload_corrupted',
  });
});

test('attaches a repeated file once, and at most 50 files', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const addPage = (index) =>
    addTestAttachment(tenant.staff.api, id, buildTextPdf([[`Page ${index}`]]));
  const [first, repeated] = await Promise.all([addPage(0), addPage(0)]);
  expect(repeated).toEqual(first);

  const results = await Promise.allSettled(
    Array.from({ length: 50 }, (_, index) => addPage(index + 1)),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'too_many_attachments',
  ]);
  expect(await listItems(tenant.staff, id)).toHaveLength(50);
});

test('hides a removed attachment, and audits each step once', async ({
  server,
  tenant,
}) => {
  const { id, patientId } = await createTestCase(tenant);
  const { staff, radiologist } = tenant;
  const params = await addTestAttachment(staff.api, id);
  await (
    await radiologist.api.fetchRoute(getAttachmentContent, { params })
  ).bytes();
  await staff.api.callRoute(removeAttachment, { params });
  await staff.api.callRoute(removeAttachment, { params });

  expect(await listItems(radiologist, id)).toEqual([]);
  expect(
    (await radiologist.api.fetchRoute(getAttachmentContent, { params })).status,
  ).toBe(404);
  const events = await server.ownerDb
    .selectFrom('auditEvents')
    .select(['action', 'userId', 'patientId'])
    .where('entityId', '=', params.id)
    .orderBy('action')
    .execute();
  expect(events).toEqual([
    { action: 'attachment_added', userId: staff.userId, patientId },
    { action: 'attachment_removed', userId: staff.userId, patientId },
    { action: 'document_opened', userId: radiologist.userId, patientId },
  ]);
  expect((await addTestAttachment(staff.api, id)).id).not.toBe(params.id);
});

test('refuses an attachment for a cancelled case', async ({
  server,
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  await setCaseColumns(server, id, { status: 'cancelled' });
  await expect(addTestAttachment(tenant.staff.api, id)).rejects.toMatchObject({
    code: 'invalid_case_status',
  });
});
