import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { sendTestMessage } from '../../../dev/fixtures/communication.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { getButton, getField } from '../../support/signIn.ts';
import {
  getOverlayItem,
  goToImage,
  waitForLosslessFrame,
} from '../../support/viewer.ts';

const getMessages = (page) => page.getByRole('log').getByRole('article');

async function sendThroughUi(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

function interceptSends(page, handleRoute) {
  return page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? handleRoute(route) : route.fallback(),
  );
}

test('carries a conversation and a frame between two browsers @desktop', async ({
  page,
  openSecondBrowser,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant);
  const staffPage = await openSecondBrowser();
  await staffPage.setViewportSize({ width: 390, height: 844 });
  await openApp(page, tenant.radiologist, `cases/${id}`);
  await openApp(staffPage, tenant.staff, 'notifications');
  await goToImage(page, 2);
  await page.keyboard.press('3');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await getButton(page, 'Attach the image in the viewer').click();
  await getField(page, 'Message').pressSequentially('Is this 1 clip?');
  await page.keyboard.press('Enter');
  await expect(getMessages(page)).toHaveText([
    /Image 2.*W 1500.*Is this 1 clip\?\d/,
  ]);
  await page.getByRole('tab', { name: 'Details' }).click();

  await getButton(staffPage, /^New message/).click();
  await sendThroughUi(staffPage, 'Yes, from <b>2019</b>.');
  await getMessages(staffPage).getByRole('button', { name: 'Image 2' }).click();
  await waitForLosslessFrame(staffPage, { imageNumber: 2 });
  await expect(getOverlayItem(staffPage, 'window')).toHaveText(/W 1500 L .600/);

  await expect(page.getByRole('tab', { name: 'Chat (1)' })).toBeVisible();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await getButton(page, /New message/).click();
  await expect(getMessages(page).last()).toContainText(
    'Tom Ellery · Centre staffYes, from <b>2019</b>.',
  );
  await expect(
    page.getByRole('tab', { name: 'Chat', exact: true }),
  ).toBeVisible();
});

test('keeps a draft and failed messages through a reload, and sends each once @phone', async ({
  page,
  server,
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  await openApp(page, tenant.staff, `cases/${id}/chat`);
  // The server stores the message, and its response is lost.
  await interceptSends(page, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendThroughUi(page, 'First');
  await sendThroughUi(page, 'Second');
  await getField(page, 'Message').fill('x'.repeat(2001));
  await expect(page.getByText('2001 / 2000')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await getField(page, 'Message').fill('Half typed');
  await page.reload();
  await expect(getMessages(page)).toHaveText([/First/, /SecondNot sent/]);
  await expect(getField(page, 'Message')).toHaveValue('Half typed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(getMessages(page).last(), 'Try again').click();
  await expect(getMessages(page)).toHaveText([/First\d/, /Second\d/]);
  await expect(page.getByText('been sent')).toBeHidden();
  expect(
    await server.ownerDb
      .selectFrom('messages')
      .select('text')
      .where('caseId', '=', id)
      .orderBy('sequence')
      .execute(),
  ).toEqual([{ text: 'First' }, { text: 'Second' }]);
});

test('keeps an unsent message within reach after its case is lost @desktop', async ({
  page,
  server,
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  await setCaseColumns(server, id, {
    assigneeId: tenant.otherRadiologist.userId,
  });
  await openApp(page, tenant.otherRadiologist, `cases/${id}/chat`);
  await interceptSends(page, (route) => route.abort());
  await sendThroughUi(page, 'Please repeat the lateral view');
  await setCaseColumns(server, id, { assigneeId: null });
  await sendTestMessage(tenant.staff, id);
  await expect(getField(page, 'Message')).toBeHidden();

  await getButton(page, '1 message hasn’t been sent').click();
  await expect(page.getByRole('dialog')).toContainText(
    'repeat the lateral view',
  );
  await getButton(page, 'Delete').click();
  await getButton(
    page.getByRole('dialog', { name: 'Delete this message?' }),
    'Delete',
  ).click();
  await expect(page.getByText('been sent')).toHaveCount(0);
});

test('fetches more than a page of missed messages after a reconnect @phone', async ({
  page,
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const outage = Promise.withResolvers();
  let openSocket;
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (openSocket) await outage.promise;
    socket.connectToServer();
    openSocket = socket;
  });
  const texts = Array.from({ length: 56 }, (_, index) => `Message ${index}.`);
  await openApp(page, tenant.staff, `cases/${id}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await sendTestMessage(tenant.radiologist, id, texts[0]);
  await expect(getMessages(page)).toHaveCount(1);

  await openSocket.close();
  for (const text of texts.slice(1))
    await sendTestMessage(tenant.radiologist, id, text);
  outage.resolve();
  await expect(page.getByText('Message 55.')).toBeInViewport();

  // What the keyboard leaves of the screen.
  await page.setViewportSize({ width: 390, height: 460 });
  await expect(page.getByText('Message 55.')).toBeInViewport();
  await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Show earlier messages').click();
  await expect(getMessages(page).getByText(/^Message/)).toHaveText(texts);
  await expect(page.getByText('Message 6.')).toBeInViewport();
  await sendTestMessage(tenant.radiologist, id, 'The latest');
  await getButton(page, '1 unread message').click();
  await expect(page.getByText('The latest')).toBeInViewport();
});
