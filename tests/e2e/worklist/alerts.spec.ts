import { allocationRoutes } from '@sagitta/core/allocation/routes.ts';
import { buildAlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { runScheduledChecks } from '../../../dev/fixtures/runScheduledChecks.ts';
import { createSecondTenant } from '../../../dev/fixtures/tenants.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  getButton,
  getField,
  signInThroughUi,
  unlockThroughUi,
} from '../../support/signIn.ts';

test.use({ serviceWorkers: 'allow' });

/** Counts the sounds that really start. */
function countSounds() {
  const { play } = HTMLMediaElement.prototype;
  window.soundCount = 0;
  HTMLMediaElement.prototype.play = async function () {
    await play.call(this);
    window.soundCount++;
  };
}

/** The headless shell denies notifications whatever the context grants. */
function stubPermissionPrompt() {
  let permission = 'default';
  Object.defineProperty(Notification, 'permission', { get: () => permission });
  Notification.requestPermission = async () => (permission = 'granted');
}

/** Runs before the real service worker. */
function recordNotifications() {
  self.shownNotifications = [];
  self.registration.showNotification = async (title, options) =>
    void self.shownNotifications.push({ title, ...options });
}

async function instrumentServiceWorker(context) {
  await context.route('**/serviceWorker.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: `(${recordNotifications})();${await response.text()}`,
    });
  });
}

async function clickNotification(worker) {
  await worker.evaluate(() => {
    const notification = { ...self.shownNotifications[0], close() {} };
    // A synthetic click may not focus a window.
    const waitUntil = (promise) => promise.catch(() => undefined);
    self.dispatchEvent(
      Object.assign(new Event('notificationclick'), {
        notification,
        waitUntil,
      }),
    );
  });
}

const getSoundCount = (page) => page.evaluate(() => window.soundCount);

/** Resolves once the server has accepted the page's next socket. */
async function waitForSocket(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) =>
    payload.startsWith('40'),
  );
}

test('sounds and notifies behind the lock without patient data, and a tap opens the case after unlocking @desktop', async ({
  page,
  context,
  tenant,
}) => {
  await page.addInitScript(countSounds);
  await page.addInitScript(stubPermissionPrompt);
  await instrumentServiceWorker(context);
  const [worker] = await Promise.all([
    context.waitForEvent('serviceworker'),
    openApp(page, tenant.radiologist, 'notifications'),
  ]);
  await getButton(page, 'Turn on').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('On, only while Sagitta is open')).toBeVisible();
  await Promise.all([
    page.waitForResponse('**/auth/lock'),
    waitForSocket(page),
    page.getByRole('button', { name: /^Lock now/ }).click(),
  ]);

  const statCase = await createTestCase(tenant, { priority: 'stat' });
  await expect(page.getByRole('alert')).toHaveText(
    /^Needs your attentionSTAT case: images to follow\d+:\d\d$/,
  );
  await expect.poll(() => getSoundCount(page)).toBe(1);
  await expect
    .poll(() => worker.evaluate(() => self.shownNotifications))
    .toMatchObject([
      {
        title: 'STAT case: images to follow',
        body: 'Open Sagitta to see the STAT case.',
        requireInteraction: true,
      },
    ]);

  await clickNotification(worker);
  await unlockThroughUi(page);
  await expect(page).toHaveURL(new RegExp(`/cases/${statCase.id}`));
  await expect(
    page.getByRole('tab', { name: 'Alerts', exact: true }),
  ).toBeVisible();
});

test("lists another organisation's alert with permission denied, and a tap switches to it @phone", async ({
  page,
  server,
  tenant,
}) => {
  const secondTenant = await createSecondTenant(server, tenant.radiologist);
  await openApp(page, tenant.radiologist, 'notifications');
  await expect(page.getByText('Nothing needs your attention.')).toBeVisible();
  const { id } = await createTestCase(secondTenant, {
    priority: 'urgent',
    bodyPart: 'Pelvis',
  });

  await expect(
    page.getByRole('tab', { name: 'Alerts, 1 unread' }),
  ).toBeVisible();
  await page
    .getByRole('button', {
      name: /^Urgent case: images to follow Night Readers/,
    })
    .click();
  await expect(page).toHaveURL(new RegExp(`/cases/${id}`));
  await expect(
    page.getByText('CT Pelvis').filter({ visible: true }).first(),
  ).toBeVisible();
});

test('is silent where the reader is off duty, and asks before a switch discards typed text @desktop', async ({
  page,
  server,
  tenant,
}) => {
  const { radiologist } = tenant;
  const secondTenant = await createSecondTenant(server, radiologist);
  await radiologist.api.callRoute(allocationRoutes.setAvailability, {
    params: { id: radiologist.userId },
    body: { isAvailable: false, offDutyAt: null },
  });
  await page.addInitScript(countSounds);
  await Promise.all([
    waitForSocket(page),
    openApp(page, radiologist, 'settings/profile'),
  ]);
  await getField(page, 'Signature name').pressSequentially('Half typed');

  await createTestCase(tenant, { priority: 'stat' });
  await expect(
    page.getByRole('tab', { name: 'Alerts, 1 unread' }),
  ).toBeVisible();
  await expect(getButton(page, 'View')).toBeHidden();
  await createTestCase(secondTenant, { priority: 'stat' });
  await getButton(page, 'View').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Signature name')).toHaveValue('Half typed');
  await expect.poll(() => getSoundCount(page)).toBe(1);
});

