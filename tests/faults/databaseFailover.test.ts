import { expect, test, vi } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import {
  expectNoPendingWork,
  expectOutage,
  startDeployment,
} from './support/deployment.ts';
import { assertNoLeaks } from './support/leaks.ts';
import {
  isInitdbInstalled,
  startDatabaseCluster,
} from './support/startDatabaseCluster.ts';
import { startTcpProxy } from './support/startTcpProxy.ts';
import { TrackedCase } from './support/TrackedCase.ts';

test.skipIf(!isInitdbInstalled)(
  'replaces the connections for requests, events and jobs when they go silent',
  async () => {
    await using cluster = await startDatabaseCluster();
    using proxy = await startTcpProxy();
    await proxy.forwardConnections(cluster.url);
    const { href } = Object.assign(new URL(cluster.url), { host: proxy.host });
    await using deployment = await startDeployment(
      {},
      { databaseServerUrl: href },
    );
    const { api } = deployment.tenant.radiologist;
    const trackedCase = await TrackedCase.createCase(deployment);
    const { socket } = await connectSocket(api);
    await trackedCase.uploadFiles();

    proxy.freezeOpenConnections();
    try {
      await expectOutage(trackedCase.completeUpload(), 'service_unavailable');
      await expect.poll(() => socket.connected).toBe(false);
      const { events } = await vi.waitFor(() => connectSocket(api), {
        timeout: 120_000,
        interval: 250,
      });
      await trackedCase.completeUpload();
      await expect
        .poll(() => events)
        .toContainEqual(['case:updated', { caseId: trackedCase.id }]);
      await expectNoPendingWork(deployment);
      await trackedCase.expectIntact(deployment);
      await assertNoLeaks(deployment);
    } finally {
      // Closes the frozen connections, which would keep the database from being dropped.
      await proxy.forwardConnections(cluster.url);
    }
  },
);
