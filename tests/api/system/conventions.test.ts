import { allRoutes } from '@sagitta/core/api/routes.ts';
import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { domainModules } from '@sagitta/server/domainModules.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { expect, test } from '../../support/apiTest.ts';

const formatRoute = ({ method, path }) => `${method} ${path}`;

test('implements each defined route exactly once', () => {
  const implemented = domainModules
    .flatMap((module) => module.routes)
    .map((handler) => formatRoute(handler.route));
  const defined = new Set(Object.values(allRoutes).map(formatRoute));
  expect(implemented.toSorted()).toEqual([...defined].toSorted());
});

test('reports health', async ({ server }) => {
  const api = new ApiClient(server.url);
  expect(await api.callRoute(systemRoutes.getHealth)).toEqual({ status: 'ok' });
});

test('describes every route in the OpenAPI document', async ({ server }) => {
  const { paths } = await new ApiClient(server.url).callRoute(
    systemRoutes.getOpenApiDocument,
  );
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(operationIds.toSorted()).toEqual(Object.keys(allRoutes).toSorted());
});

test('names each invalid field with a validation code', async ({ tenant }) => {
  const body = { modality: 'XX', bodyPart: '  ', history: 'x'.repeat(10_001) };
  await expect(
    tenant.staff.api.callRoute(caseRoutes.createCase, { body }),
  ).rejects.toMatchObject({
    status: 400,
    fields: {
      modality: 'invalid',
      bodyPart: 'required',
      history: 'too_long:10000',
      patientId: 'required',
    },
  });
});

test.for([
  ['truncated JSON', '{"query":', 400, 'malformed_request'],
  ['a NUL character', '{"query":"a\\u0000"}', 400, 'malformed_request'],
  ['an unreadable cursor', '{"cursor":"x"}', 400, 'malformed_request'],
  [
    'a cursor of the wrong types',
    JSON.stringify({ cursor: btoa('["a","b","c"]') }),
    400,
    'malformed_request',
  ],
  ['an oversized body', `"${'x'.repeat(300_000)}"`, 413, 'body_too_large'],
])('refuses %s', async ([, rawBody, status, code], { tenant }) => {
  await expect(
    tenant.staff.api.callRoute(worklistRoutes.searchCases, { rawBody }),
  ).rejects.toMatchObject({ status, code });
});

test.for(['/s', '/s/', '/s/a/b', '/s/a%'])(
  'answers %s with the page for an unknown link',
  async (path, { server }) => {
    const response = await fetch(server.url + path);
    expect(response.status).toBe(404);
    expect(response.headers.get('Content-Type')).toContain('text/html');
    expect(await response.text()).toContain('data-error-code="link_unknown"');
  },
);

test('answers 404 for an id that is not a UUID', async ({ tenant }) => {
  await expect(
    tenant.staff.api.callRoute(caseRoutes.getCase, { params: { id: '1' } }),
  ).rejects.toMatchObject({ status: 404, code: 'not_found' });
});

test('fails a transaction whose query error was swallowed', async ({
  server,
  tenant,
}) => {
  await expect(
    server.services.database.runInSystemTransaction(tenant.tenantId, ({ db }) =>
      db
        .updateTable('tenants')
        .set({ pendingThresholdHours: -1 })
        .execute()
        .catch(() => undefined),
    ),
  ).rejects.toMatchObject({ code: '25P02' });
});

test('compresses JSON only for a client that accepts gzip', async ({
  tenant,
}) => {
  await Promise.all([createTestCase(tenant), createTestCase(tenant)]);
  for (const [accepted, expected] of [
    ['gzip, br', 'gzip'],
    ['identity', null],
  ]) {
    const response = await tenant.admin.api.fetchRoute(
      worklistRoutes.searchCases,
      {
        body: { statuses: ['uploading'] },
        headers: { 'Accept-Encoding': accepted },
      },
    );
    expect(response.headers.get('Content-Encoding')).toBe(expected);
    expect(response.headers.get('Content-Type')).toBe(
      'application/json; charset=utf-8',
    );
    expect((await response.json()).items).toHaveLength(2);
  }
});
