import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import { allRoutes } from '@sagitta/core/api/routes.ts';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestApiKey } from '../../../dev/fixtures/reception.ts';
import { createTestLink } from '../../../dev/fixtures/sharing.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';
import { sendPartialRequest } from './sendPartialRequest.ts';

const routes = Object.entries(allRoutes);
const CLIENT_EVENT_NAMES = ['join', 'leave'];

function buildParams({ params }, id = crypto.randomUUID()) {
  return Object.fromEntries(
    Object.keys(params?.shape ?? {}).map((name) => [name, id]),
  );
}

/** Returns a function that picks a client who may call a route. */
async function createClients(tenant) {
  const { admin, radiologist } = tenant;
  const callers = {
    link: await createTestLink(admin, (await uploadTestStudy(tenant)).id),
    apiKey: await createTestApiKey(tenant),
    public: admin,
    session: admin,
  };
  return ({ access }) =>
    (
      callers[access] ??
      (hasPermission({ role: 'admin' }, access) ? admin : radiologist)
    ).api;
}

test('refuses an oversized body on every route, without waiting for it', async ({
  server,
  tenant,
}) => {
  const getClient = await createClients(tenant);
  const { id } = await createTestCase(tenant);
  const firstBytes = buildTestStudy().files[0].bytes;
  for (const [routeName, route] of routes) {
    // Past a case's 2 GiB. Only a scanner may send several studies at once.
    const gibibytes = route.access === 'apiKey' ? 17 : 3;
    const { status, body } = await sendPartialRequest(
      server.url + buildRoutePath(route, { params: buildParams(route, id) }),
      {
        method: route.method,
        firstBytes,
        headers: {
          Authorization: `Bearer ${getClient(route).token}`,
          'X-Tenant-Id': tenant.tenantId,
          'Content-Length': route.bodyContentType
            ? gibibytes * 1024 ** 3
            : 32 * 1024 ** 2,
        },
      },
    );
    expect.soft(status, `${routeName}: ${body}`).toBe(413);
  }
});

test('refuses deep nesting, and a body that inflates past its limit, on every JSON route', async ({
  tenant,
}) => {
  const getClient = await createClients(tenant);
  const inputs = {
    body_too_deep: { rawBody: '{"a":['.repeat(30_000) + ']}'.repeat(30_000) },
    body_too_large: {
      rawBody: gzipSync(Buffer.alloc(32 * 1024 ** 2, ' ')),
      headers: { 'Content-Encoding': 'gzip' },
    },
  };
  for (const [routeName, route] of routes.filter(([, { body }]) => body)) {
    for (const [code, input] of Object.entries(inputs)) {
      await expect
        .soft(
          getClient(route).callRoute(route, {
            ...input,
            params: buildParams(route),
          }),
          routeName,
        )
        .rejects.toMatchObject({ status: 413, code });
    }
  }
});

test.for([
  [32, 200],
  [33, 413],
])(
  'answers nesting of %i levels with %i',
  async ([depth, status], { tenant }) => {
    const rawBody = '{"a":'.repeat(depth) + '1' + '}'.repeat(depth);
    const response = await tenant.staff.api.fetchRoute(allRoutes.searchCases, {
      rawBody,
    });
    expect(response.status).toBe(status);
  },
);

const RATE_LIMIT = 40;

const limitedTest = test.extend({
  server: [
    async ({}, use) => {
      await using server = await startTestServer({
        settings: {
          TRUSTED_PROXIES: 'loopback',
          RATE_LIMIT_PER_MINUTE: `${RATE_LIMIT}`,
          BULK_RATE_LIMIT_PER_MINUTE: `${2 * RATE_LIMIT}`,
        },
      });
      await use(server);
    },
    { scope: 'file' },
  ],
});

/** Repeats the request until it gets 429, and counts the others. */
async function exhaustLimit(api, route, buildHeaders) {
  for (let count = 0; count <= 4 * RATE_LIMIT; count++) {
    const response = await api.fetchRoute(route, {
      params: buildParams(route),
      headers: buildHeaders(),
    });
    const text = await response.text();
    if (response.status === 429)
      return { count, response, error: JSON.parse(text).error };
  }
}

limitedTest(
  'limits the rate of every route, also with invented tokens',
  async ({ server }) => {
    const api = new ApiClient(server.url);
    for (const [routeName, route] of routes) {
      const refusal = await exhaustLimit(api, route, () => ({
        'X-Forwarded-For': '192.0.2.1',
        Authorization: `Bearer ${crypto.randomUUID()}`,
      }));
      expect(refusal?.error.code, routeName).toBe('rate_limited');
      const { retryAfterSeconds } = refusal.error.details;
      expect(retryAfterSeconds).toBeLessThanOrEqual(60);
      expect(refusal.response.headers.get('Retry-After')).toBe(
        `${retryAfterSeconds}`,
      );
    }
  },
);

limitedTest(
  'counts each session apart from its network and from its frames',
  async ({ server, tenant }) => {
    const headers = { 'X-Forwarded-For': '192.0.2.2' };
    const countRequests = async (api, route) =>
      (await exhaustLimit(api, route, () => headers)).count;
    const { getProfile, getFrame, getReadiness } = allRoutes;
    for (const { api } of [tenant.staff, tenant.radiologist])
      await api.callRoute(getProfile);
    const anonymousApi = new ApiClient(server.url);
    expect(await countRequests(anonymousApi, getProfile)).toBe(RATE_LIMIT);
    expect(await countRequests(tenant.staff.api, getProfile)).toBe(RATE_LIMIT);
    expect(await countRequests(tenant.radiologist.api, getProfile)).toBe(
      RATE_LIMIT,
    );
    expect(await countRequests(tenant.radiologist.api, getFrame)).toBe(
      2 * RATE_LIMIT,
    );
    await anonymousApi.callRoute(getReadiness, { headers });
  },
);

limitedTest.for(CLIENT_EVENT_NAMES)(
  'closes a socket that sends %s too often, and says why',
  async (eventName, { tenant }) => {
    const { socket, events } = await connectSocket(tenant.staff.api);
    for (let count = 0; count <= RATE_LIMIT; count++)
      socket.emit(eventName, 'x');
    await once(socket, 'disconnect');
    expect(events).toContainEqual([
      'socket:rateLimited',
      { retryAfterSeconds: expect.any(Number) },
    ]);
    await expect(connectSocket(tenant.staff.api)).rejects.toThrow(
      'rate_limited',
    );
  },
);

test.for(CLIENT_EVENT_NAMES)(
  'ignores a deeply nested %s, and closes the socket on an oversized one',
  async (eventName, { tenant }) => {
    const { socket } = await connectSocket(tenant.staff.api);
    socket.io.engine.write(
      `2["${eventName}",${'['.repeat(2000)}${']'.repeat(2000)}]`,
    );
    expect(await socket.emitWithAck('join', 'x')).toBe(false);
    socket.emit(eventName, 'x'.repeat(4096));
    const [, { context }] = await once(socket, 'disconnect');
    // Message Too Big (RFC 6455 7.4.1)
    expect(context.code).toBe(1009);
  },
);