test("opens the case from an admin's e-mail, through the sign-in @desktop", async ({
  page,
  server,
  mailbox,
  tenant,
}) => {
  const { id } = await createTestCase(tenant, { priority: 'stat' });
  server.clock.advanceClock(10 * 60_000);
  await runScheduledChecks(server, tenant);
  const findMail = () => mailbox.messages.find(({ text }) => text.includes(id));
  await expect.poll(findMail).toBeDefined();

  await page.goto(/http\S+/.exec(findMail().text)[0]);
  await signInThroughUi(page, mailbox, tenant.admin.email);
  await expect(page).toHaveURL(new RegExp(`/cases/${id}`));
});

test('shows a pushed message while the app is closed @desktop', async ({
  page,
  context,
  server,
  tenant,
}) => {
  await createTestCase(tenant, { priority: 'urgent' });
  const { items } = await tenant.radiologist.api.callRoute(
    notificationRoutes.listOwnAlerts,
  );
  await instrumentServiceWorker(context);
  await page.goto(`${server.url}/health`);
  const session = await context.newCDPSession(page);
  const activation = Promise.withResolvers();
  session.on(
    'ServiceWorker.workerVersionUpdated',
    ({ versions: [version] }) => {
      if (version?.status === 'activated')
        activation.resolve(version.registrationId);
    },
  );
  await session.send('ServiceWorker.enable');
  const [worker] = await Promise.all([
    context.waitForEvent('serviceworker'),
    page.evaluate(() =>
      navigator.serviceWorker.register('/app/serviceWorker.js'),
    ),
  ]);

  await session.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: await activation.promise,
    data: JSON.stringify(buildAlertMessage(items[0], 'en')),
  });
  await expect
    .poll(() => worker.evaluate(() => self.shownNotifications))
    .toMatchObject([
      { title: 'Urgent case: images to follow', tag: items[0].notificationId },
    ]);
});

test('announces an alarm whose event the socket lost, after reconnecting @desktop', async ({
  page,
  server,
  tenant,
}) => {
  await page.routeWebSocket(/socket\.io/, (route) => {
    route.connectToServer().onMessage((message) => {
      if (!message.includes('notification:new')) route.send(message);
    });
  });
  await createTestCase(tenant, { priority: 'urgent' });
  await openApp(page, tenant.radiologist, 'settings');
  await expect(
    page.getByRole('tab', { name: 'Alerts, 1 unread' }),
  ).toBeVisible();

  await createTestCase(tenant, { priority: 'stat' });
  await server.restartServer();
  await expect(getButton(page, 'View')).toBeVisible();
});

test('announces an alarm that was raised after an offline start @desktop', async ({
  page,
  context,
  tenant,
}) => {
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(page.getByText('No cases yet')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith(notificationRoutes.listOwnAlerts.path),
    ),
    page.reload(),
  ]);

  await createTestCase(tenant, { priority: 'stat' });
  await context.setOffline(false);
  await expect(getButton(page, 'View')).toBeVisible();
});

test('opens a clicked notification in the main window, not the viewer window @desktop', async ({
  page,
  context,
  tenant,
}) => {
  await page.addInitScript(stubPermissionPrompt);
  await instrumentServiceWorker(context);
  const [worker] = await Promise.all([
    context.waitForEvent('serviceworker'),
    openApp(page, tenant.radiologist, 'notifications'),
  ]);
  await getButton(page, 'Turn on').click();
  const viewerPage = await context.newPage();
  await openApp(viewerPage, tenant.radiologist, 'images');
  // Every headless page has the focus, so this lists the viewer window first.
  await worker.evaluate(async () => {
    const windows = await self.clients.matchAll({ includeUncontrolled: true });
    self.clients.matchAll = async () =>
      windows.toSorted((a, b) => a.url.localeCompare(b.url));
  });

  const { id } = await createTestCase(tenant, { priority: 'stat' });
  await expect
    .poll(() => worker.evaluate(() => self.shownNotifications))
    .toHaveLength(1);
  await clickNotification(worker);
  await expect(page).toHaveURL(new RegExp(`/cases/${id}`));
  await expect(viewerPage).toHaveURL(/\/app\/images$/);
});

test('leaves an alarm to the main window while the images have their own @desktop', async ({
  page,
  context,
  server,
  tenant,
}) => {
  await context.addInitScript(countSounds);
  await openApp(page, tenant.radiologist, 'notifications');
  await page.getByRole('tab', { name: 'Worklist' }).click();
  const imagesPage = await context.newPage();
  await Promise.all([
    waitForSocket(imagesPage),
    imagesPage.goto(`${server.url}/app/images`),
  ]);
  // A page may play a sound only after a click.
  await imagesPage.getByRole('main').getByRole('status').click();

  await Promise.all([
    imagesPage.waitForResponse(async (response) =>
      (await response.text().catch(() => '')).includes('"priority":"stat"'),
    ),
    createTestCase(tenant, { priority: 'stat' }),
  ]);
  await expect(getButton(page, 'View')).toBeVisible();
  await expect.poll(() => getSoundCount(page)).toBe(1);
  expect(await getButton(imagesPage, 'View').count()).toBe(0);
  expect(await getSoundCount(imagesPage)).toBe(0);
});
