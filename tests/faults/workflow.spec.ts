import { readFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { sql } from 'kysely';
import {
  buildTestStudy,
  getTestPixelValue,
} from '../../dev/dicom/buildTestStudy.ts';
import { getTrustingChromiumOptions } from '../../dev/production/certificate.ts';
import { startProductionServer } from '../../dev/production/startProductionServer.ts';
import { matchDisplayValue, signAndReadReport } from '../e2e/reading/steps.ts';
import { openSection } from '../support/browserTest.ts';
import { clickButton, getTextbox } from '../support/patientForm.ts';
import { readPdfPages } from '../support/readPdf.ts';
import {
  getField,
  completeRegistration,
  registerThroughUi,
} from '../support/signIn.ts';
import { uploadStudy } from '../support/uploadSteps.ts';
import {
  goToImage,
  readDisplayValues,
  waitForLosslessFrame,
} from '../support/viewer.ts';
import { assertNoLeaks, FINDING, PATIENT } from './support/leaks.ts';

const ADMIN_EMAIL = 'admin@sagitta.test';
const READER_EMAIL = 'reader@sagitta.test';

const test = baseTest.extend({
  launchOptions: [
    async ({}, use) => use(await getTrustingChromiumOptions()),
    { scope: 'worker' },
  ],
});

/** Adds the hosts that the page and its workers contact, and their errors and policy violations, to `observations`. */
async function openObservedPage(browser, { hosts, problems }) {
  const context = await browser.newContext();
  function recordHost(request) {
    const { host } = new URL(request.url());
    // blob: and data: URLs have none.
    if (host) hosts.add(host);
  }
  context.on('request', recordHost);
  context.on('weberror', (event) => problems.push(event.error().message));
  context.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text()))
      problems.push(message.text());
  });
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      console.error(
        `Content Security Policy: ${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      ),
    ),
  );
  return (await context.newPage()).on('websocket', recordHost);
}

test('takes a study from registration to a shared report over HTTPS', async ({
  browser,
}) => {
  await using server = await startProductionServer({
    LOG_LEVEL: 'debug',
    SIGNUP_ALLOWLIST: ADMIN_EMAIL,
  });
  const { mailReceiver } = server;
  expect(server.url).toMatch(/^https:/);
  const { rows } = await sql`SHOW is_superuser`.execute(server.ownerDb);
  expect(rows).toEqual([{ isSuperuser: 'off' }]);
  const observations = { hosts: new Set(), problems: [] };
  const admin = await openObservedPage(browser, observations);
  const reader = await openObservedPage(browser, observations);

  await test.step('register and create a tenant', async () => {
    await admin.goto(server.url);
    await registerThroughUi(admin, mailReceiver, ADMIN_EMAIL, 'Helen Marsh');
    await admin.getByRole('button', { name: 'Create an organisation' }).click();
    await getField(admin, 'Organisation name').fill('Baltic Radiology');
    await admin.keyboard.press('Enter');
    await getField(admin, 'Location name').fill('Northgate Imaging');
    await admin.keyboard.press('Enter');
    for (const name of [/^Country:/, /^Time zone:/]) {
      await admin.getByRole('button', { name }).waitFor();
      await clickButton(admin, 'Continue');
    }
    await admin.getByRole('radio', { name: /^No/ }).click();
    await clickButton(admin, 'Create organisation');
  });

  await test.step('invite a radiologist', async () => {
    await openSection(admin, 'Admin');
    await admin.getByRole('button', { name: /^Team/ }).click();
    await clickButton(admin, 'Invite someone');
    await getField(admin, 'E-mail').fill(READER_EMAIL);
    await admin.getByRole('radio', { name: /^Radiologist/ }).click();
    await admin.getByRole('checkbox', { name: 'Northgate Imaging' }).check();
    await clickButton(admin, 'Send invitation');
    await expect.poll(() => mailReceiver.messages[0].to).toBe(READER_EMAIL);
    await reader.goto(/https:\S+/.exec(mailReceiver.messages[0].text)[0]);
    await completeRegistration(
      reader,
      mailReceiver,
      READER_EMAIL,
      'Amara Okafor',
    );
    await clickButton(reader, 'Accept');
    await openSection(reader, 'Worklist');
  });

  await test.step('add a patient and upload a study', async () => {
    await openSection(admin, 'Patients');
    await clickButton(admin, 'Add patient');
    await expect(getTextbox(admin, 'MRN')).toHaveValue(/1$/);
    for (const [label, text] of [
      ['First name', PATIENT.firstName],
      ['Last name', PATIENT.lastName],
      ['Date of birth', PATIENT.birthDate.split('-').reverse().join('/')],
      ['MRN', PATIENT.mrn],
    ]) {
      await getTextbox(admin, label).fill(text);
    }
    await admin.getByRole('radio', { name: 'Female' }).click();
    await clickButton(admin, 'Save');
    await clickButton(admin, 'Upload study');
    await uploadStudy(admin, buildTestStudy({ patient: PATIENT }).files);
    await admin.goto(`${server.url}/app/`);
  });

  await test.step('read and sign', async () => {
    await expect(reader.getByRole('article')).toContainText(PATIENT.mrn);
    await clickButton(reader, 'Claim');
    await waitForLosslessFrame(reader);
    await goToImage(reader, 3);
    expect(await readDisplayValues(reader, [[32, 30]])).toEqual([
      matchDisplayValue(getTestPixelValue(32, 30, 2), {
        center: 40,
        width: 400,
      }),
    ]);
    await signAndReadReport(reader, admin, FINDING);
  });

  await test.step('share', async () => {
    await clickButton(admin, 'Share');
    await admin
      .getByRole('checkbox', { name: 'Include the final report' })
      .click();
    await clickButton(admin, 'Create link');
    const recipient = await openObservedPage(browser, observations);
    await recipient.goto(await admin.getByText(/^https:.*\/s\//).textContent());
    await waitForLosslessFrame(recipient);
    await clickButton(recipient, 'Report');
    await expect(recipient.getByText(FINDING)).toBeVisible();
    const download = recipient.waitForEvent('download');
    await clickButton(recipient, 'Download PDF');
    const pdf = await readFile(await (await download).path());
    expect((await readPdfPages(pdf)).join().replace(/\s+/g, ' ')).toContain(
      FINDING,
    );
  });

  expect(observations).toEqual({
    hosts: new Set([new URL(server.url).host]),
    problems: [],
  });
  await Promise.all(browser.contexts().map((context) => context.close()));
  await assertNoLeaks(server);
});
