import { expect } from '../../support/browserTest.ts';
import { findContrastViolations, findMarkupViolations } from './axeChecks.ts';
import { findMissingTranslations, findOverflow } from './checks.ts';
import type { ScreenDriver } from './ScreenDriver.ts';

/** Shared by the tests of a worker. */
const checkedColorKeys = new Set<string>();

export async function expectNoDefects(
  { page, themeName, language }: ScreenDriver,
  screenName,
  { checksMarkup = true } = {},
) {
  const findings = [
    ...(checksMarkup ? await findMarkupViolations(page) : []),
    ...(await findContrastViolations(page, checkedColorKeys)),
    ...(await findOverflow(page)),
    ...(await findMissingTranslations(page, language)),
  ];
  expect
    .soft(findings, `${screenName} (${themeName}, ${language})`)
    .toEqual([]);
}

/** A share link's page starts dark whatever the app's preferences, and is left so. */
async function expectNoDefectsInLightLinkPage(driver, screenName) {
  const { page, language } = driver;
  await driver.pressControl('auth.useLightTheme');
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  await expectNoDefects({ page, language, themeName: 'light' }, screenName, {
    checksMarkup: false,
  });
  await driver.pressControl('auth.useDarkTheme');
}

/** Leaves the app in the other theme and language, in which the next screen then opens. */
export async function expectNoDefectsInEitherTheme(
  driver: ScreenDriver,
  screenName,
) {
  await expectNoDefects(driver, screenName);
  if (driver.page.url().includes('/s/'))
    return expectNoDefectsInLightLinkPage(driver, screenName);
  await driver.togglePreferences();
  await expectNoDefects(driver, screenName, { checksMarkup: false });
}
