import { catalogue } from './catalogue.ts';
import { findCompressedContent, findOverflow } from './checks.ts';
import { expect, test } from './screenTest.ts';

/** A 1440x900 window at 200% zoom, and the narrowest window of WCAG 1.4.10. */
const ZOOMED_SIZES = [
  { width: 720, height: 450 },
  { width: 320, height: 568 },
];

const WORKFLOW_ENTRIES = {
  visitor: /^(SignIn|ShareLink)$/,
  staff: /^(PatientForm|Upload)$/,
  radiologist: /^(Worklist|Case|Viewer|Report)$/,
};

async function expectUsableLayout(page, screenName) {
  const findings = [
    ...(await findOverflow(page)),
    ...(await findCompressedContent(page)),
  ];
  expect
    .soft(findings, `${screenName} at ${page.viewportSize().width}`)
    .toEqual([]);
}

/** Sets the browser's own font size, which scales the app's text as a phone's setting does. */
async function doubleFontSize(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

test('follows the browser’s font size @desktop', async ({ page, driver }) => {
  await doubleFontSize(page);
  await driver.openPath('radiologist', 'cases/:caseId/report');
  await expect(page.getByRole('textbox')).toHaveCSS('font-size', '30px');
  await expectUsableLayout(page, 'Report');
  await driver.openPath('radiologist', 'worklist');
  await expect(page.getByRole('searchbox')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Next case')).toHaveCSS('font-size', '30px');
  await expectUsableLayout(page, 'Worklist');
});

for (const [userName, entryPattern] of Object.entries(WORKFLOW_ENTRIES)) {
  test(`keeps the workflow of ${userName} usable at 200% zoom @desktop @extended`, async ({
    page,
    driver,
  }) => {
    test.slow();
    await page.setViewportSize(ZOOMED_SIZES[0]);
    await driver.setPreferences({ language: 'pl' });
    await driver.visitScreens(
      userName,
      async (screenName) => {
        const { width } = page.viewportSize();
        await expectUsableLayout(page, screenName);
        await page.setViewportSize(
          ZOOMED_SIZES.find((size) => size.width !== width),
        );
        await driver.waitUntilIdle();
        await expectUsableLayout(page, screenName);
      },
      entryPattern,
    );
  });
}

for (const userName of Object.keys(catalogue)) {
  test(`keeps the screens of ${userName} usable at 200% font size @phone @extended`, async ({
    page,
    driver,
  }) => {
    test.slow();
    await doubleFontSize(page);
    await driver.visitScreens(userName, (screenName) =>
      expectUsableLayout(page, screenName),
    );
  });
}
