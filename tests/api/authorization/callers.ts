// Shared with the routes benchmark, so no expectation may import Vitest.
import { globSync } from 'node:fs';
import {
  generateToken,
  hashToken,
} from '@sagitta/server/infrastructure/tokens.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';

export const LOCATION_MEMBER_NAMES = ['admin', 'radiologist', 'staff'];
const LINK_NAMES = ['link', 'otherLink'];
export const SESSIONLESS_NAMES = ['anonymous', 'apiKey', ...LINK_NAMES];

export const expectations = {};
for (const path of globSync(`${import.meta.dirname}/expectations/*.ts`)) {
  Object.assign(expectations, (await import(path)).default);
}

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
export async function createCaller(
  callerName,
  { expected, prepareSession },
  fixtures,
) {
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
  await prepareSession?.(server, api);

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
