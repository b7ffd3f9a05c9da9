import { test as baseTest, expect, type Page } from '@playwright/test';
import { SmtpMailer } from '@sagitta/server/infrastructure/mail/SmtpMailer.ts';
import {
  createTestTenant,
  type TestTenant,
} from '../../dev/fixtures/tenants.ts';
import {
  startMailReceiver,
  type MailReceiver,
} from '../../dev/mail/startMailReceiver.ts';
import { startTestServer, type TestServer } from '../../dev/startTestServer.ts';

export { openApp } from '../../dev/fixtures/openApp.ts';
export { expect };

/**
 * Each worker has one `server`, which serves the exported web app and sends mail
 * over SMTP to `mailbox`. `tenant` is new for each test. An uncaught error in a
 * page fails the test.
 */
export const test = baseTest.extend<
  { tenant: TestTenant; openSecondBrowser: () => Promise<Page> },
  { server: TestServer; mailbox: MailReceiver }
>({
  mailbox: [
    async ({}, use) => {
      const mailbox = await startMailReceiver();
      await use(mailbox);
      await mailbox[Symbol.asyncDispose]();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mailbox }, use) => {
      const mailer = new SmtpMailer(mailbox.smtpUrl, 'no-reply@sagitta.test');
      const server = await startTestServer({ adapters: { mailer } });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  tenant: async ({ server }, use) => use(await createTestTenant(server)),
  context: async ({ context, server }, use) => {
    const pageErrors = [];
    context.on('weberror', (event) => pageErrors.push(event.error()));
    await use(context);
    server.clock.setTime(new Date());
    expect(pageErrors).toEqual([]);
  },
  /** Returns a page with its own storage, for a second user. */
  openSecondBrowser: async ({ browser }, use) => {
    const pages = [];
    await use(async () => {
      pages.push(await browser.newPage());
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

/** Opens a section from the side rail, the tab bar or the More tab. */
export async function openSection(page, name) {
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  const tab = page.getByRole('tab', { name });
  if (await tab.isVisible()) return tab.click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
