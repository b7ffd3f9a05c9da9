import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { createWaitingCase } from '../../../dev/fixtures/worklist.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getReportEditor, getSignedReport } from '../../support/reportSteps.ts';
import { getButton, getField } from '../../support/signIn.ts';
import { waitForUploadCompletion } from '../../support/uploadSteps.ts';
import { getViewport, waitForLosslessFrame } from '../../support/viewer.ts';
import { readWindow } from '../reading/steps.ts';

const MAX_TAB_COUNT = 80;

const getTitle = (page) => page.getByRole('heading', { level: 1 });

/** Runs in the page. Returns the focused control's markup if it has neither an outline nor a caret. */
function findInvisibleFocus() {
  const element = document.activeElement;
  const isIndicated =
    element.matches('body, :read-write') ||
    getComputedStyle(element).outlineStyle !== 'none';
  return isIndicated ? undefined : element.outerHTML.slice(0, 300);
}

/** Presses `key` until `target` has the focus, which must be visible at every stop. */
async function moveFocusTo(target, key = 'Tab') {
  const page = target.page();
  await expect(target).toBeEnabled();
  const element = await target.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await element.evaluate((node) => node === document.activeElement))
      return;
    await page.keyboard.press(key);
    expect(await page.evaluate(findInvisibleFocus)).toBeUndefined();
  }
  throw new Error(`${MAX_TAB_COUNT} presses of ${key} didn't reach ${target}`);
}

async function activateControl(target, key = 'Enter') {
  await moveFocusTo(target);
  await target.page().keyboard.press(key);
}

async function typeInField(page, label, text) {
  await moveFocusTo(getField(page, label));
  await page.keyboard.type(text);
}

async function signIn(page, { url }, mailbox, { email }) {
  await page.goto(url);
  await typeInField(page, 'E-mail', email);
  await typeInField(page, 'Password', `${TEST_PASSWORD}\n`);
  await expect(getField(page, 'Six-digit code')).toBeFocused();
  await page.keyboard.type(findMailedCode(mailbox, email));
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeFocused();
}

test('takes a study from registration to a signed report by keyboard alone @desktop', async ({
  page,
  openSecondBrowser,
  server,
  mailbox,
  tenant,
}) => {
  await test.step('register a patient', async () => {
    await signIn(page, server, mailbox, tenant.staff);
    await moveFocusTo(page.getByRole('tab', { name: 'Patients' }), 'Shift+Tab');
    await page.keyboard.press('Enter');
    await activateControl(getButton(page, 'Add patient').first());
    await typeInField(page, 'First name', 'Ada');
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Last name')).toBeFocused();
    await typeInField(page, 'Last name', 'Lindqvist');
    await typeInField(page, 'Date of birth', '23041961');
    await activateControl(page.getByRole('radio', { name: 'Female' }), 'Space');
    await page.keyboard.press('ArrowLeft');
    await expect(
      page.getByRole('radio', { name: 'Unknown', checked: false }),
    ).toBeFocused();
    await page.keyboard.press('ArrowDown');
    await expect(
      page.getByRole('radio', { name: 'Female', checked: true }),
    ).toBeFocused();
    await activateControl(getButton(page, 'Save'));
  });

  await test.step('upload a study', async () => {
    await activateControl(getButton(page, 'Upload study').first());
    const chooser = page.waitForEvent('filechooser');
    await activateControl(getButton(page, 'Choose files'));
    await (
      await chooser
    ).setFiles(
      buildTestStudy().files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/dicom',
        buffer: bytes,
      })),
    );
    await activateControl(getButton(page, 'Upload 12 files'));
    await waitForUploadCompletion(page);
  });

  const reader = await openSecondBrowser();
  await test.step('open the case from the worklist', async () => {
    await signIn(reader, server, mailbox, tenant.radiologist);
    await moveFocusTo(
      reader.getByRole('tab', { name: 'Worklist' }),
      'Shift+Tab',
    );
    await reader.keyboard.press('Enter');
    await expect(getTitle(reader)).toHaveText('Worklist');
    await activateControl(
      reader.getByRole('article').getByRole('button', { name: 'NG-000001' }),
    );
    await waitForLosslessFrame(reader);
  });

  await test.step('scroll and window', async () => {
    await moveFocusTo(getViewport(reader).getByRole('slider'));
    await reader.keyboard.press('ArrowDown');
    await waitForLosslessFrame(reader, { imageNumber: 2 });
    await reader.keyboard.press('3');
    await expect
      .poll(() => readWindow(reader))
      .toEqual({ center: -600, width: 1500 });
    await reader.keyboard.press('Shift+ArrowDown');
    await reader.keyboard.press('Shift+ArrowRight');
    // A step moves the centre by a twentieth of the width; ten steps double the width.
    await expect
      .poll(() => readWindow(reader))
      .toEqual({ center: -525, width: expect.closeTo(1500 * 2 ** 0.1, 0) });
  });

  await test.step('write and sign the report', async () => {
    await activateControl(getButton(reader, 'Claim and start report'));
    await activateControl(reader.getByRole('button', { name: 'Best match' }));
    await moveFocusTo(getReportEditor(reader));
    await reader.keyboard.press('ControlOrMeta+End');
    await reader.keyboard.type(' No nodule.');
    await activateControl(getButton(reader, 'Sign'));
    await expect(getField(reader, 'Password')).toBeFocused();
    await reader.keyboard.type(`${TEST_PASSWORD}\n`);
    await expect(getSignedReport(reader)).toContainText('No nodule.');
    await expect(getTitle(reader)).toBeFocused();
  });
});

test('moves the focus into screens and dialogs, and back to what opened them', async ({
  page,
  server,
  tenant,
}) => {
  await createWaitingCase(server, tenant);
  await openApp(page, tenant.admin, 'worklist');
  const row = page.getByRole('article').getByRole('button').first();
  await activateControl(row);
  await expect(getTitle(page)).toContainText('Lindqvist');
  await expect(getTitle(page)).toBeFocused();
  await moveFocusTo(getButton(page, 'Back'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(row).toBeFocused();

  await activateControl(getButton(page, 'Options'));
  await activateControl(getButton(page, 'Change priority'));
  const dialog = page.getByRole('dialog', { name: 'Change priority' });
  await expect(dialog).toBeFocused();
  for (let tabCount = 0; tabCount < 8; tabCount++) {
    await page.keyboard.press('Tab');
    await expect(dialog.locator(':focus')).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Options')).toBeFocused();
});
