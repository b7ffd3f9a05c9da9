import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { createServer } from '@sagitta/server/createServer.ts';
import { connectToDatabase } from '@sagitta/server/infrastructure/database/connectToDatabase.ts';
import { migrateDatabase } from '@sagitta/server/infrastructure/database/migrateDatabase.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { UNREAD_STAT_QUERY } from '@sagitta/server/system/collectBacklogMetrics.ts';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTemporaryDatabase } from '../../../dev/database/databases.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';
import { connectSocket } from '../../support/sockets.ts';

/** Returns each sample's value by its name and labels. */
async function scrapeMetrics({ metricsUrl }) {
  const body = await (await fetch(`${metricsUrl}/metrics`)).text();
  return Object.fromEntries(
    body
      .matchAll(/^(\w.*) (\S+)$/gm)
      .map(([, name, value]) => [name, Number(value)]),
  );
}

async function getStatuses(url) {
  const responses = await Promise.all(
    ['/health', '/health/live', '/health/ready'].map((path) =>
      fetch(url + path),
    ),
  );
  return responses.map(({ status }) => status);
}

test('leaves jobs to a worker, which serves metrics and probes but no API', async () => {
  await using server = await startTestServer({
    settings: { PROCESS_ROLE: 'api', METRICS_PORT: '0' },
  });
  await uploadTestStudy(await createTestTenant(server));
  const dueJobs = 'sagitta_jobs{task="analyze_case",state="due"}';
  const jobAge = 'sagitta_oldest_due_job_age_seconds{task="analyze_case"}';
  await expect
    .poll(() => scrapeMetrics(server))
    .toMatchObject({ [dueJobs]: 1 });
  expect((await scrapeMetrics(server))[jobAge]).toBeGreaterThan(0);

  await using resources = new AsyncDisposableStack();
  const worker = await createServer(
    { ...server.services.config, PROCESS_ROLE: 'worker' },
    server.services,
  );
  resources.defer(worker.closeServer);
  expect(worker.url).toBeUndefined();
  await waitForJobs(server);
  expect(await scrapeMetrics(worker)).toMatchObject({
    [dueJobs]: 0,
    [jobAge]: 0,
    sagitta_database_up: 1,
    sagitta_database_pool_max_connections: 6,
    nodejs_eventloop_lag_p99_seconds: expect.any(Number),
  });
  expect(await getStatuses(worker.metricsUrl)).toEqual([200, 200, 200]);
});

test('measures requests, sockets and the unread STAT cases of all tenants', async () => {
  await using server = await startTestServer({
    settings: { METRICS_PORT: '0' },
  });
  const tenants = [
    await createTestTenant(server),
    await createTestTenant(server),
  ];
  for (const [tenant, priority, status, ageHours] of [
    [tenants[0], 'stat', 'unassigned', 1],
    [tenants[1], 'stat', 'in_progress', 2],
    [tenants[0], 'stat', 'preliminary', 3],
    [tenants[0], 'stat', 'cancelled', 4],
    [tenants[0], 'urgent', 'unassigned', 5],
  ]) {
    const { id } = await createTestCase(tenant, { priority });
    const uploadedAt = new Date(server.clock.now() - ageHours * HOUR_MS);
    await setCaseColumns(server, id, { status, uploadedAt });
  }
  await connectSocket(tenants[0].staff.api);
  await fetch(`${server.url}/s/secret-token`);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);

  const samples = await scrapeMetrics(server);
  expect(samples).toMatchObject({
    'sagitta_http_request_duration_seconds_count{route="POST /cases",status="200"}': 5,
    'sagitta_http_request_duration_seconds_count{route="GET /s/:token",status="404"}': 1,
    sagitta_sockets: 1,
    sagitta_unread_stat_cases: 2,
  });
  expect(
    samples.sagitta_oldest_unread_stat_case_age_seconds / 3600,
  ).toBeCloseTo(2, 1);

  const plan = await server.ownerDb.transaction().execute(async (db) => {
    await sql`SET LOCAL enable_seqscan = off`.execute(db);
    return sql.raw(`EXPLAIN ${UNREAD_STAT_QUERY}`).execute(db);
  });
  expect(JSON.stringify(plan.rows)).toContain('cases_unread_stat');
});

