import { attachmentRoutes } from '@sagitta/core/attachments/routes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { describe, expect, test as baseTest } from 'vitest';
import {
  addTestAttachment,
  buildTextPdf,
} from '../../dev/fixtures/attachments.ts';
import {
  isObjectStoreInstalled,
  startObjectStore,
} from '../../dev/startObjectStore.ts';
import { fetchBytes, fetchSeries } from '../api/imaging/frameRequests.ts';
import { connectSocket } from '../support/sockets.ts';
import {
  expectNoPendingWork,
  expectOutage,
  startDeployment,
  waitForJobFailure,
} from './support/deployment.ts';
import { assertNoLeaks, PATIENT, readBucketObjects } from './support/leaks.ts';
import { startTcpProxy } from './support/startTcpProxy.ts';
import { TrackedCase } from './support/TrackedCase.ts';

const test = baseTest.extend({
  store: [
    async ({}, use) => {
      await using store = await startObjectStore();
      await use(store);
    },
    { scope: 'file' },
  ],
});

describe.skipIf(!isObjectStoreInstalled)('with SeaweedFS', () => {
  test('shows on one API process what was uploaded to another, with two workers', async ({
    store,
  }) => {
    await using deployment = await startDeployment({
      ...store.settings,
      PROCESS_ROLE: 'api',
    });
    const { staff, radiologist } = deployment.tenant;
    const [readerProcess, ...workers] = await Promise.all(
      ['api', 'worker', 'worker'].map((PROCESS_ROLE) =>
        deployment.startProcess({ PROCESS_ROLE }),
      ),
    );
    radiologist.api.url = readerProcess.url;
    expect(radiologist.api.url).not.toBe(staff.api.url);
    const readerSocket = await connectSocket(radiologist.api);
    const staffSocket = await connectSocket(staff.api);

    // With both workers, then with each alone.
    for (const stoppedWorker of [null, ...workers]) {
      await stoppedWorker?.stopProcess('SIGKILL');
      const trackedCase = await TrackedCase.createCase(deployment);
      const caseId = trackedCase.id;
      const countReaderEvents = () =>
        readerSocket.events.filter(
          ([name, payload]) =>
            name === 'case:updated' && payload.caseId === caseId,
        ).length;
      await expect.poll(countReaderEvents).toBe(1);
      await trackedCase.completeUpload();
      await expect.poll(countReaderEvents).toBeGreaterThan(1);
      await expectNoPendingWork(deployment);

      await trackedCase.openDraft();
      await trackedCase.signReport();
      await expect
        .poll(() => staffSocket.events)
        .toContainEqual([
          'notification:new',
          expect.objectContaining({ kind: 'final_signed', caseId }),
        ]);
      await trackedCase.expectIntact(deployment);
      await stoppedWorker?.startProcess();
    }
    await assertNoLeaks(deployment, readBucketObjects(store));
  });

  test('answers 503 while the store is down, keeps reporting, and recovers', async ({
    store,
  }) => {
    await using deployment = await startDeployment({
      ...store.settings,
      PROCESS_ROLE: 'api',
    });
    const { api } = deployment.tenant.admin;
    const storedCase = await TrackedCase.createCase(deployment);
    const uploadingCase = await TrackedCase.createCase(deployment);
    await storedCase.completeUpload();
    await uploadingCase.uploadFiles(uploadingCase.files.slice(0, 3));
    const pdf = buildTextPdf([[PATIENT.lastName]]);
    const attachment = await addTestAttachment(api, storedCase.id, pdf);
    const [{ id, frames }] = await fetchSeries(api, storedCase.id);
    const studyExport = await api.callRoute(sharingRoutes.createStudyExport, {
      params: { id: storedCase.id },
    });

    await store.stopProcess();
    try {
      await expectOutage(uploadingCase.uploadFiles(), 'storage_unavailable');
      await expectOutage(
        addTestAttachment(api, storedCase.id),
        'storage_unavailable',
      );
      for (const [route, params, body] of [
        [sharingRoutes.downloadStudyExport, studyExport],
        [sharingRoutes.createStudyExport, { id: storedCase.id }],
        [imagingRoutes.getFrame, { id, n: 0 }],
        [imagingRoutes.getFrameBatch, { id }, { frames }],
        [imagingRoutes.getSeriesThumbnail, { id }],
        [attachmentRoutes.getAttachmentContent, attachment],
      ]) {
        await expectOutage(
          api.callRoute(route, { params, body }),
          'storage_unavailable',
        );
      }
      await storedCase.openDraft();
      await storedCase.saveDraft();
      await storedCase.signReport();
      await deployment.startProcess({ PROCESS_ROLE: 'worker' });
      await waitForJobFailure(deployment, 'transcode_series');
    } finally {
      await store.startProcess();
    }

    await uploadingCase.completeUpload();
    await expectNoPendingWork(deployment);
    await storedCase.expectIntact(deployment);
    await uploadingCase.expectIntact(deployment);
    expect(
      await fetchBytes(api, attachmentRoutes.getAttachmentContent, {
        params: attachment,
      }),
    ).toEqual(new Uint8Array(pdf));
    await assertNoLeaks(deployment, readBucketObjects(store));
  });

  test('answers 503 when the store stops responding', async ({ store }) => {
    using proxy = await startTcpProxy();
    await proxy.forwardConnections(store.settings.S3_ENDPOINT);
    await using deployment = await startDeployment({
      ...store.settings,
      S3_ENDPOINT: `http://${proxy.host}`,
      S3_TIMEOUT_SECONDS: '3',
    });
    const trackedCase = await TrackedCase.createCase(deployment, 2);
    await proxy.stallConnections();
    await expectOutage(trackedCase.uploadFiles(), 'storage_unavailable');

    await proxy.forwardConnections(store.settings.S3_ENDPOINT);
    await trackedCase.completeUpload();
    await expectNoPendingWork(deployment);
    await trackedCase.expectIntact(deployment);
    await assertNoLeaks(deployment, readBucketObjects(store));
  });
});
