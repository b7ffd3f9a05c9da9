import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getSignedReport } from '../../support/reportSteps.ts';
import { getButton, getField } from '../../support/signIn.ts';
import { waitForLosslessFrame } from '../../support/viewer.ts';

/** Counts the presses that the page receives while `runSteps` runs. */
async function countTaps(page, runSteps) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runSteps();
  return (await counter.jsonValue()).tapCount;
}

/** Fails if the user would have to scroll first. */
async function tapButton(page, name) {
  const button = getButton(page, name).first();
  await expect(button).toBeInViewport({ ratio: 0.9 });
  await button.click();
}

test('announces an urgent case, and shows the first image at most two taps after a STAT alarm', async ({
  page,
  tenant,
  isMobile,
}) => {
  const params = await uploadTestStudy(tenant);
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(page.getByRole('article')).toBeVisible();
  for (const priority of ['urgent', 'stat']) {
    await tenant.staff.api.callRoute(caseRoutes.setCasePriority, {
      params,
      body: { priority },
    });
    await expect(page.getByRole('alert')).toContainText(
      `${priority} case waiting`,
      { ignoreCase: true },
    );
  }
  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'View');
    if (isMobile) await tapButton(page, 'Open viewer');
    await waitForLosslessFrame(page);
  });
  expect(tapCount).toBe(isMobile ? 2 : 1);
});

for (const status of ['unassigned', 'assigned']) {
  test(`opens an urgent ${status} case in at most two taps, and signs it in four`, async ({
    page,
    tenant,
    isMobile,
  }) => {
    const params = await uploadTestStudy(tenant, undefined, {
      priority: 'urgent',
    });
    if (status === 'assigned') {
      await tenant.admin.api.callRoute(caseRoutes.assignCases, {
        body: { caseIds: [params.id], assigneeId: tenant.radiologist.userId },
      });
    }
    await openApp(page, tenant.radiologist, 'notifications');
    const openingTapCount = await countTaps(page, async () => {
      await tapButton(page, /CT Chest/);
      if (isMobile) await tapButton(page, 'Open viewer');
      await waitForLosslessFrame(page);
    });
    expect(openingTapCount).toBe(isMobile ? 2 : 1);

    // On a phone, one starts from the viewer and the other from the case's page.
    if (isMobile && status === 'assigned') await tapButton(page, 'Back');
    const signingTapCount = await countTaps(page, async () => {
      await tapButton(
        page,
        status === 'assigned' ? 'Start report' : /^Claim and/,
      );
      await tapButton(page, /Best match/);
      await tapButton(page, 'Sign');
      await expect(getField(page, 'Password')).toBeFocused();
      await page.keyboard.type(TEST_PASSWORD);
      await tapButton(page, 'Sign as final');
      await expect(getSignedReport(page)).toContainText('Impression');
    });
    expect(signingTapCount).toBe(4);
    await expect(getSignedReport(page)).not.toContainText('[');
  });
}
