import { expect, test } from '../support/browserTest.ts';
import { ContextPool } from '../support/ContextPool.ts';

test("reuses a context without the last test's state, unless that can't be undone @desktop", async ({
  browser,
  server,
  timezoneId,
}) => {
  await using pool = new ContextPool(browser, server.url);
  const healthUrl = `${server.url}/health`;
  const firstEntry = await pool.acquireEntry({ timezoneId });
  const { context, page } = firstEntry;
  await page.goto(healthUrl);
  await page.evaluate(() => {
    document.cookie = localStorage.item = sessionStorage.item = 'stale=1';
    return caches.open('stale');
  });
  await context.route('**', (route) => route.abort());
  await context.setOffline(true);
  await pool.releaseEntry(firstEntry);

  const secondEntry = await pool.acquireEntry({ timezoneId });
  expect(secondEntry.context).toBe(context);
  await secondEntry.page.goto(healthUrl);
  expect(
    await secondEntry.page.evaluate(async () =>
      [document.cookie, localStorage, sessionStorage, await caches.keys()].map(
        ({ length }) => length,
      ),
    ),
  ).toEqual([0, 0, 0, 0]);
  expect(
    await secondEntry.page.evaluate(() => [
      navigator.language,
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    ]),
  ).toEqual(['en-GB', 'Europe/London']);

  await secondEntry.page.clock.install();
  await pool.releaseEntry(secondEntry);
  expect(browser.contexts()).not.toContain(context);
});
