import { randomUUID } from 'node:crypto';
import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import {
  createTestMeasurement,
  getFrameReference,
} from '../../../dev/fixtures/measurements.ts';
import { createTestGrant } from '../../../dev/fixtures/sharing.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';
import { expect, test as apiTest } from '../../support/apiTest.ts';

const uploadOneFrame = (tenant) =>
  uploadTestStudy(
    tenant,
    buildTestStudy({ series: [{ sliceCount: 1 }] }).files,
  );

const test = apiTest.extend({
  measurement: async ({ tenant }, use) => {
    const { api } = tenant.radiologist;
    const { id } = await uploadOneFrame(tenant);
    await use(
      await createTestMeasurement(api, id, await getFrameReference(api, id)),
    );
  },
});

const saveMeasurement = ({ api }, { id, caseId, ...body }) =>
  api.callRoute(measurementRoutes.saveMeasurement, {
    params: { id, caseId },
    body,
  });
const deleteMeasurement = ({ api }, { id, caseId }) =>
  api.callRoute(measurementRoutes.deleteMeasurement, {
    params: { id, caseId },
  });
const listMeasurements = async ({ api }, { caseId }) =>
  (
    await api.callRoute(measurementRoutes.listMeasurements, {
      params: { id: caseId },
    })
  ).items;

test('saves an edit and a deletion once, however often they are sent', async ({
  tenant: { radiologist },
  measurement,
}) => {
  const edited = {
    ...measurement,
    label: '<b>Guzek</b> płuca',
    points: [
      [0, 0],
      [64, 63.25],
    ],
    window: { center: -600, width: 1500, function: 'LINEAR' },
  };
  await Promise.all([
    saveMeasurement(radiologist, edited),
    saveMeasurement(radiologist, edited),
  ]);
  expect(await listMeasurements(radiologist, measurement)).toEqual([edited]);
  await deleteMeasurement(radiologist, measurement);
  await deleteMeasurement(radiologist, measurement);
  expect(await listMeasurements(radiologist, measurement)).toEqual([]);
});

test('refuses a measurement that does not fit its frame, and keeps the saved one', async ({
  tenant,
  measurement,
}) => {
  const { radiologist } = tenant;
  const otherCaseId = (await uploadOneFrame(tenant)).id;
  const otherFrame = await getFrameReference(radiologist.api, otherCaseId);
  for (const [changes, code] of [
    [{ points: [[0, 0]] }, 'validation_failed'],
    [
      {
        points: [
          [0, 0],
          [64.5, 1],
        ],
      },
      'validation_failed',
    ],
    [{ frameNumber: 2 }, 'not_found'],
    [{ ...otherFrame, id: randomUUID() }, 'not_found'],
    [{ ...otherFrame, caseId: otherCaseId }, 'id_conflict'],
    [{ kind: 'ellipse' }, 'id_conflict'],
  ]) {
    await expect(
      saveMeasurement(radiologist, { ...measurement, ...changes }),
    ).rejects.toMatchObject({ code });
  }
  expect(await listMeasurements(radiologist, measurement)).toEqual([
    measurement,
  ]);
});

test("lets a colleague change a measurement only as the case's assignee", async ({
  server,
  tenant,
  measurement,
}) => {
  const { tenantId, location } = tenant;
  const colleague = await createTestMember(server, {
    tenantId,
    role: 'radiologist',
    locationIds: [location.id],
  });
  expect(await listMeasurements(colleague, measurement)).toEqual([
    { ...measurement, isEditable: false },
  ]);
  await expect(saveMeasurement(colleague, measurement)).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(deleteMeasurement(colleague, measurement)).rejects.toMatchObject(
    { code: 'forbidden' },
  );
  await setCaseColumns(server, measurement.caseId, {
    status: 'assigned',
    assigneeId: colleague.userId,
  });
  await deleteMeasurement(colleague, measurement);
  expect(await listMeasurements(colleague, measurement)).toEqual([]);
});

test.for(['grant', 'prior'])(
  'keeps measurements read-only, also for their author, when access is only by %s',
  async (accessKind, { server, tenant }) => {
    const reader = tenant.otherRadiologist;
    const assignment = {
      status: 'assigned',
      assigneeId: reader.userId,
      uploadedAt: server.clock.now().toISOString(),
    };
    const { id, patient } = await uploadOneFrame(tenant);
    await setCaseColumns(server, id, assignment);
    const measurement = await createTestMeasurement(
      reader.api,
      id,
      await getFrameReference(reader.api, id),
    );
    await setCaseColumns(server, id, { assigneeId: tenant.radiologist.userId });
    if (accessKind === 'grant') {
      await createTestGrant(tenant.admin, id, reader);
    } else {
      const laterCase = await createTestCase(tenant, { patientId: patient.id });
      await setCaseColumns(server, laterCase.id, assignment);
    }

    for (const changes of [{ id: randomUUID() }, { label: 'Aorta' }]) {
      await expect(
        saveMeasurement(reader, { ...measurement, ...changes }),
      ).rejects.toMatchObject({ code: 'not_found' });
    }
    await expect(deleteMeasurement(reader, measurement)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await listMeasurements(reader, measurement)).toEqual([
      { ...measurement, isEditable: false },
    ]);
  },
);

test('refuses a 501st measurement, but still saves an edit', async ({
  server: { ownerDb },
  tenant: { radiologist },
  measurement,
}) => {
  const row = await ownerDb
    .selectFrom('measurements')
    .selectAll()
    .where('id', '=', measurement.id)
    .executeTakeFirst();
  const copies = Array.from({ length: 499 }, () => ({
    ...row,
    id: randomUUID(),
    points: JSON.stringify(row.points),
  }));
  await ownerDb.insertInto('measurements').values(copies).execute();
  await expect(
    saveMeasurement(radiologist, { ...measurement, id: randomUUID() }),
  ).rejects.toMatchObject({ code: 'too_many_measurements' });
  expect(
    await saveMeasurement(radiologist, { ...measurement, label: 'Aorta' }),
  ).toMatchObject({ label: 'Aorta' });
});

test('records an opened series per user, with no more images than it has', async ({
  tenant,
}) => {
  const { id, series } = await uploadOneFrame(tenant);
  const listOpenedSeries = ({ api }) =>
    api.callRoute(measurementRoutes.listOpenedSeries, { params: { id } });
  await tenant.radiologist.api.callRoute(measurementRoutes.markSeriesOpened, {
    params: series[0],
    body: { frameCount: 9 },
  });
  expect(await listOpenedSeries(tenant.radiologist)).toEqual({
    items: [{ seriesId: series[0].id, frameCount: 1 }],
  });
  expect(await listOpenedSeries(tenant.admin)).toEqual({ items: [] });
});
