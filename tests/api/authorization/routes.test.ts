// Calls every defined route as every kind of caller. Each file in expectations/
// exports, by operation id, `expected` statuses and an optional
// `buildInput({ server, tenant })` that creates real records at the first location.
// An optional `prepareSession(server, api)` runs before each call that has a session.
import { allRoutes } from '@sagitta/core/api/routes.ts';
import {
  generateToken,
  hashToken,
} from '@sagitta/server/infrastructure/tokens.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { TEST_PATIENT } from '../../../dev/fixtures/patients.ts';
import { createTestApiKey } from '../../../dev/fixtures/reception.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';
import { ANY_MEMBER } from './outcomes.ts';

const LOCATION_MEMBER_NAMES = ['admin', 'radiologist', 'staff'];
const LINK_NAMES = ['link', 'otherLink'];
const SESSIONLESS_NAMES = ['anonymous', 'apiKey', ...LINK_NAMES];

const expectations = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('./expectations/*.ts', { eager: true, import: 'default' }),
  ),
);

/**
 * Returns the token of a link with the report: to the newest case, which is the
 * input's, or to the oldest. It is inserted directly, so the case may have any status.
 */
async function insertLink(callerName, { server, tenant: { tenantId, admin } }) {
  const token = generateToken();
  await server.ownerDb
    .insertInto('shareLinks')
    .values((eb) => ({
      tenantId,
      caseId: eb
        .selectFrom('cases')
        .select('id')
        .where('tenantId', '=', tenantId)
        .orderBy('createdAt', callerName === 'link' ? 'desc' : 'asc')
        .limit(1),
      tokenHash: hashToken(token),
      includeReport: true,
      createdBy: admin.userId,
      createdAt: server.clock.now(),
      expiresAt: new Date(server.clock.now().getTime() + 3_600_000),
    }))
    .execute();
  return token;
}

/** Returns a client with its own session, and a function that undoes its set-up. */
async function createCaller(callerName, expected, fixtures) {
  const { server, tenant, foreignTenant } = fixtures;
  if (callerName === 'anonymous') return { api: new ApiClient(server.url) };
  if (callerName === 'apiKey') {
    const { secret } = fixtures.apiKey;
    return { api: new ApiClient(server.url, secret, tenant.tenantId) };
  }
  if (LINK_NAMES.includes(callerName)) {
    const token = await insertLink(callerName, fixtures);
    return { api: new ApiClient(server.url, token, tenant.tenantId) };
  }

  const isForeign = ['foreignAdmin', 'nonMember'].includes(callerName);
  const allowedName =
    LOCATION_MEMBER_NAMES.findLast((name) => expected[name] === 200) ?? 'staff';
  const { userId } = isForeign
    ? foreignTenant.admin
    : (tenant[callerName] ?? tenant[allowedName]);
  const { tenantId } = callerName === 'foreignAdmin' ? foreignTenant : tenant;
  const api = new ApiClient(server.url, undefined, tenantId);
  await renewSession(server, { userId, api });

  if (callerName === 'locked') {
    await server.ownerDb
      .updateTable('sessions')
      .set({ locksAt: new Date(0) })
      .where('tokenHash', '=', hashToken(api.token))
      .execute();
  }
  if (callerName !== 'deactivated') return { api };
  const setActive = (active) =>
    server.ownerDb
      .updateTable('memberships')
      .set({ active })
      .where('userId', '=', userId)
      .execute();
  await setActive(false);
  return { api, restoreState: () => setActive(true) };
}

/** What no response to the caller may contain, whatever its status. */
function listSecrets(callerName, { tenantId, location, admin, staff }) {
  if (LOCATION_MEMBER_NAMES.includes(callerName)) return [];
  const patientData = [TEST_PATIENT.lastName, TEST_PATIENT.birthDate];
  const centreData = [...patientData, location.id, staff.userId, staff.email];
  if (callerName === 'otherStaff') return centreData;
  return ['foreignAdmin', 'nonMember', ...SESSIONLESS_NAMES].includes(
    callerName,
  )
    ? [...centreData, tenantId, admin.userId, admin.email]
    : patientData;
}

test('lists every route of core in allRoutes', () => {
  const definedRoutes = Object.values(
    import.meta.glob('../../../core/src/*/{routes,*Routes}.ts', {
      eager: true,
    }),
  )
    .flatMap(Object.values)
    .flatMap(Object.values)
    .filter((route) => route?.method && route.path);
  const listedRoutes = new Set(Object.values(allRoutes));
  expect(new Set(definedRoutes).symmetricDifference(listedRoutes)).toEqual(
    new Set(),
  );
});

test('expects each route to succeed for some caller, which shows that its ids are real', () => {
  const operationIds = Object.keys(expectations).filter(
    (id) => !Object.values(expectations[id].expected).includes(200),
  );
  expect(operationIds).toEqual([]);
});

test('has an expectation for every route, and no other', () => {
  expect(Object.keys(expectations).toSorted()).toEqual(
    Object.keys(allRoutes).toSorted(),
  );
});

test.for(Object.keys(allRoutes))(
  '%s answers each caller as the access rules say',
  async (operationId, { server, tenant }) => {
    const { expected, buildInput, prepareSession } = expectations[operationId];
    const fixtures = {
      server,
      tenant,
      foreignTenant: await createTestTenant(server),
      apiKey: await createTestApiKey(tenant),
    };
    // The case of otherLink.
    await createTestCase(tenant);
    // Refused callers go first and share one input with the first allowed
    // caller, whose success shows that they changed nothing.
    const callerNames = Object.keys(ANY_MEMBER).toSorted(
      (a, b) => expected[b] - expected[a],
    );
    const statuses = {};
    let input;
    for (const callerName of callerNames) {
      input ??= await buildInput?.(fixtures);
      const caller = await createCaller(callerName, expected, fixtures);
      if (!SESSIONLESS_NAMES.includes(callerName))
        await prepareSession?.(server, caller.api);
      const response = await caller.api.fetchRoute(
        allRoutes[operationId],
        input,
      );
      const text = await response.text();
      await caller.restoreState?.();
      expect(response.headers.get('Cache-Control'), callerName).toBe(
        'no-store',
      );
      statuses[callerName] = response.ok ? 200 : response.status;
      for (const secret of listSecrets(callerName, tenant)) {
        expect(text, callerName).not.toContain(secret);
      }
      if (response.ok && allRoutes[operationId].method !== 'GET')
        input = undefined;
    }
    expect(statuses).toEqual(expected);
  },
);
