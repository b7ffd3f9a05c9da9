import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { describe, expect } from 'vitest';
import { callOrthanc, storeFiles } from '../../dev/orthanc/orthancRequests.ts';
import { hasOrthanc } from '../../dev/orthanc/startOrthanc.ts';
import { MAX_ACTIVE_TASKS } from '../../gateway/src/forwarding/TaskRunner.ts';
import {
  buildStudy,
  expectCompleteCase,
  expectHeartbeat,
  expectStoredFiles,
  listCases,
  listCaseStatuses,
  startGateway,
  startReceiver,
  test,
} from './support/gatewayTest.ts';
import { startFaultProxy } from './support/startFaultProxy.ts';

const REPLACED_MESSAGE = "Orthanc's database was replaced";

/** Starts the gateway on a study whose last instance stays queued until `release` is called. */
async function startHeldStudy({ orthanc, proxy, gateway }, settings = {}) {
  const { files } = buildStudy(MAX_ACTIVE_TASKS + 1);
  const instances = await storeFiles(orthanc, files);
  const release = proxy.holdUploads(() => true);
  await startGateway(gateway, { FORWARD_SINCE: '2020-01-01', ...settings });
  await expect.poll(proxy.listUploads).toHaveLength(MAX_ACTIVE_TASKS);
  return { files, queuedInstance: instances.at(-1), release };
}

const deleteResource = (orthanc, resourcePath) =>
  callOrthanc(orthanc, resourcePath, { method: 'DELETE' });

