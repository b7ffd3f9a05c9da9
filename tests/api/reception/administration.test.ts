import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import { allRoutes } from '@sagitta/core/api/routes.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { runCheckIfDue } from '@sagitta/server/infrastructure/jobs/scheduler.ts';
import { gatewayOutageCheck } from '@sagitta/server/reception/administration/gateways.ts';
import { expect } from 'vitest';
import { ApiClient } from '../../../dev/ApiClient.ts';
import {
  buildMultipartBody,
  forwardStudy,
  sendHeartbeat,
  storeFiles,
  STOW_CONTENT_TYPE,
} from '../../../dev/fixtures/reception.ts';
import { connectSocket } from '../../support/sockets.ts';
import { advanceTime, buildStudy, test } from './receptionTest.ts';

async function getReception({ admin, location }) {
  const { locations } = await admin.api.callRoute(
    receptionRoutes.listLocationReceptions,
  );
  return locations.find(({ locationId }) => locationId === location.id);
}

function revokeApiKey({ admin }, { id }) {
  return admin.api.callRoute(receptionRoutes.revokeApiKey, { params: { id } });
}

test('shows a secret once, stores only its hash, and audits the key by name', async ({
  server,
  tenant,
  apiKey,
}) => {
  expect((await getReception(tenant)).apiKeys).toEqual([
    {
      id: apiKey.id,
      name: 'CT room',
      prefix: apiKey.secret.slice(0, 10),
      createdAt: apiKey.createdAt,
      lastUsedAt: null,
      gateway: null,
    },
  ]);
  await forwardStudy(apiKey, buildStudy());
  expect((await getReception(tenant)).apiKeys).toMatchObject([
    { lastUsedAt: expect.any(String) },
  ]);

  await revokeApiKey(tenant, apiKey);
  await revokeApiKey(tenant, apiKey);
  expect((await storeFiles(apiKey, buildStudy().files)).status).toBe(401);
  expect((await getReception(tenant)).apiKeys).toEqual([]);

  const { items } = await tenant.admin.api.callRoute(
    auditRoutes.searchAuditEvents,
    { body: {} },
  );
  expect(
    items.filter(({ entityName }) => entityName === 'CT room'),
  ).toMatchObject([
    { action: 'api_key_revoked', userId: tenant.admin.userId },
    {
      action: 'study_received',
      userId: null,
      patient: { lastName: 'Lindqvist' },
    },
    { action: 'api_key_created', userId: tenant.admin.userId },
  ]);
  const rows = await server.ownerDb.selectFrom('apiKeys').selectAll().execute();
  expect(
    rows.flatMap(Object.values).join() + JSON.stringify(items),
  ).not.toContain(apiKey.secret.slice(10));
});

test('takes the key as a Basic password, and challenges a request without one', async ({
  server,
  apiKey,
}) => {
  const postStudy = (headers) =>
    new ApiClient(server.url).fetchRoute(receptionRoutes.storeInstances, {
      headers: { 'Content-Type': STOW_CONTENT_TYPE, ...headers },
      rawBody: buildMultipartBody(buildStudy().files),
    });
  const challenge = await postStudy();
  expect(challenge.status).toBe(401);
  expect(challenge.headers.get('WWW-Authenticate')).toContain('Basic realm=');
  expect(
    (
      await postStudy({
        Authorization: `Basic ${btoa(`pacs:${apiKey.prefix}`)}`,
      })
    ).status,
  ).toBe(401);
  expect(
    (
      await postStudy({
        Authorization: `Basic ${btoa(`pacs:${apiKey.secret}`)}`,
      })
    ).status,
  ).toBe(200);
});

test('opens no other route and no socket to a key', async ({
  server,
  tenant,
  apiKey,
}) => {
  const api = new ApiClient(server.url, apiKey.secret, tenant.tenantId);
  const params = new Proxy({}, { get: () => tenant.location.id });
  for (const route of Object.values(allRoutes)) {
    if (['public', 'apiKey'].includes(route.access)) continue;
    const response = await api.fetchRoute(route, { params });
    expect(response.status, route.path).toBe(
      route.access === 'link' ? 404 : 401,
    );
  }
  await expect(connectSocket(api)).rejects.toThrow('unauthenticated');
});

test("saves a location's receiver, and refuses a stale edit and a repeated AE title", async ({
  tenant,
}) => {
  const updateReceiver = (body) =>
    tenant.admin.api.callRoute(receptionRoutes.updateReceiver, {
      params: tenant.location,
      body,
    });
  const { receiver } = await getReception(tenant);
  expect(receiver).toEqual({
    aeTitle: 'SAGITTA',
    port: 4242,
    scanners: [],
    revision: 0,
  });
  const scanners = [{ aeTitle: 'CT1', host: '192.0.2.10' }];
  await updateReceiver({ ...receiver, port: 104, scanners });

  await expect(updateReceiver(receiver)).rejects.toMatchObject({
    code: 'revision_conflict',
  });
  await expect(
    updateReceiver({
      ...receiver,
      scanners: [...scanners, { aeTitle: 'ct1', host: 'ct.local' }],
    }),
  ).rejects.toMatchObject({
    fields: {
      'scanners.1.aeTitle': 'duplicate_ae_title',
      'scanners.1.host': 'invalid_host',
    },
  });
  expect((await getReception(tenant)).receiver).toEqual({
    aeTitle: 'SAGITTA',
    port: 104,
    scanners,
    revision: 1,
  });
});

