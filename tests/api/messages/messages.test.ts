import { randomUUID } from 'node:crypto';
import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import { sendMessage } from '@sagitta/server/messages/sendMessage.ts';
import { sql } from 'kysely';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { sendTestMessage } from '../../../dev/fixtures/communication.ts';
import { getFrameReference } from '../../../dev/fixtures/measurements.ts';
import { createAssignedCase } from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';
import { listUnreadRecipients } from '../../support/listUnreadRecipients.ts';

const listMessages = ({ api }, id) =>
  fetchAllPages((cursor) =>
    api.callRoute(messageRoutes.listMessages, {
      params: { id },
      query: { cursor, limit: 7 },
    }),
  );

const markRead = ({ api }, id, sequence) =>
  api.callRoute(messageRoutes.markMessagesRead, {
    params: { id },
    body: { sequence },
  });

async function countUnread({ api }, id) {
  const { items } = await api.callRoute(messageRoutes.countUnreadMessages, {
    body: { caseIds: [id, randomUUID()] },
  });
  return items[0]?.unreadCount ?? 0;
}

test('takes 1 to 2,000 characters, and keeps them as text', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  for (const text of [
    'ż'.repeat(2000),
    '🩻'.repeat(2000),
    "<b>1 < 2</b>\n';--",
  ]) {
    expect(await sendTestMessage(tenant.staff, id, ` ${text}\n`)).toMatchObject(
      { text, frame: null, authorName: 'Tom Ellery', authorRole: 'staff' },
    );
  }
  for (const [text, code] of [
    ['a'.repeat(2001), 'too_long:2000'],
    [' \n', 'required'],
  ]) {
    await expect(sendTestMessage(tenant.staff, id, text)).rejects.toMatchObject(
      { fields: { text: code } },
    );
  }
});

test('stores a retried message once, and refuses its id for other text', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const fields = { id: randomUUID() };
  const sendText = (text) => sendTestMessage(tenant.staff, id, text, fields);
  const [first, second] = await Promise.all([sendText('A'), sendText('A')]);
  expect(second).toEqual(first);
  await expect(sendText('B')).rejects.toMatchObject({ code: 'id_conflict' });
  expect(await listMessages(tenant.radiologist, id)).toEqual([first]);
});

test('numbers 30 simultaneous messages without gaps or duplicates', async ({
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const authors = [tenant.staff, tenant.radiologist, tenant.admin];
  const sequences = Array.from({ length: 30 }, (_, index) => 30 - index);
  await Promise.all(
    sequences.map((n) => sendTestMessage(authors[n % 3], id, `Message ${n}`)),
  );
  const messages = await listMessages(tenant.staff, id);
  expect(messages.map(({ sequence }) => sequence)).toEqual(sequences);
  expect(new Set(messages.map(({ text }) => text)).size).toBe(30);
});

test('orders messages by commit, not by the start of their transactions', async ({
  server,
  tenant,
}) => {
  const { id } = await createTestCase(tenant);
  const { tenantId, staff, radiologist, admin } = tenant;
  let blockedSend;
  await server.services.database.runInTenantTransaction(
    { tenantId, userId: staff.userId, role: 'staff' },
    async (context) => {
      await sendTestMessage(admin, id, 'Started second');
      await markRead(radiologist, id, 1);
      await sendMessage(context, id, { text: 'Started first', frame: null });

      blockedSend = sendTestMessage(admin, id, 'Started third');
      const selectWaiters = sql`SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event = 'advisory'`;
      await expect
        .poll(async () => (await selectWaiters.execute(server.ownerDb)).rows)
        .toHaveLength(1);
      expect(await listMessages(radiologist, id)).toHaveLength(1);
    },
  );
  await blockedSend;
  expect(await listMessages(radiologist, id)).toMatchObject([
    { sequence: 3, text: 'Started third' },
    { sequence: 2, text: 'Started first' },
    { sequence: 1, text: 'Started second' },
  ]);
  expect(await countUnread(radiologist, id)).toBe(2);
});

test("counts others' messages after a read position that never moves back", async ({
  server,
  tenant,
}) => {
  const { staff, radiologist, admin, otherStaff } = tenant;
  const { id } = await createAssignedCase(server, tenant);
  for (const author of [staff, radiologist, staff])
    await sendTestMessage(author, id);
  expect(
    await Promise.all(
      [staff, radiologist, admin, otherStaff].map((user) =>
        countUnread(user, id),
      ),
    ),
  ).toEqual([1, 2, 3, 0]);

  await markRead(radiologist, id, 2);
  expect(await countUnread(radiologist, id)).toBe(1);
  expect(await listUnreadRecipients(server, id, 'message')).toContain(
    'Amara Okafor',
  );
  await expect(markRead(radiologist, id, 4)).rejects.toMatchObject({
    fields: { sequence: 'too_big:3' },
  });
  await markRead(radiologist, id, 3);
  await markRead(radiologist, id, 1);
  expect(await countUnread(radiologist, id)).toBe(0);
  expect(await listUnreadRecipients(server, id, 'message')).toEqual([
    'Tom Ellery',
  ]);
});

test('notifies the participants, except one who has lost the case', async ({
  server,
  tenant,
}) => {
  const { staff, radiologist, otherRadiologist, admin } = tenant;
  const { id } = await createAssignedCase(server, tenant);
  await setCaseColumns(server, id, { assigneeId: otherRadiologist.userId });
  await sendTestMessage(admin, id);
  expect(await listUnreadRecipients(server, id, 'message')).toEqual([
    'Piotr Zieliński',
    'Tom Ellery',
  ]);
  await sendTestMessage(otherRadiologist, id);
  for (const user of [staff, otherRadiologist, admin])
    await markRead(user, id, 2);

  await setCaseColumns(server, id, { assigneeId: radiologist.userId });
  await sendTestMessage(staff, id);
  expect(await listUnreadRecipients(server, id, 'message')).toEqual([
    'Amara Okafor',
    'Helen Marsh',
  ]);
});

test('points only at a frame of its own case', async ({ tenant }) => {
  const { staff } = tenant;
  const { id } = await uploadTestStudy(
    tenant,
    buildTestStudy({ series: [{ sliceCount: 1 }] }).files,
  );
  const frame = {
    ...(await getFrameReference(staff.api, id)),
    window: { center: -600, width: 1500, function: 'LINEAR' },
  };
  const fields = { id: randomUUID(), frame };
  await sendTestMessage(staff, id, '', fields);
  await sendTestMessage(staff, id, '', fields);
  expect(await listMessages(tenant.radiologist, id)).toMatchObject([fields]);

  const otherCase = await createTestCase(tenant);
  for (const [caseId, frameNumber] of [
    [otherCase.id, 1],
    [id, 2],
  ]) {
    await expect(
      sendTestMessage(staff, caseId, 'Here', {
        frame: { ...frame, frameNumber },
      }),
    ).rejects.toMatchObject({ fields: { frame: 'invalid' } });
  }
});