describe.skipIf(!hasOrthanc())('the gateway, when Orthanc fails', () => {
  test('reports that Orthanc is down, and continues after its restart', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const { files, release } = await startHeldStudy(
      { orthanc, proxy, gateway },
      { ORTHANC_STABLE_AGE_SECONDS: '1' },
    );
    await orthanc.stopProcess('SIGKILL');
    release();
    await expectHeartbeat(tenant, { status: 'orthanc_unreachable' });
    await expectStoredFiles(server, tenant, files.slice(0, -1));
    expect(await listCaseStatuses(tenant)).toEqual(['uploading']);

    await orthanc.startProcess();
    await expectCompleteCase(server, tenant, files);
    await expectHeartbeat(tenant, {
      status: 'online',
      refusedInstanceCount: 0,
    });
  });

  test('forwards what Orthanc received between its first start and its first contact', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    using orthancProxy = await startFaultProxy(orthanc.url);
    orthancProxy.intercept = (_, response) => response.writeHead(401).end();
    gateway.environment.ORTHANC_URL = orthancProxy.url;
    await gateway.startProcess();
    await gateway.waitForLog('Orthanc is unavailable', { count: 3 });
    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);
    await gateway.stopProcess();

    await startGateway(gateway, { ORTHANC_URL: orthanc.url });
    await expectCompleteCase(server, tenant, files);
  });

  test('waits the stable age for a study that a restarted Orthanc calls stable at once', async ({
    server,
    tenant,
    proxy,
    gateway,
  }) => {
    await using orthanc = await startReceiver({ StableAge: 3600 });
    await startGateway(gateway, {
      ORTHANC_URL: orthanc.url,
      ORTHANC_STABLE_AGE_SECONDS: '3600',
    });
    const { files } = buildStudy(4);
    const [{ ParentStudy }] = await storeFiles(orthanc, files.slice(0, 2));
    await expectStoredFiles(server, tenant, files.slice(0, 2));
    await gateway.stopProcess();
    await orthanc.stopProcess('SIGKILL');
    await orthanc.startProcess();
    expect(await callOrthanc(orthanc, `/studies/${ParentStudy}`)).toMatchObject(
      { IsStable: true },
    );

    await startGateway(gateway);
    const listPaths = () => proxy.requests.map(({ url }) => url);
    await expect.poll(listPaths).toContain('/gateway/missing-instances');
    await storeFiles(orthanc, files.slice(2));
    await expectStoredFiles(server, tenant, files);
    expect(listPaths()).not.toContain('/gateway/complete-study');

    await gateway.stopProcess();
    await orthanc.stopProcess('SIGKILL');
    await orthanc.startProcess();
    await startGateway(gateway, { ORTHANC_STABLE_AGE_SECONDS: '1' });
    await expectCompleteCase(server, tenant, files);
  });

  test.for([
    ['is behind the cursor', 1],
    ['has passed the cursor', 20],
  ])(
    'follows a reset database whose sequence %s',
    async ([, sliceCount], { server, tenant, orthanc, gateway }) => {
      await startGateway(gateway);
      const oldFiles = buildStudy(5).files;
      await storeFiles(orthanc, oldFiles);
      await expectCompleteCase(server, tenant, oldFiles);
      await gateway.stopProcess();
      await orthanc.stopProcess('SIGKILL');
      await rm(orthanc.storageDirectory, { recursive: true });
      await orthanc.startProcess();
      const newFiles = buildStudy(sliceCount).files;
      await storeFiles(orthanc, newFiles);

      await startGateway(gateway);
      await expectStoredFiles(server, tenant, [...oldFiles, ...newFiles]);
      expect(gateway.listLogEntries(REPLACED_MESSAGE)).toHaveLength(1);
    },
  );

  test('does not take the deletion of the latest changes for a reset', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    await startGateway(gateway);
    const [oldFiles, newFiles] = [2, 2].map((count) => buildStudy(count).files);
    const [{ ParentStudy }] = await storeFiles(orthanc, oldFiles);
    await expectCompleteCase(server, tenant, oldFiles);
    await gateway.stopProcess();
    await deleteResource(orthanc, `/studies/${ParentStudy}`);

    await startGateway(gateway);
    await storeFiles(orthanc, newFiles);
    await expectStoredFiles(server, tenant, [...oldFiles, ...newFiles]);
    expect(gateway.listLogEntries(REPLACED_MESSAGE)).toEqual([]);
  });

  test('reports an instance that was deleted before its turn, and completes the rest', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const { files, queuedInstance, release } = await startHeldStudy({
      orthanc,
      proxy,
      gateway,
    });
    await deleteResource(orthanc, `/instances/${queuedInstance.ID}`);
    release();

    await expectCompleteCase(server, tenant, files.slice(0, -1));
    await expectHeartbeat(tenant, {
      recentRefusals: [{ orthancId: queuedInstance.ID, reason: 'unreadable' }],
    });
  });

  test('reports an instance that was deleted while the gateway was stopped', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const { files, queuedInstance, release } = await startHeldStudy({
      orthanc,
      proxy,
      gateway,
    });
    await gateway.stopProcess();
    await deleteResource(orthanc, `/instances/${queuedInstance.ID}`);
    release();

    await startGateway(gateway);
    await expectCompleteCase(server, tenant, files.slice(0, -1));
    const [params] = await listCases(tenant);
    expect(
      await tenant.staff.api.callRoute(uploadRoutes.getCaseFiles, { params }),
    ).toMatchObject({ missingFileCount: 1 });
  });

  test('sends an overwritten instance after a restart, although the server has its UID', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    await startGateway(gateway);
    const { files } = buildStudy(1);
    await storeFiles(orthanc, files);
    await expectCompleteCase(server, tenant, files);
    proxy.holdUploads(() => true);
    const alteredBytes = Buffer.from(files[0].bytes);
    alteredBytes[alteredBytes.length - 2] ^= 1;
    const [{ ID }] = await storeFiles(orthanc, [alteredBytes]);
    await expect.poll(proxy.listUploads).toHaveLength(2);
    await gateway.stopProcess();
    proxy.intercept = undefined;

    await startGateway(gateway);
    await expectHeartbeat(tenant, {
      recentRefusals: [{ orthancId: ID, reason: 'instance_conflict' }],
    });
  });

  test('never completes a study that was deleted halfway', async ({
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const { queuedInstance, release } = await startHeldStudy(
      { orthanc, proxy, gateway },
      { ORTHANC_STABLE_AGE_SECONDS: '1' },
    );
    await deleteResource(orthanc, `/studies/${queuedInstance.ParentStudy}`);
    release();

    await gateway.waitForLog('study deleted before its completion');
    await expectHeartbeat(tenant, {
      backlogStudyCount: 0,
      recentRefusals: [
        { orthancId: queuedInstance.ParentStudy },
        { orthancId: queuedInstance.ID },
      ],
    });
    expect(await listCaseStatuses(tenant)).toEqual(['uploading']);
  });

  test("reports a file that is absent from Orthanc's disk, and waits for it", async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    const { files } = buildStudy(3);
    const [{ ID }] = await storeFiles(orthanc, files);
    const { FileUuid } = await callOrthanc(orthanc, `/instances/${ID}`);
    const filePath = path.join(
      orthanc.storageDirectory,
      FileUuid.slice(0, 2),
      FileUuid.slice(2, 4),
      FileUuid,
    );
    await rename(filePath, `${filePath}.moved`);
    // Empties Orthanc's cache of files.
    await orthanc.stopProcess('SIGKILL');
    await orthanc.startProcess();

    await startGateway(gateway, {
      FORWARD_SINCE: '2020-01-01',
      ORTHANC_STABLE_AGE_SECONDS: '1',
    });
    await expectHeartbeat(tenant, {
      backlogInstanceCount: 1,
      recentRefusals: [{ orthancId: ID, reason: 'unreadable' }],
    });
    expect(await listCaseStatuses(tenant)).toEqual(['uploading']);

    await rename(`${filePath}.moved`, filePath);
    await expectCompleteCase(server, tenant, files);
  });

  test("does not take a reverse proxy's 404 for a deletion", async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    using orthancProxy = await startFaultProxy(orthanc.url);
    orthancProxy.intercept = (_, response) =>
      orthancProxy.requests.some(({ url }) => url.endsWith('/file')) &&
      response.writeHead(404).end();
    await startGateway(gateway, { ORTHANC_URL: orthancProxy.url });
    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);
    await gateway.waitForLog('transfer failed');

    orthancProxy.intercept = undefined;
    await expectCompleteCase(server, tenant, files);
    expect(gateway.listLogEntries('instance refused')).toEqual([]);
  });

  test('names the settings when Orthanc refuses its credentials', async ({
    tenant,
    gateway,
  }) => {
    const password = 'hasło: 1';
    await using orthanc = await startReceiver({
      AuthenticationEnabled: true,
      RegisteredUsers: { gateway: password },
    });
    gateway.environment.ORTHANC_URL = orthanc.url;
    await gateway.startProcess();
    await gateway.waitForLog('Orthanc is unavailable');
    expect(gateway.logLines.join()).toContain('ORTHANC_PASSWORD');

    await gateway.stopProcess();
    await startGateway(gateway, {
      ORTHANC_USERNAME: 'gateway',
      ORTHANC_PASSWORD: password,
    });
    await expectHeartbeat(tenant, { status: 'online' });
  });
});