test('alerts the admins once per outage of a gateway, until its key is revoked', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const getGateway = async () =>
    (await getReception(tenant)).apiKeys[0].gateway;
  const countMails = () =>
    server.mailer.messages.filter(
      ({ to, subject }) =>
        to === tenant.admin.email && subject.includes('gateway'),
    ).length;
  await sendHeartbeat(apiKey, { backlogInstanceCount: 40 });
  await advanceTime(server, tenant, 240);
  expect(await getGateway()).toMatchObject({
    status: 'online',
    backlogInstanceCount: 40,
  });
  expect(countMails()).toBe(0);

  await advanceTime(server, tenant, 61);
  await advanceTime(server, tenant, 600);
  expect(await getGateway()).toMatchObject({ status: 'offline' });
  expect(await staffClient.listNotifications(tenant.admin)).toMatchObject([
    {
      kind: 'gateway_offline',
      locationName: tenant.location.name,
      caseId: null,
    },
  ]);
  expect(countMails()).toBe(1);

  await sendHeartbeat(apiKey, { isOrthancReachable: false });
  expect(await getGateway()).toMatchObject({ status: 'orthanc_unreachable' });
  await sendHeartbeat(apiKey);
  await advanceTime(server, tenant, 301);
  expect(countMails()).toBe(2);

  await sendHeartbeat(apiKey);
  await revokeApiKey(tenant, apiKey);
  await advanceTime(server, tenant, 301);
  expect(countMails()).toBe(2);
});

test('alerts the admins to each failure that a gateway has reported for 5 minutes', async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  const listSubjects = () =>
    server.mailer.messages
      .filter(({ to }) => to === tenant.admin.email)
      .flatMap(({ subject }) => /gateway (.*) \(/.exec(subject)?.[1] ?? []);
  async function reportFor(seconds, heartbeat) {
    await sendHeartbeat(apiKey, heartbeat);
    await advanceTime(server, tenant, seconds);
  }
  const unreachable = { isOrthancReachable: false };
  await reportFor(240, unreachable);
  await reportFor(30, {});
  await reportFor(240, unreachable);
  expect(listSubjects()).toEqual([]);

  await reportFor(61, { hasStalledStudy: true });
  await reportFor(61, { hasStalledStudy: true });
  expect((await getReception(tenant)).apiKeys[0].gateway.status).toBe(
    'stalled',
  );
  expect(await staffClient.listNotifications(tenant.admin)).toMatchObject([
    { kind: 'gateway_stalled', locationName: tenant.location.name },
  ]);
  await reportFor(61, unreachable);
  await reportFor(301, unreachable);
  expect(listSubjects()).toEqual([
    'is offline',
    'can’t forward studies',
    'can’t forward studies',
  ]);
});

test("does not take the server's own downtime for a gateway's outage", async ({
  server,
  tenant,
  apiKey,
  staffClient,
}) => {
  await sendHeartbeat(apiKey);
  server.clock.advanceClock(301_000);
  const services = {
    ...server.services,
    startedAt: server.clock.now().toISOString(),
  };
  await runCheckIfDue(services, gatewayOutageCheck);
  expect(await staffClient.listNotifications(tenant.admin)).toEqual([]);

  server.clock.advanceClock(301_000);
  await runCheckIfDue(services, gatewayOutageCheck);
  expect(await staffClient.listNotifications(tenant.admin)).toMatchObject([
    { kind: 'gateway_offline' },
  ]);
});

test('alerts the admins to a study of which every file was refused', async ({
  tenant,
  apiKey,
  staffClient,
}) => {
  const completeStudy = ({ studyInstanceUid, files }) =>
    apiKey.api.callRoute(receptionRoutes.completeReceivedStudy, {
      body: {
        studyInstanceUid,
        sopInstanceUids: files.map((file) => file.sopInstanceUid),
        refusedInstances: [
          { sopInstanceUid: '1.2.3', reason: 'dicom_invalid' },
        ],
      },
    });
  const study = buildStudy();
  await storeFiles(apiKey, study.files);
  await completeStudy(study);
  expect(await staffClient.listNotifications(tenant.admin)).toEqual([]);

  await completeStudy({ studyInstanceUid: '1.2', files: [] });
  expect(await staffClient.listNotifications(tenant.admin)).toMatchObject([
    { kind: 'study_refused', locationName: tenant.location.name },
  ]);
});
