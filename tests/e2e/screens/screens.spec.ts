import { findContrastViolations } from './axeChecks.ts';
import { catalogue } from './catalogue.ts';
import { recordConsoleProblems } from './checks.ts';
import { expectNoDefectsInEitherTheme } from './expectNoDefects.ts';
import { expect, test } from './screenTest.ts';

for (const userName of Object.keys(catalogue)) {
  // Theme and language change together, so each run shows two of their four pairs.
  for (const language of ['en', 'pl']) {
    test(`finds no defect in the screens of ${userName}, starting in ${language} @extended`, async ({
      page,
      driver,
    }) => {
      test.slow();
      await driver.setPreferences({ language });
      const takeConsoleProblems = recordConsoleProblems(page, {
        // The server answers a draft conflict with 409.
        allowsFailedRequests: userName === 'otherRadiologist',
      });
      await driver.visitScreens(userName, async (screenName) => {
        await expectNoDefectsInEitherTheme(driver, screenName);
        expect.soft(takeConsoleProblems(), screenName).toEqual([]);
      });
    });
  }
}

test('reports low contrast in the app’s own screens and dialogs @phone', async ({
  page,
  driver,
}) => {
  async function expectLowContrastReport(text) {
    await page
      .getByText(text)
      .first()
      .evaluate(({ style }) => (style.color = '#444'));
    expect(await findContrastViolations(page, new Set())).toEqual([
      expect.stringContaining(text),
    ]);
  }
  await driver.openPath('admin', 'worklist');
  await expectLowContrastReport('Northgate Imaging');
  await driver.runAction(['worklist.options', 'worklist.cancel.title']);
  await expectLowContrastReport('The case leaves the worklist');
});

test('takes dates and names zones in the app’s language, not the browser’s @phone', async ({
  page,
  driver,
}) => {
  await driver.setPreferences({ language: 'pl' });
  await driver.openPath('admin', 'admin/location/:locationId');
  await expect(
    page.getByRole('button', { name: 'Strefa czasowa: Londyn' }),
  ).toBeVisible();

  await test.step('a toast leaves the title visible', async () => {
    const title = await page.getByRole('heading', { level: 1 }).boundingBox();
    await driver.getControl('common.save').click();
    const toast = page.getByRole('alert').filter({ hasText: 'Zapisano' });
    // With reduced motion, it doesn't slide in.
    expect((await toast.boundingBox()).y).toBeGreaterThan(
      title.y + title.height,
    );
  });

  await driver.openPath('admin', 'visits/form?visitId=:visitId');
  const dateField = page.getByRole('textbox', { name: 'Data' });
  const timeField = page.getByRole('textbox', { name: 'Godzina' });
  await dateField.clear();
  await dateField.pressSequentially('01072026');
  await timeField.clear();
  await timeField.pressSequentially('930');
  await driver.pressControl('appointments.calendar');
  await page.getByRole('button', { name: 'piątek, 3 lipca 2026' }).click();
  await expect(dateField).toHaveValue('03.07.2026');
  await expect(timeField).toHaveValue('09:30');
});
