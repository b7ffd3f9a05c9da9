import { catalogue } from './catalogue.ts';
import {
  findAxeViolations,
  findMissingTranslations,
  findOverflow,
  recordConsoleProblems,
} from './checks.ts';
import { expect, test } from './screenTest.ts';

// Blocking the service worker would log a warning.
test.use({ serviceWorkers: 'allow' });

for (const themeName of ['dark', 'light']) {
  for (const userName of Object.keys(catalogue)) {
    test(`finds no defect in the ${themeName} screens of ${userName}`, async ({
      page,
      driver,
      isMobile,
    }) => {
      test.slow();
      // Each size and each theme is seen in both languages.
      const language = isMobile === (themeName === 'dark') ? 'en' : 'pl';
      await driver.setPreferences({ themeName, language });
      const takeConsoleProblems = recordConsoleProblems(page);
      await driver.visitScreens(userName, async (screenName) => {
        const findings = [
          ...(await findAxeViolations(page)),
          ...(await findOverflow(page)),
          ...(await findMissingTranslations(page, language)),
          ...takeConsoleProblems(),
        ];
        expect.soft(findings, screenName).toEqual([]);
      });
    });
  }
}
