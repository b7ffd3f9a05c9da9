import { randomUUID } from 'node:crypto';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { expect, test } from '../../support/apiTest.ts';

const { createLocation, updateLocation, listLocations } = tenantRoutes;
const FIELDS = {
  name: 'Łódź Centrum',
  timezone: 'Europe/Warsaw',
  country: 'PL',
};

test('stores a local phone number in E.164, and shows the location to admins only', async ({
  tenant,
}) => {
  const location = await tenant.admin.api.callRoute(createLocation, {
    body: { ...FIELDS, afterHoursPhone: '512 345 678', mrnPrefix: ' ŁC/ ' },
  });
  expect(location).toMatchObject({
    ...FIELDS,
    afterHoursPhone: '+48512345678',
    mrnPrefix: 'ŁC/',
    address: '',
  });
  expect(
    (await tenant.admin.api.callRoute(listLocations)).items,
  ).toContainEqual(location);
  expect((await tenant.staff.api.callRoute(listLocations)).items).toMatchObject(
    [{ id: tenant.location.id }],
  );
});

test('applies the edits of a retried create', async ({ tenant: { admin } }) => {
  const body = { ...FIELDS, id: randomUUID() };
  await admin.api.callRoute(createLocation, { body });
  await admin.api.callRoute(createLocation, {
    body: { ...body, address: 'Długa 1' },
  });
  const { items } = await admin.api.callRoute(listLocations);
  expect(items.filter(({ name }) => name === FIELDS.name)).toMatchObject([
    { id: body.id, address: 'Długa 1' },
  ]);
});

test('changes only the given fields, and refuses a stale revision', async ({
  tenant,
}) => {
  const changeLocation = (body) =>
    tenant.admin.api.callRoute(updateLocation, {
      params: tenant.location,
      body,
    });
  await changeLocation({ afterHoursPhone: '020 7946 0958' });
  expect(await changeLocation({ name: 'NORTHGATE Imaging' })).toMatchObject({
    name: 'NORTHGATE Imaging',
    afterHoursPhone: '+442079460958',
    mrnPrefix: 'NG-',
  });
  expect(await changeLocation({ afterHoursPhone: '' })).toMatchObject({
    afterHoursPhone: null,
  });
  await expect(
    changeLocation({ name: 'Stale', revision: 1 }),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
});

test.for([
  ['name', 'vistula diagnostics ', 'location_name_exists'],
  ['timezone', 'Europe/Atlantis', 'invalid_timezone'],
  ['timezone', '+02:00', 'invalid_timezone'],
  ['country', 'UK', 'invalid'],
  ['afterHoursPhone', '12', 'invalid_phone'],
  ['mrnPrefix', '=A1', 'invalid_mrn_prefix'],
])('refuses %s %j', async ([field, value, code], { tenant }) => {
  const input = {
    params: tenant.location,
    body: { ...FIELDS, [field]: value },
  };
  for (const route of [createLocation, updateLocation]) {
    await expect(
      tenant.admin.api.callRoute(route, input),
    ).rejects.toMatchObject({ fields: { [field]: code } });
  }
});
