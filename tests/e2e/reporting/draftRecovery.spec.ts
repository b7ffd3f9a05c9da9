import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { signTestReport } from '../../../dev/fixtures/reports.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { getReportEditor, typeInSection } from '../../support/reportSteps.ts';
import {
  getButton,
  signInThroughUi,
  unlockThroughUi,
} from '../../support/signIn.ts';
import {
  blockSaves,
  DRAFT_URL,
  expect,
  openApp,
  saveDraft,
  test,
  waitForSaveStatus,
} from './reportingTest.ts';

const TYPED_TEXT = ' Small effusion.';
const EXPECTED_TEXT = `The lungs are clear.${TYPED_TEXT}`;

async function typeUnsentText(page, draft) {
  await draft.openEditor(page);
  await blockSaves(page.context());
  await typeInSection(page, 'Findings', TYPED_TEXT);
}

async function expectRecoveredText(page, draft) {
  await expect(getReportEditor(page)).toContainText(EXPECTED_TEXT);
  await page.context().unroute(DRAFT_URL);
  await saveDraft(page);
  expect(await draft.getServerHtml()).toContain(EXPECTED_TEXT);
}

test('syncs text typed offline on reconnect @phone', async ({
  page,
  context,
  draft,
}) => {
  const readLocalDrafts = () =>
    page.evaluate(() =>
      Object.entries(localStorage).filter(([name]) =>
        name.startsWith('sagitta.drafts.'),
      ),
    );
  await draft.openEditor(page);
  await context.setOffline(true);
  await typeInSection(page, 'Findings', TYPED_TEXT);
  await waitForSaveStatus(page, 'Saved on this device');
  expect(await readLocalDrafts()).toEqual([
    [expect.any(String), expect.not.stringContaining('effusion')],
  ]);

  await context.setOffline(false);
  await waitForSaveStatus(page, 'Saved');
  expect(await draft.getServerHtml()).toContain(EXPECTED_TEXT);
  expect(await readLocalDrafts()).toEqual([]);
});

test.describe('unsent text', { tag: '@desktop' }, () => {
  test('survives a reload straight after the last key', async ({
    page,
    draft,
  }) => {
    await typeUnsentText(page, draft);
    await page.reload();
    await expectRecoveredText(page, draft);
  });

  test('is sent after a restart, without the report being opened', async ({
    page,
    context,
    server,
    draft,
  }) => {
    await typeUnsentText(page, draft);
    await waitForSaveStatus(page, 'Saved on this device');
    await page.goto(`${server.url}/health`);
    await context.unroute(DRAFT_URL);
    await page.goto(`${server.url}/app/worklist`);
    await expect.poll(draft.getServerHtml).toContain(EXPECTED_TEXT);
  });

  test('stays readable after its author has lost access to the case', async ({
    page,
    context,
    server,
    tenant,
    draft,
  }) => {
    await typeUnsentText(page, draft);
    await setCaseColumns(server, draft.caseId, {
      status: 'assigned',
      assigneeId: tenant.otherRadiologist.userId,
    });
    await changeMembership(tenant.admin, tenant.radiologist, {
      locationIds: [tenant.otherLocation.id],
    });
    await context.unroute(DRAFT_URL);
    await page.reload();
    const banner = getButton(page, 'Some of your report text wasn’t sent');
    await banner.click();
    const unsentText = page.getByRole('region', { name: 'Your unsent text' });
    await expect(unsentText).toContainText(EXPECTED_TEXT);

    await getButton(unsentText, 'Discard').click();
    await getButton(page.getByLabel(/^Discard/), 'Discard').click();
    await expect(unsentText).toBeHidden();
    await expect(banner).toBeHidden();
  });

  test('survives a crash', async ({ page, context, draft }) => {
    await typeUnsentText(page, draft);
    await waitForSaveStatus(page, 'Saved on this device');
    const devToolsSession = await context.newCDPSession(page);
    const crash = page.waitForEvent('crash');
    devToolsSession.send('Page.crash').catch(() => undefined);
    await crash;
    await page.close();
    const newPage = await context.newPage();
    await draft.openEditor(newPage);
    await expectRecoveredText(newPage, draft);
  });

  test('survives the lock, and a reload while locked', async ({
    page,
    tenant,
    draft,
  }) => {
    await typeUnsentText(page, draft);
    await tenant.radiologist.api.callRoute(authRoutes.lockSession);
    await getButton(page, 'Unlock').waitFor();
    await page.reload();
    await unlockThroughUi(page);
    await expectRecoveredText(page, draft);
  });

  test('survives an expired sign-in', async ({
    page,
    server,
    mailbox,
    tenant: { radiologist },
    draft,
  }) => {
    await typeUnsentText(page, draft);
    await radiologist.api.callRoute(authRoutes.signOut);
    await getButton(page, 'Sign in').waitFor();
    await page.reload();
    await signInThroughUi(page, mailbox, radiologist.email);
    await renewSession(server, radiologist);
    await expectRecoveredText(page, draft);
  });

  test('survives reassignment, and is sent when the case comes back', async ({
    page,
    context,
    server,
    tenant,
    draft,
  }) => {
    const assignCase = ({ userId }) =>
      setCaseColumns(server, draft.caseId, {
        status: 'assigned',
        assigneeId: userId,
      });
    await typeUnsentText(page, draft);
    await assignCase(tenant.otherRadiologist);
    await context.unroute(DRAFT_URL);
    await page.evaluate(() => window.dispatchEvent(new Event('blur')));
    await expect(
      page.getByRole('region', { name: 'Your unsent text' }),
    ).toContainText(EXPECTED_TEXT);
    await expect(getReportEditor(page)).toHaveCount(0);

    await assignCase(tenant.radiologist);
    await page.reload();
    await expectRecoveredText(page, draft);
  });

  test('survives a save whose response was lost, without a conflict', async ({
    page,
    context,
    draft,
  }) => {
    await draft.openEditor(page);
    await context.route(DRAFT_URL, async (route) => {
      await route.fetch();
      await route.abort();
    });
    await typeInSection(page, 'Findings', ' Small');
    await getButton(page, 'Save draft').click();
    await waitForSaveStatus(page, 'Saved on this device');
    await context.unrouteAll({ behavior: 'wait' });
    await typeInSection(page, 'Findings', ' effusion.');
    await expectRecoveredText(page, draft);
  });
});

