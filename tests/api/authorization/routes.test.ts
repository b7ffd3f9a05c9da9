// Calls every defined route as every kind of caller. Each file in expectations/
// exports, by operation id, `expected` statuses and an optional
// `buildInput({ server, tenant })` that creates real records at the first location.
// An optional `prepareSession(server, api)` runs before each call that has a session.
import { allRoutes } from '@sagitta/core/api/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { TEST_PATIENT } from '../../../dev/fixtures/patients.ts';
import { createTestApiKey } from '../../../dev/fixtures/reception.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import {
  createCaller,
  expectations,
  LOCATION_MEMBER_NAMES,
  SESSIONLESS_NAMES,
} from './callers.ts';
import { ANY_MEMBER } from './outcomes.ts';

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
    const expectation = expectations[operationId];
    const { expected, buildInput } = expectation;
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
      const caller = await createCaller(callerName, expectation, fixtures);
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
