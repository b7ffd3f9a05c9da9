import { mock } from 'node:test';
import { expect, openApp, test } from '../../support/browserTest.ts';

const isProbe = (request) =>
  request.url().includes('/health') && !request.isNavigationRequest();
const getOfflineBanner = (page) =>
  page.getByRole('status').filter({ hasText: 'You’re offline' });

test('stays offline while the server is down, and then recovers @desktop', async ({
  page,
  server,
  tenant,
}) => {
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(page.getByText('No cases')).toBeVisible();
  const banner = getOfflineBanner(page);

  await server.restartServer(async () => {
    await expect(banner).toBeVisible();
    const firstBanner = await banner.elementHandle();
    for (let index = 0; index < 3; index++)
      await page.waitForEvent('requestfailed', isProbe);
    expect(await firstBanner.evaluate(({ isConnected }) => isConnected)).toBe(
      true,
    );
  });
  await expect(banner).toBeHidden();
});

test('stays online while only the file store is down @desktop', async ({
  page,
  server,
  tenant,
}) => {
  const checkHealth = mock.method(server.blobStore, 'checkHealth', () =>
    Promise.reject(new Error('the store is down')),
  );
  try {
    const probe = page.waitForRequest(isProbe);
    await openApp(page, tenant.radiologist, 'worklist');
    const response = await (await probe).response();
    expect(response.status()).toBe(200);
    await expect(page.getByText('No cases')).toBeVisible();
    await expect(getOfflineBanner(page)).toBeHidden();
  } finally {
    checkHealth.mock.restore();
  }
});
