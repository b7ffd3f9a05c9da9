import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import {
  createAssignedCase,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { changeMembership } from '../../../dev/fixtures/tenants.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton } from '../../support/signIn.ts';

const HISTORY = 'Haemoptysis for a week';
const isApiUrl = ({ pathname }) => !pathname.startsWith('/app/');

function readCache(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('sagitta.cache.'))
      .join(),
  );
}

async function openWorklistAndCase(page, user, { id, patient }) {
  await page.goto(`${user.api.url}/app/worklist`);
  await expect(page.getByText(patient.mrn)).toBeVisible();
  await page.goto(`${user.api.url}/app/cases/${id}`);
  await expect(page.getByText(HISTORY)).toBeVisible();
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('shows the worklist and the case after a reload without the server, until sign-out', async ({
    page,
    server,
    tenant,
  }) => {
    const { radiologist, staff } = tenant;
    const assignedCase = await createAssignedCase(server, tenant, {
      history: HISTORY,
    });
    await signTestReport(radiologist, assignedCase.id, {
      status: 'preliminary',
    });
    await openApp(page, staff);
    await openWorklistAndCase(page, staff, assignedCase);
    await expect(page.getByText('The lungs are clear.')).toBeVisible();
    expect(await readCache(page)).not.toMatch(/Haemoptysis|Lindqvist/);

    await page.evaluate(() => navigator.serviceWorker.ready);

    const banner = page
      .getByRole('status')
      .filter({ hasText: 'You’re offline' });
    await server.restartServer(async () => {
      await openWorklistAndCase(page, staff, assignedCase);
      await page.reload();
      await expect(page.getByText('The lungs are clear.')).toBeVisible();
      await expect(banner).toBeVisible();
      await setCaseColumns(server, assignedCase.id, {
        history: 'Corrected history',
      });
    });
    await expect(page.getByText('Corrected history')).toBeVisible();
    await expect(banner).toBeHidden();

    await page.goto(`${server.url}/app/settings`);
    await getButton(page, 'Sign out').click();
    await getButton(
      page.getByRole('dialog').or(page.getByRole('alertdialog')),
      'Sign out',
    ).click();
    await expect.poll(() => readCache(page)).toBe('');
  });
});

test('disables Claim while offline @phone', async ({
  page,
  context,
  server,
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  await setCaseColumns(server, id, {
    status: 'unassigned',
    uploadedAt: new Date(),
  });
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(getButton(page, 'Claim')).toBeEnabled();
  await context.setOffline(true);
  await expect(getButton(page, 'Claim')).toBeDisabled();
  await context.setOffline(false);
  await expect(getButton(page, 'Claim')).toBeEnabled();
});

const REFUSALS = {
  'the case is reassigned': ({ server, caseId }) =>
    setCaseColumns(server, caseId, {
      assigneeId: null,
      assignedAt: null,
      status: 'unassigned',
    }),
  'the member is deactivated': ({ tenant }) =>
    changeMembership(tenant.admin, tenant.radiologist, { active: false }),
};

for (const [title, removeAccess] of Object.entries(REFUSALS)) {
  test(`drops its copies when ${title} @phone`, async ({
    page,
    server,
    tenant,
  }) => {
    const { radiologist, otherLocation } = tenant;
    const testCase = await createTestCase(tenant, {
      history: HISTORY,
      locationId: otherLocation.id,
    });
    const now = new Date();
    await setCaseColumns(server, testCase.id, {
      status: 'assigned',
      assigneeId: radiologist.userId,
      uploadedAt: now,
      assignedAt: now,
    });
    await openApp(page, radiologist);
    await openWorklistAndCase(page, radiologist, testCase);
    expect(await readCache(page)).toContain(testCase.id);

    await removeAccess({ server, tenant, caseId: testCase.id });
    await page.reload();
    await expect.poll(() => readCache(page)).not.toContain(testCase.id);
    await page.route(isApiUrl, (route) => route.abort());
    for (const path of ['worklist', `cases/${testCase.id}`]) {
      await page.goto(`${server.url}/app/${path}`);
      await expect(
        getButton(page, /^(Try again|Sign out)$/).first(),
      ).toBeVisible();
      await expect(page.getByText(testCase.patient.mrn)).toHaveCount(0);
    }
  });
}

test('offers no addendum offline, and says to phone a critical result @phone', async ({
  page,
  context,
  server,
  tenant,
}) => {
  const { id } = await createAssignedCase(server, tenant, {
    referrerPhone: '020 7946 0321',
  });
  await signTestReport(tenant.radiologist, id);
  await openApp(page, tenant.radiologist, `cases/${id}/report`);
  await expect(getButton(page, 'Add addendum')).toBeEnabled();
  await context.setOffline(true);
  await expect(getButton(page, 'Add addendum')).toBeDisabled();

  await getButton(page, 'Flag critical result').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Phone them now.*7946 ?0321/,
  );
  await expect(getButton(page, 'Alert the centre')).toBeDisabled();
  await context.setOffline(false);
  await expect(getButton(page, 'Alert the centre')).toBeEnabled();
});
