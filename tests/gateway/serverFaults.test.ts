import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { describe, expect } from 'vitest';
import { createTestApiKey } from '../../dev/fixtures/reception.ts';
import { storeFiles } from '../../dev/orthanc/orthancRequests.ts';
import { hasOrthanc } from '../../dev/orthanc/startOrthanc.ts';
import {
  buildStudy,
  expectCompleteCase,
  expectHeartbeat,
  expectStoredFiles,
  getUploadHash,
  hashFile,
  listCaseStatuses,
  startGateway,
  test,
} from './support/gatewayTest.ts';
import { isUpload } from './support/startFaultProxy.ts';

describe.skipIf(!hasOrthanc())('the gateway, when the server fails', () => {
  test('takes no transient failure for a refusal or a confirmation', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const faults = [
      (_, response) => response.writeHead(500).end(),
      (_, response) => response.writeHead(429, { 'Retry-After': '1' }).end(),
      (_, response) => response.writeHead(413).end('<h1>Too large</h1>'),
      (_, response) => response.writeHead(200).end('<h1>Guest network</h1>'),
      (_, response) => response.writeHead(307, { Location: '/other' }).end(),
      (_, response) => response.destroy(),
      (request) => (request.headers['x-file-sha256'] = '0'.repeat(64)),
    ];
    const faultCount = faults.length;
    proxy.intercept = (request, response) =>
      isUpload(request) && faults.shift()?.(request, response);
    await startGateway(gateway);
    const { files } = buildStudy(8);
    await storeFiles(orthanc, files);

    await expectCompleteCase(server, tenant, files);
    expect(
      gateway.listLogEntries('transfer failed').length,
    ).toBeGreaterThanOrEqual(faultCount);
    expect(gateway.listLogEntries('instance refused')).toEqual([]);
    expect(proxy.requests.map(({ url }) => url)).not.toContain('/other');
  });

  test('drops a stalled connection and sends the file again', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    proxy.holdUploads(() => proxy.listUploads().length === 1);
    await startGateway(gateway, { IDLE_TIMEOUT_SECONDS: '3' });
    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);

    await expectCompleteCase(server, tenant, files);
    expect(gateway.listLogEntries('transfer failed')[0].error).toEqual({
      code: 'ETIMEDOUT',
    });
  });

  test('sends again what the server confirmed but lacks', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    proxy.intercept = (request, response) =>
      request === proxy.listUploads()[0] && response.writeHead(204).end();
    await startGateway(gateway);
    const { files } = buildStudy(3);
    await storeFiles(orthanc, files);

    await expectCompleteCase(server, tenant, files);
    expect(proxy.listUploads()).toHaveLength(4);
  });

  test('holds back only the study of a file that always fails', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const [failingFile, ...statFiles] = buildStudy(10, {
      attributes: { RequestedProcedurePriority: 'STAT' },
    }).files;
    const otherFiles = [...statFiles, ...buildStudy(3).files];
    proxy.intercept = (request, response) =>
      getUploadHash(request) === hashFile(failingFile) &&
      response.writeHead(500).end();
    await startGateway(gateway);
    await storeFiles(orthanc, [failingFile, ...otherFiles]);

    await expectStoredFiles(server, tenant, otherFiles);
    await gateway.waitForLog('study completed');
    await expectHeartbeat(tenant, {
      status: 'stalled',
      backlogStudyCount: 1,
      backlogInstanceCount: 1,
    });
    expect(await listCaseStatuses(tenant)).toEqual(['uploading', 'unassigned']);

    proxy.intercept = undefined;
    await expectStoredFiles(server, tenant, [failingFile, ...otherFiles]);
  });

  test('keeps its backlog while its key is revoked', async ({
    server,
    tenant,
    orthanc,
    gateway,
    apiKey,
  }) => {
    await startGateway(gateway);
    await gateway.waitForLog('connected to Sagitta');
    await tenant.admin.api.callRoute(receptionRoutes.revokeApiKey, {
      params: apiKey,
    });
    const { files } = buildStudy(3);
    await storeFiles(orthanc, files);
    await gateway.waitForLog('Sagitta is unavailable', { count: 2 });
    expect(gateway.logLines.join()).toContain(
      'SAGITTA_API_KEY is wrong or revoked',
    );

    await gateway.stopProcess();
    const { secret } = await createTestApiKey(tenant);
    await startGateway(gateway, { SAGITTA_API_KEY: secret });
    await expectCompleteCase(server, tenant, files);
    await expectHeartbeat(tenant, { refusedInstanceCount: 0 });
  });
});
