import { readdir, readFile } from 'node:fs/promises';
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
  getUploadHash,
  hashFile,
  listCases,
  listCaseStatuses,
  startGateway,
  test,
} from './support/gatewayTest.ts';

const buildStudyWithPriority = (sliceCount, RequestedProcedurePriority) =>
  buildStudy(sliceCount, { attributes: { RequestedProcedurePriority } });

/** The first file states more rows than its pixel data has, which the server refuses. */
const buildStudyWithInvalidFile = () =>
  buildStudy(4, { attributes: (index) => (index === 0 ? { Rows: 640 } : {}) });

describe.skipIf(!hasOrthanc())('the gateway', () => {
  test('forwards and completes a new study, and deletes nothing', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    await startGateway(gateway);
    const { files } = buildStudy(10);
    await storeFiles(orthanc, files);

    await expectCompleteCase(server, tenant, files);
    await expectHeartbeat(tenant, {
      status: 'online',
      refusedInstanceCount: 0,
    });
    expect(proxy.listUploads().map(({ headers }) => headers)).toMatchObject(
      files.map(() => ({ 'content-encoding': 'gzip' })),
    );
    expect(await callOrthanc(orthanc, '/instances')).toHaveLength(10);
  });

  test('streams a file that is too large to buffer', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    await startGateway(gateway);
    const { files } = buildStudy(1, { rows: 2200, columns: 2200 });
    await storeFiles(orthanc, files);
    await expectCompleteCase(server, tenant, files);
  });

  test('forwards a study older than its first start only with FORWARD_SINCE, and only once', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const [oldFiles, newFiles, lastFiles] = [2, 2, 1].map(
      (count) => buildStudy(count).files,
    );
    await storeFiles(orthanc, oldFiles);
    await startGateway(gateway);
    await storeFiles(orthanc, newFiles);
    await expectCompleteCase(server, tenant, newFiles);

    await gateway.stopProcess();
    const count = gateway.listLogEntries('study completed').length + 2;
    await startGateway(gateway, { FORWARD_SINCE: '2020-01-01' });
    await gateway.waitForLog('study completed', { count });
    await expectStoredFiles(server, tenant, [...oldFiles, ...newFiles]);

    await gateway.stopProcess();
    proxy.requests = [];
    await startGateway(gateway);
    await storeFiles(orthanc, lastFiles);
    await expectStoredFiles(server, tenant, [
      ...oldFiles,
      ...newFiles,
      ...lastFiles,
    ]);
    expect(proxy.listUploads()).toHaveLength(1);
  });

  test('forwards the whole of a study that was arriving at its first start', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    const { files } = buildStudy(5);
    await storeFiles(orthanc, files.slice(0, 3));
    await startGateway(gateway);
    await storeFiles(orthanc, files.slice(3));
    await expectCompleteCase(server, tenant, files);
  });

  test('reopens a completed study for a late instance', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    await startGateway(gateway);
    const { files } = buildStudy(4);
    await storeFiles(orthanc, files.slice(0, 3));
    await expectCompleteCase(server, tenant, files.slice(0, 3));
    const [{ studyRevision }] = await listCases(tenant);
    const count = gateway.listLogEntries('study completed').length + 1;

    await storeFiles(orthanc, files.slice(3));
    await gateway.waitForLog('study completed', { count });
    await expectCompleteCase(server, tenant, files);
    expect(proxy.listUploads()).toHaveLength(4);
    await expect
      .poll(async () => (await listCases(tenant))[0].studyRevision)
      .toBeGreaterThan(studyRevision);
  });

  test('completes a study that Orthanc splits by PatientID only with all its parts', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const { files } = buildStudy(2, {
      attributes: (index) => (index === 0 ? { PatientID: '' } : {}),
    });
    const instances = await storeFiles(orthanc, files);
    expect(instances[0].ParentStudy).not.toBe(instances[1].ParentStudy);
    const release = proxy.holdUploads(
      (request) => getUploadHash(request) === hashFile(files[1]),
    );
    await startGateway(gateway, {
      FORWARD_SINCE: '2020-01-01',
      ORTHANC_STABLE_AGE_SECONDS: '1',
    });
    await expect
      .poll(() => callOrthanc(orthanc, `/studies/${instances[0].ParentStudy}`))
      .toMatchObject({ IsStable: true });
    proxy.requests = [];
    await expect
      .poll(
        () =>
          proxy.requests.filter(
            ({ url }) => url === '/gateway/missing-instances',
          ).length,
      )
      .toBeGreaterThan(1);
    expect(await listCaseStatuses(tenant)).toEqual(['uploading']);

    release();
    await expectCompleteCase(server, tenant, files);
  });

  test('sends a backlog by priority, then oldest first', async ({
    orthanc,
    proxy,
    gateway,
  }) => {
    // A study fills all connections, so the order of requests is exact.
    const [older, urgent, newer, stat] = ['', 'HIGH', 'ROUTINE', 'STAT'].map(
      (code) => buildStudyWithPriority(MAX_ACTIVE_TASKS, code).files,
    );
    await storeFiles(orthanc, [older, urgent, newer, stat].flat());
    proxy.intercept = (_, response) => response.writeHead(503).end();
    await startGateway(gateway, { FORWARD_SINCE: '2020-01-01' });

    let releasePrevious;
    for (const files of [stat, urgent, older, newer]) {
      proxy.requests = [];
      const release = proxy.holdUploads(() => true);
      releasePrevious?.();
      releasePrevious = release;
      await expect
        .poll(() => proxy.listUploads().map(getUploadHash).sort())
        .toEqual(files.map(hashFile).sort());
    }
  });

  test('completes a STAT study while a routine study occupies every connection', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const routineFiles = buildStudy(20).files;
    const routineHashes = routineFiles.map(hashFile);
    const release = proxy.holdUploads((request) =>
      routineHashes.includes(getUploadHash(request)),
    );
    await startGateway(gateway);
    await storeFiles(orthanc, routineFiles);
    await expect.poll(proxy.listUploads).toHaveLength(MAX_ACTIVE_TASKS);

    const statFiles = buildStudy(10, {
      attributes: {
        RequestAttributesSequence: [{ RequestedProcedurePriority: 'STAT' }],
      },
    }).files;
    await storeFiles(orthanc, statFiles);
    await expectStoredFiles(server, tenant, statFiles);
    await expect
      .poll(() => listCases(tenant))
      .toMatchObject([{ priority: 'stat', status: 'unassigned' }]);
    await expectHeartbeat(tenant, {
      backlogStudyCount: 1,
      backlogInstanceCount: 20,
    });

    release();
    await expectStoredFiles(server, tenant, [...routineFiles, ...statFiles]);
  });

  test('reports a refused file, and completes its study with the file listed as missing', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    await startGateway(gateway);
    const { files } = buildStudyWithInvalidFile();
    const [{ ID }] = await storeFiles(orthanc, files);

    await expectCompleteCase(server, tenant, files.slice(1));
    expect(proxy.listUploads()).toHaveLength(files.length);
    const reason = 'dicom_dimensions_mismatch';
    expect(gateway.listLogEntries('instance refused')).toMatchObject([
      { instanceId: ID, reason },
    ]);
    const [params] = await listCases(tenant);
    expect(
      await tenant.staff.api.callRoute(uploadRoutes.getCaseFiles, { params }),
    ).toMatchObject({ missingFileCount: 1, problems: [{ reason }] });

    await gateway.stopProcess();
    await orthanc.stopProcess('SIGKILL');
    await gateway.startProcess();
    await expectHeartbeat(tenant, {
      status: 'orthanc_unreachable',
      refusedInstanceCount: 1,
      recentRefusals: [{ orthancId: ID, reason }],
    });
  });

  test('accepts a study that is sent again, and reports an instance overwritten with other pixels', async ({
    server,
    tenant,
    orthanc,
    gateway,
  }) => {
    await startGateway(gateway);
    const { files } = buildStudy(2);
    await storeFiles(orthanc, files);
    await expectCompleteCase(server, tenant, files);

    const alteredBytes = Buffer.from(files[1].bytes);
    alteredBytes[alteredBytes.length - 2] ^= 1;
    const [, { ID }] = await storeFiles(orthanc, [files[0], alteredBytes]);
    await expectHeartbeat(tenant, {
      recentRefusals: [{ orthancId: ID, reason: 'instance_conflict' }],
    });
    await expectCompleteCase(server, tenant, files);
  });

  test('with DELETE_AFTER_FORWARDING, deletes only the confirmed instances of a completed study', async ({
    server,
    tenant,
    orthanc,
    proxy,
    gateway,
  }) => {
    const { files } = buildStudyWithInvalidFile();
    const [{ ID }] = await storeFiles(orthanc, files);
    const release = proxy.holdUploads(
      (request) => getUploadHash(request) === hashFile(files[3]),
    );
    await startGateway(gateway, {
      DELETE_AFTER_FORWARDING: 'true',
      FORWARD_SINCE: '2020-01-01',
    });
    await gateway.waitForLog('instance forwarded', { count: 2 });
    expect(await listCaseStatuses(tenant)).toEqual(['uploading']);
    expect(await callOrthanc(orthanc, '/instances')).toHaveLength(4);

    release();
    await expectCompleteCase(server, tenant, files.slice(1));
    await expect.poll(() => callOrthanc(orthanc, '/instances')).toEqual([ID]);
  });

  test('keeps patient data and its key out of its log and state', async ({
    orthanc,
    proxy,
    gateway,
    apiKey,
  }) => {
    const attributes = {
      PatientName: 'Kowalczyk^Zofia',
      PatientID: 'PID-778899',
      AccessionNumber: 'ACC-445566',
    };
    const { files, studyInstanceUid } = buildStudy(3, {
      attributes: (index) => ({ ...attributes, Rows: index ? 64 : 640 }),
    });
    proxy.intercept = (request, response) => {
      if (getUploadHash(request) !== hashFile(files[2])) return;
      const error = { code: 'internal_error', message: 'Kowalczyk' };
      response.writeHead(500).end(JSON.stringify({ error }));
    };
    await startGateway(gateway);
    await storeFiles(orthanc, files);
    for (const message of [
      'instance refused',
      'instance forwarded',
      'transfer failed',
    ]) {
      await gateway.waitForLog(message);
    }
    await gateway.stopProcess();

    const directory = path.join(gateway.directory.path, 'state');
    const names = await readdir(directory, { recursive: true });
    const contents = await Array.fromAsync(
      names.filter((name) => name !== 'studies'),
      (name) => readFile(path.join(directory, name), 'utf8'),
    );
    expect(contents).toHaveLength(5);
    const text = [...names, ...contents, ...gateway.logLines].join('\n');
    const secrets = [
      ...Object.values(attributes).flatMap((value) => value.split('^')),
      ...files.map((file) => file.sopInstanceUid),
      studyInstanceUid,
      apiKey.secret,
    ];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});
