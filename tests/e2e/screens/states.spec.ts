import { catalogue } from './catalogue.ts';
import { recordConsoleProblems } from './checks.ts';
import { expectNoDefects } from './expectNoDefects.ts';
import { PLACEHOLDER_SELECTOR, ScreenDriver } from './ScreenDriver.ts';
import { expect, test } from './screenTest.ts';

/** One path per registered screen. An admin can open them all. */
const PATHS = new Map(
  [...catalogue.admin, ...catalogue.staff, ...catalogue.radiologist]
    .filter(({ name }) => !name.includes('('))
    .map(({ name, path }) => [name, path]),
);

/** One screen per kind of skeleton. Only these are also opened on a desktop. */
const DISTINCT_SCREENS = ['Dashboard', 'Worklist', 'Case', 'Member'];

const EMPTY_SCREENS = [
  'Dashboard',
  'Worklist',
  'Notifications',
  'SharedCases',
  'StudyReviews',
  'Patients',
  'Appointments',
  'Visits',
  'Billing',
  'Doctors',
  'ActiveLinks',
  'UploadQueue',
];

const OFFLINE_SCREENS = ['Worklist', 'Patient', 'Case', 'Report'];

const getPreferences = (isMobile) =>
  isMobile ? { themeName: 'light', language: 'pl' } : {};

test('shows a skeleton while a screen loads, and a retry when it fails @extended', async ({
  page,
  driver,
  isMobile,
}) => {
  test.slow();
  const takeConsoleProblems = recordConsoleProblems(page, {
    allowsFailedRequests: true,
  });
  await driver.setPreferences(getPreferences(isMobile));
  const loadingScreens = [];
  for (const name of isMobile ? PATHS.keys() : DISTINCT_SCREENS) {
    await driver.suspendRequests();
    await driver.openPath('admin', PATHS.get(name));
    const placeholders = page
      .locator(PLACEHOLDER_SELECTOR)
      .filter({ visible: true });
    if ((await placeholders.count()) === 0) continue;
    loadingScreens.push(name);
    // The other screens use the same skeletons and error states.
    const options = { checksMarkup: DISTINCT_SCREENS.includes(name) };
    await expectNoDefects(driver, `${name}, loading`, options);
    await driver.failRequests();
    await expectNoDefects(driver, `${name}, failed`, options);
    expect
      .soft(
        await driver.getControl('common.retry').count(),
        `the retry of ${name}`,
      )
      .toBe(1);
  }
  expect(loadingScreens).toEqual(expect.arrayContaining(DISTINCT_SCREENS));
  expect(takeConsoleProblems()).toEqual([]);
});

test('explains each empty list of a new tenant @phone', async ({
  page,
  server,
  tenant,
  isMobile,
}) => {
  const takeConsoleProblems = recordConsoleProblems(page);
  const driver = new ScreenDriver(page, server, tenant);
  await driver.setPreferences(getPreferences(isMobile));
  for (const name of EMPTY_SCREENS) {
    await driver.openPath('admin', PATHS.get(name));
    await expect.soft(page.getByRole('status').first(), name).toBeVisible();
    await expectNoDefects(driver, `${name}, empty`);
  }
  expect(takeConsoleProblems()).toEqual([]);
});

test('keeps opened screens readable offline, below a banner', async ({
  page,
  context,
  driver,
  isMobile,
}) => {
  const takeConsoleProblems = recordConsoleProblems(page, {
    allowsFailedRequests: true,
  });
  await driver.setPreferences(getPreferences(isMobile));
  const getVisibleText = (text) =>
    page.getByText(text).filter({ visible: true }).first();
  const banner = getVisibleText(driver.t('common.offline'));
  for (const name of isMobile ? OFFLINE_SCREENS : ['Case']) {
    await driver.openPath('radiologist', PATHS.get(name));
    await context.setOffline(true);
    await expect(banner).toBeVisible();
    await expect(getVisibleText('NG-000100')).toBeVisible();
    await expectNoDefects(driver, `${name}, offline`);
    await context.setOffline(false);
    await expect(banner).toBeHidden();
  }
  expect(takeConsoleProblems()).toEqual([]);
});
