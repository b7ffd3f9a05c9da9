import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton, getField, signInThroughUi } from '../../support/signIn.ts';
import {
  chooseFiles,
  startUpload,
  waitForUploadCompletion,
} from '../../support/uploadSteps.ts';
import { getCaseFiles } from '../upload/support.ts';

async function endSessionInForm(page, user) {
  await openApp(page, user, 'settings/profile');
  await getField(page, 'Signature name').fill('Half typed');
  await user.api.callRoute(authRoutes.signOut);
  await expect(page.getByText('Sign in to carry on')).toBeVisible();
  await expect(getField(page, 'Signature name')).toHaveCount(0);
}

test('returns to the page and its half-filled form after a 401 @phone', async ({
  page,
  mailbox,
  tenant: { staff },
}) => {
  await endSessionInForm(page, staff);
  await signInThroughUi(page, mailbox, staff.email);
  await expect(getField(page, 'Signature name')).toHaveValue('Half typed');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
});

test('finishes an upload that a 401 interrupted @desktop', async ({
  page,
  mailbox,
  tenant,
}) => {
  const { id: caseId } = await createTestCase(tenant);
  const sessionEnd = Promise.withResolvers();
  await page.route(
    ({ pathname }) => pathname.endsWith('/files'),
    async (route) => {
      if (route.request().method() === 'POST') await sessionEnd.promise;
      await route.continue();
    },
  );
  await openApp(page, tenant.staff, `upload?caseId=${caseId}`);
  await chooseFiles(page, buildTestStudy().files);
  await startUpload(page);

  await tenant.staff.api.callRoute(authRoutes.signOut);
  const refusal = page.waitForResponse(
    (response) =>
      response.status() === 401 && response.request().method() === 'POST',
  );
  sessionEnd.resolve();
  await refusal;
  await signInThroughUi(page, mailbox, tenant.staff.email);
  await waitForUploadCompletion(page);
  expect(await getCaseFiles(tenant.admin, caseId)).toMatchObject({
    storedFileCount: 12,
    problems: [],
  });
});

test("gives another user nothing of the previous user's page @desktop", async ({
  page,
  mailbox,
  tenant,
}) => {
  await endSessionInForm(page, tenant.staff);
  await signInThroughUi(page, mailbox, tenant.otherStaff.email);
  await expect(
    page.getByRole('tab', { name: 'Dashboard', selected: true }),
  ).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
  expect(await page.content()).not.toMatch(/Half typed|Tom Ellery/);
});

test('offers a retry when the session cannot be loaded @phone', async ({
  page,
  tenant,
}) => {
  await page.route('**/auth/session', (route) => route.abort());
  await openApp(page, tenant.staff);
  await expect(page.getByText('can’t reach the server')).toBeVisible();
  await page.unroute('**/auth/session');
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Worklist' })).toBeVisible();
});

test('offers a retry after the 15 s timeout, and explains a 403 @desktop', async ({
  page,
  tenant,
}) => {
  // The page's clock doesn't drive XMLHttpRequest.timeout, so the first save's is recorded and shortened.
  await openApp(page, tenant.staff, 'settings/profile');
  await getField(page, 'Signature name').fill('T. Ellery');
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (String(body).includes('signatureName') && !window.saveTimeoutMs) {
        window.saveTimeoutMs = this.timeout;
        this.timeout = 100;
      }
      send.call(this, body);
    };
  });
  await page.route('**/me', () => undefined);
  await getButton(page, 'Save').click();
  await expect(page.getByText('taking too long')).toBeVisible();
  expect(await page.evaluate(() => window.saveTimeoutMs)).toBe(15_000);

  await page.route('**/me', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({
          status: 403,
          json: { error: { code: 'forbidden', message: '' } },
        })
      : route.continue(),
  );
  await getButton(page, 'Try again').click();
  await expect(page.getByText('You don’t have permission')).toBeVisible();
  await expect(getField(page, 'Signature name')).toHaveValue('T. Ellery');
});
