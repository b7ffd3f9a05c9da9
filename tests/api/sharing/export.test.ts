import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { vi } from 'vitest';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchBytes } from '../imaging/frameRequests.ts';
import { buildSlices } from '../uploads/testFiles.ts';

const encodeFiles = (files) =>
  files.map((bytes) => Buffer.from(bytes).toString('base64')).toSorted();

test('exports the original files byte for byte, audited, within a minute of the request', async ({
  server,
  tenant,
}) => {
  // Each file spans several segments of the encrypted store.
  const files = buildSlices(3, { series: { rows: 256, columns: 256 } });
  const { id } = await uploadTestStudy(tenant, files);
  const params = await tenant.staff.api.callRoute(
    sharingRoutes.createStudyExport,
    { params: { id } },
  );
  const browser = new ApiClient(server.url);
  const archive = await fetchBytes(browser, sharingRoutes.downloadStudyExport, {
    params,
  });

  const reader = new ZipReader(new Uint8ArrayReader(archive), {
    useWebWorkers: false,
    checkSignature: true,
  });
  const exportedFiles = await Array.fromAsync(
    await reader.getEntries(),
    (entry) => entry.getData(new Uint8ArrayWriter()),
  );
  expect(encodeFiles(exportedFiles)).toEqual(
    encodeFiles(files.map(({ bytes }) => bytes)),
  );
  const events = await server.ownerDb
    .selectFrom('auditEvents')
    .selectAll()
    .where('action', '=', 'study_exported')
    .execute();
  expect(events).toMatchObject([{ userId: tenant.staff.userId, entityId: id }]);

  server.clock.advanceClock(61_000);
  expect(
    (await browser.fetchRoute(sharingRoutes.downloadStudyExport, { params }))
      .status,
  ).toBe(404);
});

test('refuses an export before it begins if the store lacks any original', async ({
  server,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant, buildSlices(3));
  await waitForJobs(server, 0);
  const createExport = () =>
    tenant.staff.api.callRoute(sharingRoutes.createStudyExport, {
      params: { id },
    });
  const params = await createExport();
  const [first, , last] = await server.ownerDb
    .selectFrom('instances')
    .select('objectKey')
    .where('caseId', '=', id)
    .orderBy('sopInstanceUid')
    .execute();
  const expectedError = { status: 410, code: 'stored_file_missing' };

  await server.blobStore.deleteBlob(last.objectKey);
  await expect(createExport()).rejects.toMatchObject(expectedError);
  await server.blobStore.deleteBlob(first.objectKey);
  await expect(
    new ApiClient(server.url).callRoute(sharingRoutes.downloadStudyExport, {
      params,
    }),
  ).rejects.toMatchObject(expectedError);
});

test('issues the token without probing every original of a slow store', async ({
  server,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant, buildSlices(24));
  await waitForJobs(server);
  const probeObject = vi
    .spyOn(server.services.encryptedStore, 'probeObject')
    .mockImplementation(async () => server.clock.advanceClock(1000));
  await tenant.staff.api.callRoute(sharingRoutes.createStudyExport, {
    params: { id },
  });
  // The app waits 15 s for a response.
  expect(probeObject.mock.calls.length).toBeLessThan(15);
});
