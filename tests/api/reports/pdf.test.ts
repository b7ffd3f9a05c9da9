import { logoRoutes } from '@sagitta/core/logos/routes.ts';
import { reportPdfRoutes } from '@sagitta/core/reports/pdfRoutes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { renderReportPdf } from '@sagitta/server/reports/pdf/renderReportPdf.ts';
import { openReportExport } from '@sagitta/server/reports/pdf/reportExport.ts';
import { buildTestLogo, setTestLogo } from '../../../dev/fixtures/logos.ts';
import {
  createTestMeasurement,
  getFrameReference,
} from '../../../dev/fixtures/measurements.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createAssignedCase,
  saveTestDraft,
  signTestAddendum,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { readPdfPages } from '../../support/readPdf.ts';

const LINES = Array.from({ length: 70 }, (_, index) => `Observation ${index}.`);
const LONG_HTML = `<h2>Findings</h2><p>${LINES.join('</p><p>')}</p>`;

const fetchPdf = ({ api }, id) =>
  api.fetchRoute(reportPdfRoutes.exportReportPdf, { params: { id } });
const readReportPages = async (user, id) =>
  readPdfPages(await (await fetchPdf(user, id)).bytes());

test('prints the signed record with its letterhead, addendum and key image, and audits it', async ({
  server,
  tenant,
}) => {
  const { radiologist, staff, tenantId } = tenant;
  await setTestLogo(tenant);
  const patient = await createTestPatient(tenant, {
    firstName: 'Олена',
    lastName: '山田',
  });
  const { id } = await uploadTestStudy(tenant, undefined, {
    patientId: patient.id,
    accessionNumber: 'A77',
  });
  const frame = await getFrameReference(radiologist.api, id, {
    seriesIndex: 1,
    imageIndex: 2,
  });
  await createTestMeasurement(radiologist.api, id, {
    ...frame,
    kind: 'key_image',
    points: [],
    label: 'Nodule',
  });
  await signTestReport(radiologist, id, {
    bodyHtml:
      '<p>Nodes &lt;5 mm, 10<sup>3</sup>.</p><p><mark data-ai-suggested>Mass.</mark></p>',
  });
  await signTestAddendum(radiologist, id, { text: 'Discussed by phone.' });
  await server.ownerDb
    .updateTable('patients')
    .set({ lastName: 'Renamed' })
    .where('id', '=', patient.id)
    .execute();

  const bytes = Buffer.from(await (await fetchPdf(staff, id)).bytes());
  const text = (await readPdfPages(bytes)).join('\n');
  for (const expected of [
    tenant.location.name,
    'Олена',
    '山田',
    'A77',
    '10³',
    'AI-SUGGESTED',
    'signed by Amara Okafor',
    'Nodule · Series 2 · Image 3',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).toMatch(/Discussed by phone.*Nodes <5 mm/s);
  expect(text).not.toMatch(/Renamed|PRELIMINARY/);
  expect(bytes.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);

  const { services } = server;
  const reportExport = await services.database.runInSystemTransaction(
    tenantId,
    (context) => openReportExport(context, id),
  );
  expect(
    (
      await readPdfPages(await renderReportPdf(services, reportExport, 'pl'))
    )[0],
  ).toContain('Strona 1');
  const events = await server.ownerDb
    .selectFrom('auditEvents')
    .select('userId')
    .where((eb) =>
      eb.and({
        action: 'report_pdf_exported',
        entityId: id,
        patientId: patient.id,
      }),
    )
    .orderBy('at')
    .execute();
  expect(events).toEqual([{ userId: staff.userId }, { userId: null }]);
});

test('marks every page of a preliminary or withdrawn report, and never prints a draft', async ({
  server,
  tenant,
}) => {
  const { radiologist } = tenant;
  const { id, patient } = await createAssignedCase(server, tenant);
  await saveTestDraft(radiologist, id);
  expect((await fetchPdf(radiologist, id)).status).toBe(404);

  await signTestReport(radiologist, id, {
    status: 'preliminary',
    bodyHtml: LONG_HTML,
  });
  await saveTestDraft(radiologist, id, '<p>Unsigned edit</p>');
  const pages = await readReportPages(radiologist, id);
  expect(pages.join().match(/Observation \d+\./g)).toEqual(LINES);
  expect(pages.join()).not.toContain('Unsigned');
  pages.forEach((page, index) => {
    for (const expected of [
      'PRELIMINARY REPORT',
      patient.lastName,
      patient.mrn,
      'CT Chest',
      `Page ${index + 1} of 3`,
    ]) {
      expect(page).toContain(expected);
    }
  });

  await signTestReport(radiologist, id);
  await signTestAddendum(radiologist, id, {
    isEnteredInError: true,
    text: LINES.join('\n'),
  });
  const withdrawnPages = await readReportPages(radiologist, id);
  expect(withdrawnPages.join().match(/Observation \d+\./g)).toEqual(LINES);
  for (const page of withdrawnPages) expect(page).toContain('ENTERED IN ERROR');
});

test("refuses a file that is no logo and another tenant's logo, and deletes only unused logos", async ({
  server,
  tenant,
}) => {
  const { api } = tenant.admin;
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  for (const rawBody of [
    Buffer.alloc(0),
    svg,
    (await buildTestLogo()).subarray(0, 300),
  ]) {
    await expect(
      api.callRoute(logoRoutes.createLogo, { rawBody }),
    ).rejects.toMatchObject({ code: 'logo_unsupported' });
  }
  const logoId = await setTestLogo(await createTestTenant(server));
  await expect(
    api.callRoute(tenantRoutes.updateLocation, {
      params: tenant.location,
      body: { logoId },
    }),
  ).rejects.toMatchObject({ fields: { logoId: 'invalid' } });

  const ids = [await setTestLogo(tenant), await setTestLogo(tenant)];
  await server.ownerDb
    .updateTable('logos')
    .set({ createdAt: new Date(0) })
    .execute();
  await api.callRoute(logoRoutes.createLogo, {
    rawBody: await buildTestLogo(),
  });
  expect(
    await Array.fromAsync(
      ids,
      async (id) =>
        (await api.fetchRoute(logoRoutes.getLogo, { params: { id } })).status,
    ),
  ).toEqual([404, 200]);
});
