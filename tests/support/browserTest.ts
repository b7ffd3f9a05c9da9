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
import { ContextPool } from './ContextPool.ts';

export { openApp } from '../../dev/fixtures/openApp.ts';
export { expect };

/**
 * Each worker has one `server`, which serves the exported web app and sends mail
 * over SMTP to `mailbox`. `tenant` is new for each test. An uncaught error in a
 * page fails the test.
 */
export const test = baseTest.extend<
  { tenant: TestTenant; openSecondBrowser: () => Promise<Page> },
  { server: TestServer; mailbox: MailReceiver; contextPool: ContextPool }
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
      await server.closeServer();
    },
    { scope: 'worker' },
  ],
  tenant: async ({ server }, use) => use(await createTestTenant(server)),
  contextPool: [
    async ({ browser, server }, use) => {
      await using pool = new ContextPool(browser, server.url);
      await use(pool);
    },
    { scope: 'worker' },
  ],
  /** Each call returns a page with its own storage, for another user. */
  openSecondBrowser: async (
    {
      contextPool,
      server,
      bypassCSP,
      colorScheme,
      deviceScaleFactor,
      hasTouch,
      isMobile,
      locale,
      permissions,
      reducedMotion,
      serviceWorkers,
      timezoneId,
      viewport,
    },
    use,
    testInfo,
  ) => {
    const options = {
      ...{ bypassCSP, permissions, serviceWorkers },
      ...{ colorScheme, locale, reducedMotion, timezoneId },
      ...{ deviceScaleFactor, hasTouch, isMobile, viewport },
    };
    const pageErrors = [];
    const recordError = (event) => pageErrors.push(event.error());
    await using resources = new AsyncDisposableStack();
    await use(async () => {
      const entry = await contextPool.acquireEntry(options);
      entry.context.on('weberror', recordError);
      resources.defer(() => {
        entry.context.off('weberror', recordError);
        // Playwright saves a failed test's page snapshot when its context closes.
        if (testInfo.errors.length > 0) entry.isReusable = false;
        return contextPool.releaseEntry(entry);
      });
      return entry.page;
    });
    server.clock.setTime(new Date());
    expect(pageErrors).toEqual([]);
  },
  page: async ({ openSecondBrowser }, use) => use(await openSecondBrowser()),
  context: ({ page }, use) => use(page.context()),
});

/** Opens a section from the side rail, the tab bar or the More tab. */
export async function openSection(page, name) {
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  const tab = page.getByRole('tab', { name });
  if (await tab.isVisible()) return tab.click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
