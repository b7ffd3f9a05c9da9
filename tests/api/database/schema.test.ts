// Checks the catalogue, so a table that a later migration adds is covered too.
import { sql } from 'kysely';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';

const COMMON_TABLES = `
  relations AS (
    SELECT c.*, a.attnum AS tenant_column, a.attnotnull AS is_tenant_required
    FROM pg_class c LEFT JOIN pg_attribute a ON a.attrelid = c.oid
      AND a.attname = CASE c.relname WHEN 'tenants' THEN 'id' ELSE 'tenant_id' END
    WHERE c.relnamespace = 'public'::regnamespace AND c.relkind IN ('r', 'p', 'v', 'm')),
  tenant_tables AS (
    SELECT * FROM relations WHERE tenant_column IS NOT NULL AND relkind <> 'v')`;

/** Each rule has a query for its violations, and a statement that creates the violation `faulty`. */
const RULES = [
  {
    rule: 'every table with tenant_id has a forced policy',
    query: `SELECT relname FROM tenant_tables t
      WHERE NOT (relrowsecurity AND relforcerowsecurity
        AND EXISTS (SELECT FROM pg_policy WHERE polrelid = t.oid))`,
    violation: `CREATE TABLE faulty (tenant_id uuid);
      CALL enable_tenant_isolation('faulty');
      ALTER TABLE faulty NO FORCE ROW LEVEL SECURITY`,
  },
  {
    rule: 'every policy for members requires a membership or a visible parent row',
    query: `SELECT relname FROM tenant_tables
      JOIN pg_policies ON schemaname = 'public' AND tablename = relname,
      unnest(ARRAY[qual, with_check]) AS expression
      WHERE permissive = 'PERMISSIVE' AND roles && '{sagitta_member, public}'
        AND expression NOT LIKE '%id = ( SELECT get_member_tenant_id()%'
        AND expression NOT LIKE '%EXISTS%.tenant_id = ' || relname || '.tenant_id%'`,
    violation: `CREATE TABLE faulty (tenant_id uuid);
      CREATE POLICY member_read ON faulty USING (tenant_id = get_current_tenant_id())`,
  },
  {
    rule: 'no policy hides a row from the owner, who makes backups and deletes orphaned files',
    query: `SELECT relname FROM relations t
      WHERE relforcerowsecurity AND (
        NOT EXISTS (SELECT FROM pg_policy WHERE polrelid = t.oid AND polname = 'owner_access')
        OR EXISTS (SELECT FROM pg_policy
          WHERE polrelid = t.oid AND NOT polpermissive AND polcmd IN ('r', '*')))`,
    violation: `CREATE TABLE faulty (tenant_id uuid);
      CALL enable_tenant_isolation('faulty');
      CREATE POLICY own_read ON faulty AS RESTRICTIVE TO sagitta_member USING (false)`,
  },
  {
    rule: 'every foreign key to tenant data includes tenant_id',
    query: `SELECT child.relname FROM pg_constraint
      JOIN relations child ON child.oid = conrelid
      JOIN tenant_tables parent ON parent.oid = confrelid
      WHERE NOT coalesce(
        confkey[array_position(conkey, child.tenant_column)] = parent.tenant_column, false)`,
    violation: `CREATE TABLE faulty (
      tenant_id uuid, id uuid PRIMARY KEY, parent_id uuid REFERENCES faulty)`,
  },
  {
    rule: 'every tenant_id is required and is part of a foreign key',
    query: `SELECT relname FROM tenant_tables t
      WHERE relname <> 'tenants' AND NOT (is_tenant_required AND EXISTS (
        SELECT FROM pg_constraint
        WHERE conrelid = t.oid AND contype = 'f' AND tenant_column = ANY (conkey)))`,
    violation: 'CREATE TABLE faulty (tenant_id uuid NOT NULL)',
  },
  {
    rule: 'members, jobs and links read nothing that bypasses row policies',
    query: `SELECT relname FROM relations, unnest('{sagitta_member, sagitta_system, sagitta_link}'::name[]) AS role
      WHERE has_any_column_privilege(role, oid, 'SELECT') AND NOT relrowsecurity
        AND NOT coalesce(reloptions && '{security_invoker=true, security_invoker=on}', false)`,
    violation: `CREATE VIEW faulty AS SELECT mrn FROM patients;
      GRANT SELECT ON faulty TO sagitta_member`,
  },
];

test.for(RULES)('$rule', async ({ query, violation }, { server }) => {
  await server.ownerDb.connection().execute(async (db) => {
    const listViolations = async () =>
      (await sql.raw(`WITH ${COMMON_TABLES} ${query}`).execute(db)).rows;
    expect(await listViolations()).toEqual([]);

    await sql.raw(`BEGIN; ${violation}`).execute(db);
    const violations = await listViolations();
    await sql`ROLLBACK`.execute(db);
    expect(violations).toEqual([{ relname: 'faulty' }]);
  });
});

test.for([
  "UPDATE audit_events SET action = 'signed_in'",
  'DELETE FROM audit_events',
  'TRUNCATE audit_events',
])('refuses the owner: %s', async (statement, { server }) => {
  await expect(
    sql.raw(statement).execute(server.ownerDb),
  ).rejects.toMatchObject({ code: '23001' });
});

test("refuses another tenant's location in memberships.location_ids", async ({
  server,
  tenant,
}) => {
  const { location } = await createTestTenant(server);
  await expect(
    server.ownerDb
      .updateTable('memberships')
      .set({ locationIds: [tenant.location.id, location.id] })
      .where('userId', '=', tenant.staff.userId)
      .execute(),
  ).rejects.toMatchObject({ code: '23503' });
});

test.for([
  "UPDATE memberships SET role = 'admin'",
  "UPDATE tenants SET name = 'Changed'",
  "UPDATE locations SET name = 'Changed'",
  "INSERT INTO locations (tenant_id, name, timezone) VALUES (get_current_tenant_id(), 'New', 'UTC')",
  `INSERT INTO invitations (tenant_id, email, role, location_ids, can_sign_reports, language, inviter_id, expires_at)
    VALUES (get_current_tenant_id(), 'a@b.test', 'admin', '{}', true, 'en', get_current_user_id(), 'infinity')`,
])('changes no row for staff: %s', async (statement, { server, tenant }) => {
  const member = { tenantId: tenant.tenantId, userId: tenant.staff.userId };
  const outcome = await server.services.database
    .runInTenantTransaction(member, ({ db }) => sql.raw(statement).execute(db))
    .then(
      (result) => result.numAffectedRows,
      (error) => error.code,
    );
  // 42501 is insufficient_privilege.
  expect(outcome).toBeOneOf([0n, '42501']);
});
