import { randomUUID } from 'node:crypto';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import {
  saveTestDraft,
  signTestReport,
  TEST_REPORT_HTML,
} from '../../../dev/fixtures/reports.ts';
import { expect, test } from './reportTest.ts';

test('moves the case to in_progress when the editor opens', async ({
  callCaseRoute,
}) => {
  expect(await callCaseRoute('openDraft')).toMatchObject({
    bodyHtml: '',
    draftRevision: 0,
  });
  expect(await callCaseRoute('getCase')).toMatchObject({
    status: 'in_progress',
  });
});

test('stores sanitized HTML', async ({ tenant, caseId, callCaseRoute }) => {
  await saveTestDraft(
    tenant.radiologist,
    caseId,
    '<p onclick=f()>Nodes <5 mm<script>f()</script>',
    randomUUID(),
  );
  expect(await callCaseRoute('getDraft')).toMatchObject({
    bodyHtml: '<p>Nodes &lt;5 mm</p>',
    templateId: null,
  });
});

test('returns 409 without the other text when draftRevision is stale', async ({
  tenant,
  caseId,
  callCaseRoute,
}) => {
  await saveTestDraft(tenant.radiologist, caseId);
  await expect(
    callCaseRoute('saveDraft', { bodyHtml: 'Other', draftRevision: 0 }),
  ).rejects.toMatchObject({
    status: 409,
    code: 'draft_conflict',
    details: undefined,
  });
  expect((await callCaseRoute('getDraft')).bodyHtml).toBe(TEST_REPORT_HTML);
});

test("accepts one editor's repeated saves, and ignores a delayed one", async ({
  callCaseRoute,
}) => {
  await callCaseRoute('openDraft');
  const editorId = randomUUID();
  const revisions = [];
  for (const editSequence of [1, 1, 3, 2]) {
    const body = {
      bodyHtml: `${editSequence}`,
      draftRevision: 0,
      editorId,
      editSequence,
    };
    revisions.push((await callCaseRoute('saveDraft', body)).draftRevision);
  }
  expect(revisions).toEqual([1, 1, 2, 2]);
  expect((await callCaseRoute('getDraft')).bodyHtml).toBe('<p>3</p>');
});

test('hands the draft to a new assignee and refuses the previous one', async ({
  server,
  tenant,
  caseId,
  callCaseRoute,
}) => {
  const { draftRevision } = await saveTestDraft(tenant.radiologist, caseId);
  await setCaseColumns(server, caseId, {
    status: 'assigned',
    assigneeId: tenant.otherRadiologist.userId,
  });
  await expect(
    callCaseRoute('saveDraft', { bodyHtml: 'Late', draftRevision }),
  ).rejects.toMatchObject({
    status: 403,
    code: 'not_assignee',
  });
  await expect(callCaseRoute('getDraft')).rejects.toMatchObject({
    status: 404,
  });
  expect(
    await callCaseRoute('openDraft', undefined, tenant.otherRadiologist),
  ).toMatchObject({
    bodyHtml: TEST_REPORT_HTML,
  });
});

test('takes 200,000 characters, and refuses more', async ({
  tenant,
  caseId,
}) => {
  const saveHtml = (html) => saveTestDraft(tenant.radiologist, caseId, html);
  expect(await saveHtml(`<p>${'語'.repeat(199_993)}</p>`)).toEqual({
    draftRevision: 1,
  });
  for (const html of [
    'x'.repeat(200_001),
    '&'.repeat(50_000),
    '<b>'.repeat(201),
  ]) {
    await expect(saveHtml(html)).rejects.toMatchObject({
      status: 413,
      code: 'report_too_large',
    });
  }
});

test('shows staff the signed version and never a draft', async ({
  server,
  tenant,
  caseId,
  callCaseRoute,
}) => {
  const readAsStaff = async () =>
    (await callCaseRoute('getSignedReport', undefined, tenant.staff)).report;
  await saveTestDraft(tenant.radiologist, caseId);
  expect(await readAsStaff()).toBeNull();

  await signTestReport(tenant.radiologist, caseId, { status: 'preliminary' });
  await saveTestDraft(tenant.radiologist, caseId, 'Revised');
  expect(await readAsStaff()).toMatchObject({
    status: 'preliminary',
    bodyHtml: TEST_REPORT_HTML,
  });

  const selectBodies = ({ userId }, table) =>
    server.services.database.runInTenantTransaction(
      { tenantId: tenant.tenantId, userId },
      ({ db }) => db.selectFrom(table).select('bodyHtml').execute(),
    );
  expect(await selectBodies(tenant.radiologist, 'reports')).toEqual([
    { bodyHtml: '<p>Revised</p>' },
  ]);
  expect(await selectBodies(tenant.staff, 'reports')).toEqual([]);
  expect(await selectBodies(tenant.staff, 'reportVersions')).toHaveLength(1);
  expect(await selectBodies(tenant.otherStaff, 'reportVersions')).toEqual([]);
});
