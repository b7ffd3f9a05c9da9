import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { MAX_SCAN_COUNT } from '@sagitta/server/worklist/searchHistory.ts';
import { sql } from 'kysely';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';

/** Returns the ids of `caseCount` final cases, newest first, spread over `patientCount` new patients. */
async function insertHistory(
  { ownerDb },
  { tenantId, location },
  {
    lastName,
    patientCount,
    caseCount = patientCount,
    year,
    locationId = location.id,
    assigneeId = null,
  },
) {
  const { rows } = await sql`
    WITH new_patients AS (
      INSERT INTO patients (tenant_id, location_ids, mrn, first_name, last_name, birth_date, sex, created_at)
      SELECT ${tenantId}, ${[locationId]}, ${year} || '-' || n, 'Ada', ${lastName}, '1961-04-23', 'F', now()
      FROM generate_series(1, ${patientCount}) AS n RETURNING id)
    INSERT INTO cases (tenant_id, patient_id, location_id, assignee_id, modality, body_part, priority, status, created_at)
    SELECT ${tenantId}, ids[n % ${patientCount} + 1], ${locationId}, ${assigneeId}, 'CT', 'Chest', 'routine', 'final',
      make_date(${year}, 12, 31) - n * interval '1 minute'
    FROM generate_series(1, ${caseCount}) AS n, (SELECT array_agg(id) AS ids FROM new_patients) patients
    ORDER BY n RETURNING id`.execute(ownerDb);
  return rows.map(({ id }) => id);
}

async function searchAllPages({ api }, filter) {
  const items = await fetchAllPages((cursor) =>
    api.callRoute(worklistRoutes.searchCases, {
      body: { statuses: ['final'], ...filter, limit: 8, cursor },
    }),
  );
  return items.map(({ id }) => id);
}

test.for([
  ['rare', 3],
  ['common', 20],
])(
  "pages through a %s name's closed cases, as far as each member sees them",
  async ([, patientCount], { server, tenant }) => {
    const { staff, radiologist, admin, otherLocation } = tenant;
    const insertCases = (fields) =>
      insertHistory(server, tenant, {
        lastName: 'Żółć',
        patientCount,
        caseCount: 20,
        ...fields,
      });
    const locationId = otherLocation.id;
    await insertCases({ year: 2024, lastName: 'Nowak' });
    const assignedIds = await insertCases({
      year: 2023,
      locationId,
      assigneeId: radiologist.userId,
    });
    const ownIds = await insertCases({ year: 2022 });
    const otherIds = await insertCases({ year: 2021, locationId });

    const query = 'ZOLC, ada';
    for (const [member, filter, expectedIds] of [
      [staff, {}, ownIds],
      [staff, { locationId }, []],
      [staff, { modality: 'MR' }, []],
      [staff, { statuses: ['final', 'cancelled'] }, ownIds],
      [staff, { statuses: ['final', 'assigned'] }, ownIds.toReversed()],
      [radiologist, {}, [...assignedIds, ...ownIds]],
      [admin, { locationId }, [...assignedIds, ...otherIds]],
    ]) {
      expect(await searchAllPages(member, { query, ...filter })).toEqual(
        expectedIds,
      );
    }
  },
);

test.for([
  ['rare', 3],
  ['common', 20],
])(
  'finds a %s name for staff who once read the cases of another centre',
  async ([, patientCount], { server, tenant }) => {
    const { staff, otherLocation } = tenant;
    const fields = { lastName: 'Smith', patientCount, caseCount: 20 };
    await insertHistory(server, tenant, {
      ...fields,
      year: 2024,
      locationId: otherLocation.id,
      assigneeId: staff.userId,
    });
    const ids = await insertHistory(server, tenant, { ...fields, year: 2023 });
    expect(await searchAllPages(staff, { query: 'smith' })).toEqual(ids);
  },
);

test('finds a common name behind more cases than a search scans', async ({
  server,
  tenant,
}) => {
  const insertCases = (fields) =>
    insertHistory(server, tenant, { lastName: 'Smith', ...fields });
  const newIds = await insertCases({ year: 2024, patientCount: 2 });
  await insertCases({
    year: 2023,
    lastName: 'Nowak',
    patientCount: 1,
    caseCount: MAX_SCAN_COUNT,
  });
  const oldIds = await insertCases({ year: 2022, patientCount: 20 });
  expect(await searchAllPages(tenant.staff, { query: 'smith' })).toEqual([
    ...newIds,
    ...oldIds,
  ]);
});
