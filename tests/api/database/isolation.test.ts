// Runs an unfiltered SELECT on every table, with the demo and a second tenant in
// the database. Whose a row is follows from its columns, not from the policies.
import { Database } from '@sagitta/server/infrastructure/database/Database.ts';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import {
  createOrdinaryOwner,
  isSuperuser,
} from '../../../dev/database/createOrdinaryOwner.ts';
import { replaceDatabaseName } from '../../../dev/database/databases.ts';
import { seedDemo } from '../../../dev/demo/seedDemo.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  changeMembership,
  createTestInvitation,
  createTestMember,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';

const { DATABASE_URL } = parseDevConfig();

/** Selects every column that the current role may read, from `users` and each table with tenant data. */
async function selectAllRows({ db }) {
  const { rows: tables } = await sql`
    SELECT relname AS name, string_agg(quote_ident(attname), ', ') AS columns
    FROM pg_class c JOIN pg_attribute ON attrelid = c.oid AND attnum > 0
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
      AND has_column_privilege(c.oid, attnum, 'SELECT')
      AND (relname IN ('tenants', 'users') OR EXISTS (
        SELECT FROM pg_attribute WHERE attrelid = c.oid AND attname = 'tenant_id'))
    GROUP BY relname`.execute(db);
  const allRows = [];
  for (const { name, columns } of tables) {
    const { rows } = await sql
      .raw(`SELECT ${columns} FROM ${name}`)
      .execute(db);
    allRows.push(...rows.map((row) => ({ ...row, tableName: name })));
  }
  return allRows;
}

/** Returns undefined for a row that states no location. */
function isAtLocation(row, locationId) {
  if (row.tableName === 'locations') return row.id === locationId;
  // Admins and radiologists work for the provider, not for one centre.
  if (row.tableName === 'memberships' && row.role !== 'staff') return true;
  if (row.locationId) return row.locationId === locationId;
  return row.locationIds?.includes(locationId);
}

/** Returns a predicate for rows of another tenant or location, and rows that refer to those. */
function createForeignRowPredicate(allRows, tenantId, locationId) {
  const foreignIds = new Set();
  function isForeign(row) {
    if (row.tableName === 'tenants') return row.id !== tenantId;
    if (row.tableName === 'users') {
      return allRows
        .filter(
          ({ tableName, userId }) =>
            tableName === 'memberships' && userId === row.id,
        )
        .every(isForeign);
    }
    if (row.tenantId && row.tenantId !== tenantId) return true;
    const isOwn = locationId && isAtLocation(row, locationId);
    return isOwn === undefined
      ? Object.values(row).some((value) => foreignIds.has(value))
      : !isOwn;
  }
  for (let previousCount = -1; previousCount < foreignIds.size;) {
    previousCount = foreignIds.size;
    for (const row of allRows) {
      if (row.id && isForeign(row)) foreignIds.add(row.id);
    }
  }
  return isForeign;
}

const listTableNames = (rows) => [...new Set(rows.map((row) => row.tableName))];
const MAIN_TABLES = expect.arrayContaining([
  'users',
  'locations',
  'patients',
  'cases',
  'series',
  'instances',
]);

const resources = new AsyncDisposableStack();
let server, tenant, foreignTenant, formerAdmin, allRows;

// The demo is slow to seed, so both URLs connect to one database.
beforeAll(async () => {
  const settings = {
    DATABASE_URL: resources.use(await createOrdinaryOwner()).url,
  };
  server = resources.use(await startTestServer({ settings }));
  ({ tenant } = await seedDemo(server));
  foreignTenant = await createTestTenant(server);
  await uploadTestStudy(foreignTenant);
  await createTestInvitation(foreignTenant);
  const { tenantId, admin } = tenant;
  formerAdmin = await createTestMember(server, {
    tenantId,
    role: 'admin',
    locationIds: [],
  });
  await changeMembership(admin, formerAdmin, { active: false });
  await waitForJobs(server);
  allRows = await selectAllRows({ db: server.ownerDb });
}, 300_000);
afterAll(() => resources.disposeAsync());

const URL_USERS = [
  {
    title: 'an owner who is not a superuser',
    getDatabaseUrl: (ownerUrl) => ownerUrl,
  },
  {
    title: 'a superuser',
    isSkipped: !(await isSuperuser(DATABASE_URL)),
    getDatabaseUrl: (ownerUrl) =>
      replaceDatabaseName(DATABASE_URL, new URL(ownerUrl).pathname.slice(1)),
  },
];

for (const { title, getDatabaseUrl, isSkipped } of URL_USERS) {
  describe.skipIf(isSkipped)(`connected as ${title}`, () => {
    let database;
    beforeAll(() => {
      const { config, clock, logger } = server.services;
      database = new Database(
        getDatabaseUrl(config.DATABASE_URL),
        clock,
        logger,
      );
      return () => database.closePool();
    });

    const selectAsMember = ({ userId }, { tenantId } = tenant) =>
      database.runInTenantTransaction({ tenantId, userId }, selectAllRows);

    test.for([
      ['staff', 'location'],
      ['otherStaff', 'otherLocation'],
    ])(
      '%s reads no row of another centre or tenant',
      async ([memberName, locationName]) => {
        const isForeign = createForeignRowPredicate(
          allRows,
          tenant.tenantId,
          tenant[locationName].id,
        );
        const isForeignTenant = createForeignRowPredicate(
          allRows,
          tenant.tenantId,
        );
        const otherCentreRows = allRows.filter(
          (row) => isForeign(row) && !isForeignTenant(row),
        );
        expect(listTableNames(otherCentreRows)).toEqual(MAIN_TABLES);

        const visibleRows = await selectAsMember(tenant[memberName]);
        expect(listTableNames(visibleRows)).toEqual(MAIN_TABLES);
        expect(listTableNames(visibleRows.filter(isForeign))).toEqual([]);
      },
    );

    test('admins, radiologists and jobs read no row of another tenant', async () => {
      for (const current of [tenant, foreignTenant]) {
        const isForeign = createForeignRowPredicate(allRows, current.tenantId);
        expect(listTableNames(allRows.filter(isForeign))).toEqual(MAIN_TABLES);
        for (const visibleRows of [
          await selectAsMember(current.admin, current),
          await selectAsMember(current.radiologist, current),
          await database.runInSystemTransaction(
            current.tenantId,
            selectAllRows,
          ),
        ]) {
          expect(listTableNames(visibleRows)).toEqual(MAIN_TABLES);
          expect(listTableNames(visibleRows.filter(isForeign))).toEqual([]);
        }
      }
    });

    test('a non-member and a deactivated admin read no row', async () => {
      expect(await selectAsMember(formerAdmin)).toEqual([]);
      expect(await selectAsMember(foreignTenant.admin)).toEqual([]);
    });

    test('a query outside a transaction reads no tenant data', async () => {
      expect(listTableNames(await selectAllRows(database))).toEqual(['users']);
    });
  });
}
