import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import {
  createAssignedCase,
  saveTestDraft,
} from '../../../dev/fixtures/reports.ts';
import {
  expect,
  openApp,
  test as browserTest,
} from '../../support/browserTest.ts';
import { getReportEditor } from '../../support/reportSteps.ts';

export { expect, openApp };

export const DRAFT_URL = '**/report/draft';

/** `draft` is a case of `tenant.radiologist` with `TEST_REPORT_HTML` saved. */
export const test = browserTest.extend({
  draft: async ({ server, tenant }, use) => {
    const { radiologist } = tenant;
    const { id } = await createAssignedCase(server, tenant);
    await saveTestDraft(radiologist, id);
    const path = `cases/${id}/report`;
    await use({
      caseId: id,
      path,
      saveHtml: (html) => saveTestDraft(radiologist, id, html),
      getServerHtml: async () =>
        (
          await radiologist.api.callRoute(reportRoutes.getDraft, {
            params: { id },
          })
        ).bodyHtml,
      async openEditor(page) {
        await openApp(page, radiologist, path);
        await expect(getReportEditor(page)).toBeVisible();
      },
    });
  },
});

export function waitForSaveStatus(page, status) {
  return expect(page.getByText(status, { exact: true })).toBeVisible();
}

export async function saveDraft(page) {
  await page.getByRole('button', { name: 'Save draft' }).click();
  await waitForSaveStatus(page, 'Saved');
}

/** Fails every save until `unroute(DRAFT_URL)`, so that only the device can keep the text. */
export function blockSaves(pageOrContext) {
  return pageOrContext.route(DRAFT_URL, (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
}

export function pasteIntoEditor(page, type, text) {
  return getReportEditor(page).evaluate(
    (element, data) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(...data);
      element.dispatchEvent(
        new ClipboardEvent('paste', {
          clipboardData,
          bubbles: true,
          cancelable: true,
        }),
      );
    },
    [type, text],
  );
}