test('stays ready without the blob store, and logs the failure with the request id', async () => {
  const entries = [];
  const logger = createLogger('info', {
    write: (line) => entries.push(JSON.parse(line)),
  });
  await using server = await startTestServer({ adapters: { logger } });
  vi.spyOn(server.blobStore, 'checkHealth').mockRejectedValue(
    new Error('failed'),
  );
  expect(await getStatuses(server.url)).toEqual([503, 200, 200]);

  const requestId = (await fetch(`${server.url}/health`)).headers.get(
    'X-Request-Id',
  );
  await expect
    .poll(() => entries.filter((entry) => entry.requestId === requestId))
    .toMatchObject([
      { msg: 'health check failed', dependency: 'blob store' },
      {
        msg: 'request',
        route: 'GET /health',
        status: 503,
        errorCode: 'service_unavailable',
      },
    ]);
});

/** Sends half of a file, once the server has taken the request. */
async function startUpload(server, tenant) {
  const { id } = await createTestCase(tenant);
  const { bytes } = buildTestStudy().files[0];
  const request = http.request(`${server.url}/cases/${id}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${tenant.staff.api.token}`,
      'X-Tenant-Id': tenant.tenantId,
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  request.write(bytes.subarray(0, 200));
  return { request, remainingBytes: bytes.subarray(200) };
}

test('fails readiness, closes sockets and finishes an upload when it shuts down', async () => {
  await using server = await startTestServer({
    settings: { METRICS_PORT: '0', SHUTDOWN_TIMEOUT_SECONDS: '100' },
  });
  const tenant = await createTestTenant(server);
  const { socket } = await connectSocket(tenant.staff.api);
  const { request, remainingBytes } = await startUpload(server, tenant);

  const restarted = server.restartServer();
  // After this reason, a Socket.IO client reconnects by itself.
  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
  expect(await getStatuses(server.metricsUrl)).toEqual([200, 200, 503]);
  const [response] = await once(request.end(remainingBytes), 'response');
  expect(response.headers.connection).toBe('close');
  expect(JSON.parse(await text(response))).toMatchObject({
    uploadStatus: 'stored',
  });
  await restarted;
  expect(
    await server.ownerDb.selectFrom('instances').select('id').execute(),
  ).toHaveLength(1);
});

test('aborts a request that outlasts SHUTDOWN_TIMEOUT_SECONDS', async () => {
  await using server = await startTestServer({
    settings: { SHUTDOWN_TIMEOUT_SECONDS: '1', LOG_LEVEL: 'error' },
  });
  const { request } = await startUpload(server, await createTestTenant(server));
  const [[error]] = await Promise.all([
    once(request, 'error'),
    server.closeServer(),
  ]);
  expect(error.code).toBe('ECONNRESET');
});

test('applies each migration once when processes start together, and refuses a newer schema', async () => {
  await using database = await createTemporaryDatabase();
  const appliedNames = [];
  const logger = createLogger('info', {
    write: (line) => appliedNames.push(`${JSON.parse(line).name}.sql`),
  });
  await Promise.all(
    Array.from({ length: 4 }, () => migrateDatabase(database.url, logger)),
  );
  expect(appliedNames).toEqual(
    await readdir(new URL('../../../server/migrations', import.meta.url)),
  );

  const client = await connectToDatabase(database.url);
  await client.query(
    "INSERT INTO migrations (name, run_on) VALUES ('9999_future', now())",
  );
  await client.end();
  await expect(migrateDatabase(database.url, logger)).rejects.toThrow(
    'newer version of Sagitta (9999_future)',
  );
});
