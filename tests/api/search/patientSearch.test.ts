import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { sql } from 'kysely';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';

async function findMrns(user, query, limit = 2) {
  const patients = await fetchAllPages((cursor) =>
    user.api.callRoute(patientRoutes.searchPatients, {
      body: { query, limit, cursor },
    }),
  );
  return patients.map((patient) => patient.mrn);
}

test('matches names, MRNs, IDs and phone numbers as people type them', async ({
  tenant,
}) => {
  for (const [mrn, firstName, lastName, fields] of [
    ['NG-1001', 'Łucja', 'Żółkiewska', { phone: '+48 601 234 567' }],
    ['NG-1002', 'Seán', 'O’Neil-Smith', { phone: '020 7946 0018' }],
    ['A_1', '小明', '王', { externalId: 'PACS-55812' }],
    ['AB1', 'Οδυσσέας', 'Παπάς'],
    ['50%', 'Сергей', 'Ёлкин'],
    ['C\\D', 'प्रिया', 'शर्मा'],
    ['F1', 'محمد', 'الأحمد'],
    ['G1', 'שָׂרָה', 'כֹּהֵן'],
    ['E1', 'Jürgen "Jo"', 'Strauß'],
  ]) {
    await createTestPatient(tenant, { mrn, firstName, lastName, ...fields });
  }
  const expectedMrns = {
    'lucja zolk': ['NG-1001'],
    'ŻÓŁKIEWSKA, Ł': ['NG-1001'],
    'ZOLKIEWSKA^LUCJA': ['NG-1001'],
    'Ł. Żółkiewska': ['NG-1001'],
    'Żółkiewska, Ł.': ['NG-1001'],
    'Łucja Żółkiewska · NG-1001': ['NG-1001'],
    ng1001: ['NG-1001'],
    'مُحَمَّد الاحمد': ['F1'],
    'שרה כהן': ['G1'],
    '--': [],
    '.': [],
    kiews: ['NG-1001'],
    z: ['NG-1001'],
    'lucja smith': [],
    "o'neil": ['NG-1002'],
    oneil: ['NG-1002'],
    sm: ['NG-1002'],
    'ng-100': ['NG-1002', 'NG-1001'],
    1002: ['NG-1002'],
    '601-234-567': ['NG-1001'],
    '0048 601 234 567': ['NG-1001'],
    '(020) 7946 0018': ['NG-1002'],
    '+44 (0)20 7946': ['NG-1002'],
    '0018': ['NG-1002'],
    'pacs-55812': ['A_1'],
    5581: ['A_1'],
    王: ['A_1'],
    王小明: ['A_1'],
    ΟΔΥΣ: ['AB1'],
    елкин: ['50%'],
    शर्मा: ['C\\D'],
    'strauss jurgen': ['E1'],
    A_1: ['A_1'],
    _: ['A_1'],
    '%': ['50%'],
    '\\': ['C\\D'],
    "'": ['NG-1002'],
    '"jo"': ['E1'],
    "' OR 1=1 --": [],
  };
  const foundMrns = {};
  for (const query of Object.keys(expectedMrns)) {
    foundMrns[query] = await findMrns(tenant.staff, query);
  }
  expect(foundMrns).toEqual(expectedMrns);
});

test('orders by exact MRN, then last names that start with the text, then name', async ({
  tenant,
}) => {
  for (const [mrn, firstName, lastName] of [
    ['4', 'Ann', 'Baker'],
    ['5', 'Tom', 'Mann'],
    ['3', 'Zoe', 'Annan'],
    ['2', 'Bob', 'Annan'],
    ['ANN', 'Ann', 'Young'],
  ]) {
    await createTestPatient(tenant, { mrn, firstName, lastName });
  }
  expect(await findMrns(tenant.staff, 'ann', 1)).toEqual([
    'ANN',
    '2',
    '3',
    '4',
    '5',
  ]);
  expect(await findMrns(tenant.staff, '')).toEqual(['2', '3', '4', '5', 'ANN']);
});

test('pages through patients of one name without a gap or repeat', async ({
  tenant,
}) => {
  const mrns = ['1', '2', '3', '4', '5'];
  for (const mrn of mrns) await createTestPatient(tenant, { mrn });
  for (const query of ['', 'lind', 'ada']) {
    expect((await findMrns(tenant.staff, query)).toSorted()).toEqual(mrns);
  }
});

test('shows a radiologist the patients with a case at their location or assigned to them', async ({
  server,
  tenant,
}) => {
  const createCaseFor = async (mrn, { id: locationId }) => {
    const patient = await createTestPatient(tenant, { mrn, locationId });
    return createTestCase(tenant, { patientId: patient.id, locationId });
  };
  await createTestPatient(tenant, { mrn: 'without-case' });
  await createCaseFor('local', tenant.location);
  await createCaseFor('remote', tenant.otherLocation);
  const assignedCase = await createCaseFor('assigned', tenant.otherLocation);
  await setCaseColumns(server, assignedCase.id, {
    assigneeId: tenant.radiologist.userId,
  });
  for (const query of ['', 'lind', 'ada']) {
    expect((await findMrns(tenant.radiologist, query, 1)).toSorted()).toEqual([
      'assigned',
      'local',
    ]);
  }
  expect(await findMrns(tenant.radiologist, 'without-case')).toEqual([]);
});

test('finds the matches on both sides of the 10,000 rows that it scans in name order', async ({
  server,
  tenant,
}) => {
  await sql`
    INSERT INTO patients (tenant_id, location_ids, mrn, first_name, last_name, birth_date, sex, created_at)
    SELECT ${tenant.tenantId}, ARRAY[${tenant.location.id}::uuid], n,
      CASE WHEN n % 100 = 0 THEN 'Zelda' ELSE 'Tom' END, 'N' || 100000 + n, '1970-01-01', 'U', now()
    FROM generate_series(1, 10200) AS n`.execute(server.ownerDb);
  const expectedMrns = Array.from(
    { length: 102 },
    (_, index) => `${index + 1}00`,
  );
  for (const limit of [40, 200]) {
    expect(await findMrns(tenant.staff, 'zelda', limit)).toEqual(expectedMrns);
  }

  const patient = await createTestPatient(tenant, { firstName: 'Tom' });
  const { id } = await createTestCase(tenant, { patientId: patient.id });
  await createTestCase(tenant);
  for (const query of ['tom', 'lindq tom']) {
    const { items } = await tenant.staff.api.callRoute(
      worklistRoutes.searchCases,
      { body: { query } },
    );
    expect(items).toMatchObject([{ id }]);
  }
});

test('returns 400 for a cursor whose rank is out of range', async ({
  tenant,
}) => {
  const cursor = btoa(JSON.stringify([2 ** 40, tenant.tenantId]));
  await expect(
    tenant.staff.api.callRoute(patientRoutes.searchPatients, {
      body: { cursor },
    }),
  ).rejects.toMatchObject({ status: 400, code: 'malformed_request' });
});
