import { rename, writeFile } from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { describe, expect } from 'vitest';
import { installGateway } from '../../dev/gateway/installGateway.ts';
import { storeFiles } from '../../dev/orthanc/orthancRequests.ts';
import { hasOrthanc } from '../../dev/orthanc/startOrthanc.ts';
import { startProductionServer } from '../../dev/production/startProductionServer.ts';
import { listenOnLoopback } from '../../dev/system/listenOnLoopback.ts';
import { MAX_ACTIVE_TASKS } from '../../gateway/src/forwarding/TaskRunner.ts';
import {
  buildStudy,
  expectCompleteCase,
  test as gatewayTest,
  listCases,
  listCaseStatuses,
  listStoredHashes,
  startGateway,
} from './support/gatewayTest.ts';

const FILE_COUNT = 40;

const test = gatewayTest.extend({
  server: [
    async ({}, use) => {
      await using server = await startProductionServer();
      await use(server);
    },
    { scope: 'file' },
  ],
});

/** Calls `interrupt` halfway through a study, while other uploads are in progress. */
async function interruptStudy({ orthanc, proxy, gateway }, interrupt) {
  const { files } = buildStudy(FILE_COUNT, { rows: 256, columns: 256 });
  await storeFiles(orthanc, files);
  const interruption = Promise.withResolvers();
  proxy.intercept = (request) => {
    const uploadIndex = proxy.listUploads().indexOf(request);
    if (uploadIndex === FILE_COUNT / 2) interruption.resolve(interrupt());
    return uploadIndex >= FILE_COUNT / 2 && interruption.promise;
  };
  gateway.environment.FORWARD_SINCE = '2020-01-01';
  await gateway.startProcess();
  await interruption.promise;
  return files;
}

async function expectPartialStudy(server, tenant) {
  const { length } = await listStoredHashes(server, tenant);
  expect(length).toBeGreaterThan(0);
  expect(length).toBeLessThan(FILE_COUNT);
}

async function expectResumedStudy({ server, tenant, proxy }, files) {
  await expectCompleteCase(server, tenant, files);
  // No late image: the case was not completed before its last instance.
  expect(await listCases(tenant)).toMatchObject([{ studyRevision: 1 }]);
  expect(proxy.listUploads().length).toBeLessThanOrEqual(
    FILE_COUNT + MAX_ACTIVE_TASKS,
  );
}

describe.skipIf(!hasOrthanc())('the gateway and a production server', () => {
  test.for([
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ])(
    '%s of the gateway mid-study loses and duplicates nothing',
    async (
      [signal, expectedExitCode],
      { server, tenant, orthanc, proxy, gateway },
    ) => {
      const files = await interruptStudy(
        { orthanc, proxy, gateway },
        async () => {
          expect(await gateway.stopProcess(signal)).toBe(expectedExitCode);
        },
      );
      await expectPartialStudy(server, tenant);
      expect(await listCaseStatuses(tenant)).toEqual(['uploading']);

      await gateway.startProcess();
      await expectResumedStudy({ server, tenant, proxy }, files);
    },
  );

  test('SIGKILL of the server mid-study loses and duplicates nothing', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const files = await interruptStudy({ orthanc, proxy, gateway }, () =>
      server.mainProcess.stopProcess('SIGKILL'),
    );
    await gateway.waitForLog('Sagitta is unavailable');
    await expectPartialStudy(server, tenant);

    await server.mainProcess.startProcess();
    await expectResumedStudy({ server, tenant, proxy }, files);
  });

  test('sends nothing until it can verify the certificate', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    await startGateway(gateway, {
      SAGITTA_URL: server.url,
      NODE_TLS_REJECT_UNAUTHORIZED: '0',
    });
    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);
    await gateway.waitForLog('Sagitta is unavailable', { count: 2 });
    expect(gateway.logLines.join()).toContain('DEPTH_ZERO_SELF_SIGNED_CERT');
    expect(await listCases(tenant)).toEqual([]);

    await gateway.stopProcess();
    await startGateway(gateway, {
      CA_FILE: server.environment.NODE_EXTRA_CA_CERTS,
    });
    await expectCompleteCase(server, tenant, files);
  });

  test('tunnels to the server, but not to Orthanc, through HTTPS_PROXY', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    const { host, hostname, port } = new URL(server.url);
    const targets = new Set();
    await using tunnelProxy = http.createServer();
    tunnelProxy.on('connect', (request, socket) => {
      targets.add(request.url);
      socket.write('HTTP/1.1 200 OK\r\n\r\n');
      pipeline(socket, net.connect(port, hostname), socket, () => undefined);
    });
    const proxyHost = await listenOnLoopback(tunnelProxy);
    await using resources = new AsyncDisposableStack();
    resources.defer(() => gateway.stopProcess());
    await startGateway(gateway, {
      SAGITTA_URL: server.url,
      CA_FILE: server.environment.NODE_EXTRA_CA_CERTS,
      HTTPS_PROXY: `http://${proxyHost}`,
    });
    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);
    await expectCompleteCase(server, tenant, files);
    expect([...targets]).toEqual([host]);
  });

  test('a second gateway on one state directory exits, and the first continues', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    await startGateway(gateway);
    await using secondGateway = await installGateway({
      SAGITTA_URL: server.url,
      SAGITTA_API_KEY: 'unused',
      ORTHANC_URL: orthanc.url,
      STATE_DIRECTORY: path.join(gateway.directory.path, 'state'),
    });
    await expect(secondGateway.startProcess()).rejects.toThrow(
      'Another gateway is using STATE_DIRECTORY',
    );

    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);
    await expectCompleteCase(server, tenant, files);
  });

  test('exits on a damaged cursor, an invalid setting or an absent settings file, and names it', async ({
    gateway,
  }) => {
    await startGateway(gateway);
    await gateway.stopProcess();
    const cursorPath = path.join(gateway.directory.path, 'state/cursor.json');
    await writeFile(cursorPath, '');
    await expect(gateway.startProcess()).rejects.toThrow(
      `Cannot read ${cursorPath}`,
    );

    gateway.environment.FORWARD_SINCE = 'yesterday';
    await expect(gateway.startProcess()).rejects.toThrow(
      /exited with 1 .*\nInvalid settings. FORWARD_SINCE/,
    );

    const settingsPath = path.join(gateway.directory.path, 'gateway.env');
    await rename(settingsPath, `${settingsPath}.txt`);
    await expect(gateway.startProcess()).rejects.toThrow(
      /Cannot read the settings file: .*gateway\.env/,
    );
  });
});
