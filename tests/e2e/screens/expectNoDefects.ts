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

/** Leaves the app in the other theme and language, in which the next screen then opens. */
export async function expectNoDefectsInEitherTheme(
  driver: ScreenDriver,
  screenName,
) {
  await expectNoDefects(driver, screenName);
  // The share link's page has one theme.
  if (driver.page.url().includes('/s/')) return;
  await driver.togglePreferences();
  await expectNoDefects(driver, screenName, { checksMarkup: false });
}
