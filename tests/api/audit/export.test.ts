import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { searchEvents } from './searchEvents.ts';

async function exportRows({ admin }, body) {
  const response = await admin.api.fetchRoute(auditRoutes.exportAuditEvents, {
    body,
  });
  expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  return parse(await response.text(), { columns: true });
}

test("exports a patient's events as text, and audits the export", async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant, {
    firstName: '=1+1',
    lastName: 'Żółć, "Jr"',
    mrn: '00123',
  });
  await createTestPatient(tenant);
  const row = {
    User: 'Helen Marsh',
    Patient: `'=1+1 Żółć, "Jr"`,
    MRN: "'00123",
  };
  expect(await exportRows(tenant, { patientId: patient.id })).toMatchObject([
    { ...row, Action: 'audit_log_exported' },
    { ...row, Action: 'patient_created' },
  ]);
  expect(
    await searchEvents(tenant, { action: 'audit_log_exported' }),
  ).toHaveLength(1);
});

test('exports the values before and after a change', async ({ tenant }) => {
  await changeMembership(tenant.admin, tenant.staff, { role: 'admin' });
  expect(await exportRows(tenant, { action: 'access_changed' })).toMatchObject([
    {
      Record: 'Tom Ellery',
      Details: 'role: staff → admin | locations: ["Northgate Imaging"] → []',
    },
  ]);
});

test('exports every event of several pages once', async ({
  server,
  tenant,
}) => {
  await sql`INSERT INTO audit_events (tenant_id, action, entity_id, at)
    SELECT ${tenant.tenantId}, 'study_opened', gen_random_uuid(), '2026-03-01T09:30:00+01'
    FROM generate_series(1, 4001)`.execute(server.ownerDb);
  const rows = await exportRows(tenant, { action: 'study_opened' });
  expect(rows).toHaveLength(4001);
  expect(new Set(rows.map((row) => row['Record ID'])).size).toBe(4001);
  expect(rows[0]['Time (UTC)']).toBe('2026-03-01 08:30:00');
});
