import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { expect, test, vi } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import {
  expectNoPendingWork,
  expectOutage,
  makeCaseOverdue,
  startDeployment,
  waitForAlertMail,
} from './support/deployment.ts';
import { assertNoLeaks } from './support/leaks.ts';
import {
  isInitdbInstalled,
  startDatabaseCluster,
} from './support/startDatabaseCluster.ts';
import { TrackedCase } from './support/TrackedCase.ts';
import {
  blockFramePacks,
  blockWrites,
  installWriteBarriers,
} from './support/writeBarrier.ts';

test.skipIf(!isInitdbInstalled).for([
  ['a restart', 'fast'],
  ['a crash', 'immediate'],
])(
  'recovers from %s of PostgreSQL during an upload, a job and a signature',
  async ([, stopMode]) => {
    await using cluster = await startDatabaseCluster();
    await using deployment = await startDeployment(
      {},
      { databaseServerUrl: cluster.url },
    );
    const { tenant, mainProcess } = deployment;
    const { api } = tenant.radiologist;
    await installWriteBarriers(deployment);
    const signedCase = await TrackedCase.createCase(deployment);
    const draftCase = await TrackedCase.createCase(deployment);
    const uploadingCase = await TrackedCase.createCase(deployment);

    await using jobBarrier = await blockFramePacks(deployment);
    for (const trackedCase of [signedCase, draftCase]) {
      await trackedCase.completeUpload();
      await trackedCase.openDraft();
      await trackedCase.saveDraft();
    }
    await signedCase.prepareSignature();
    await uploadingCase.uploadFiles(uploadingCase.files.slice(0, 3));
    const { socket } = await connectSocket(api);

    await using fileBarrier = await blockWrites(deployment, 'instances');
    await using signatureBarrier = await blockWrites(
      deployment,
      'report_versions',
    );
    const refusals = Promise.all([
      expectOutage(uploadingCase.uploadFiles(), 'service_unavailable'),
      expectOutage(signedCase.sendSignature(), 'service_unavailable'),
    ]);
    for (const barrier of [jobBarrier, fileBarrier, signatureBarrier])
      await barrier.waitForWriter();
    await makeCaseOverdue(deployment, draftCase.id);

    await cluster.stopProcess(stopMode);
    try {
      await refusals;
      await expectOutage(draftCase.saveDraft(), 'service_unavailable');
      await expectOutage(
        draftCase.callAsReader(caseRoutes.getCase),
        'service_unavailable',
      );
      await expectOutage(
        api.callRoute(systemRoutes.getHealth),
        'service_unavailable',
      );
      await expect.poll(() => socket.connected).toBe(false);
      await expect(connectSocket(api)).rejects.toThrow('service_unavailable');
      // The outage outlasts an attempt of the worker to reconnect.
      await expect
        .poll(
          () =>
            mainProcess.logLines.filter((line) =>
              line.includes('job queue is unavailable'),
            ).length,
        )
        .toBeGreaterThan(1);
    } finally {
      await cluster.startProcess();
    }

    const { events } = await vi.waitFor(() => connectSocket(api), {
      timeout: 120_000,
      interval: 250,
    });
    await signedCase.sendSignature();
    await uploadingCase.completeUpload();
    await expect
      .poll(() => events)
      .toContainEqual(['case:updated', { caseId: uploadingCase.id }]);
    await waitForAlertMail(deployment, draftCase.id);
    await expectNoPendingWork(deployment);
    for (const trackedCase of [signedCase, draftCase, uploadingCase])
      await trackedCase.expectIntact(deployment);
    await assertNoLeaks(deployment);
  },
);