test('shows both versions after a second tab has saved, and keeps the chosen one @phone', async ({
  page,
  context,
  draft,
}) => {
  const secondPage = await context.newPage();
  await draft.openEditor(secondPage);
  await draft.openEditor(page);
  await blockSaves(page);
  await typeInSection(page, 'Findings', TYPED_TEXT);
  await typeInSection(secondPage, 'Findings', ' Old fracture.');
  await saveDraft(secondPage);

  await page.unroute(DRAFT_URL);
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  const versions = page.getByRole('dialog').getByRole('radio');
  await expect(versions).toHaveText([
    /Written here.*Small effusion/s,
    /on the server.*Old fracture/s,
  ]);
  await expect(getButton(page, 'Keep this version')).toBeDisabled();
  await versions.first().click();
  await getButton(page, 'Keep this version').click();
  await waitForSaveStatus(page, 'Saved');
  expect(await draft.getServerHtml()).toContain(`${EXPECTED_TEXT}</p>`);

  await secondPage.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(getReportEditor(secondPage)).toContainText(EXPECTED_TEXT);
});

test('keeps an unsigned addendum within reach after access to its case has ended @phone', async ({
  page,
  server,
  tenant,
  draft,
}) => {
  await signTestReport(tenant.radiologist, draft.caseId);
  await setCaseColumns(server, draft.caseId, {
    assigneeId: tenant.otherRadiologist.userId,
  });
  await openApp(page, tenant.radiologist, draft.path);
  await getButton(page, 'Add addendum').click();
  await page.getByLabel('Addendum text').fill('A small effusion was missed.');
  const banner = getButton(page, 'Some of your report text wasn’t sent');
  await expect(banner).toBeHidden();
  await changeMembership(tenant.admin, tenant.radiologist, {
    locationIds: [tenant.otherLocation.id],
  });
  await expect(banner).toBeVisible();

  await page.goto(`${server.url}/app/worklist`);
  await banner.click();
  const addendum = page.getByRole('region', { name: 'Unsigned addendum' });
  await expect(addendum).toContainText('A small effusion was missed.');

  // The dialog stays open while the refused case is refetched.
  await page.context().setOffline(true);
  await Promise.all([
    page.waitForResponse(`**/cases/${draft.caseId}`),
    page.context().setOffline(false),
  ]);
  await getButton(addendum, 'Discard').click();
  await getButton(page.getByLabel(/^Discard/), 'Discard').click();
  await expect(banner).toBeHidden();
});
