import { randomUUID } from 'node:crypto';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import {
  createAssignedCase,
  prepareSignature,
} from '../../../../../dev/fixtures/reports.ts';
import {
  expect,
  test as apiTest,
} from '../../../../../tests/support/apiTest.ts';
import { ApiError } from '../../../services/api/ApiError.ts';
import { DraftSession } from './DraftSession.ts';
import { getSaveStatus } from './draftState.ts';
import { sendLocalDraft } from './sendLocalDraft.ts';

/** One device: its local storage, and a link to the real server that can fail. */
const test = apiTest.extend({
  device: async ({ server, tenant }, provideFixture) => {
    const params = await createAssignedCase(server, tenant);
    const sessions = [];
    const callRoute = (name, body) =>
      tenant.radiologist.api.callRoute(reportRoutes[name], { params, body });
    const createCall = (name) => async (body) => {
      if (device.network === 'offline') throw new ApiError('network_error');
      const result = await callRoute(name, body).catch(({ code }) => {
        throw new ApiError(code);
      });
      if (device.network === 'losesResponses') throw new ApiError('timeout');
      return result;
    };
    const device = {
      api: Object.fromEntries(
        ['openDraft', 'getDraft', 'saveDraft', 'signReport'].map((name) => [
          name,
          createCall(name),
        ]),
      ),
      network: 'online',
      isStorageFull: false,
      records: new Map(),
      getServerHtml: async () => (await callRoute('getDraft')).bodyHtml,
      prepareSignature: () => prepareSignature(tenant.radiologist, params.id),
      async openSession() {
        const session = new DraftSession({
          createEditorId: randomUUID,
          api: device.api,
          localDrafts: {
            listRecords: async () => [...device.records.values()].reverse(),
            removeRecord: async (editorId) => device.records.delete(editorId),
            async writeRecord(record) {
              if (device.isStorageFull) throw new Error('quota exceeded');
              device.records.set(record.editorId, record);
            },
          },
        });
        sessions.push(session);
        await session.openDraft();
        return session;
      },
    };
    await provideFixture(device);
    sessions.forEach((session) => session.disposeSession());
  },
});

function saveText(session, text) {
  session.recordEdit(() => `<p>${text}</p>`);
  return session.saveNow();
}

test('keeps a local copy only while the server lacks an edit', async ({
  device,
}) => {
  const session = await device.openSession();
  device.network = 'offline';
  await saveText(session, 'one');
  expect(getSaveStatus(session.state)).toBe('savedLocally');
  device.network = 'online';
  await session.saveNow();
  expect(getSaveStatus(session.state)).toBe('saved');
  expect(device.records.size).toBe(0);
});

test('reports text that neither the server nor the device stored', async ({
  device,
}) => {
  const session = await device.openSession();
  Object.assign(device, { network: 'offline', isStorageFull: true });
  await saveText(session, 'one');
  expect(getSaveStatus(session.state)).toBe('unsaved');
});

test('stays unsynced after an edit made during a save', async ({ device }) => {
  const session = await device.openSession();
  const save = saveText(session, 'one');
  await new Promise(setImmediate);
  session.recordEdit(() => '<p>one two</p>');
  await save;
  expect(session.state.isSynced).toBe(false);
  await session.saveNow();
  expect(await device.getServerHtml()).toBe('<p>one two</p>');
});

test('recognizes its own unconfirmed save across two offline restarts', async ({
  device,
}) => {
  const first = await device.openSession();
  device.network = 'losesResponses';
  await saveText(first, 'one');
  device.network = 'offline';
  await saveText(first, 'one two');
  first.disposeSession();

  const second = await device.openSession();
  expect(second.getContent().bodyHtml).toBe('<p>one two</p>');
  await saveText(second, 'one two three');
  second.disposeSession();

  device.network = 'online';
  expect((await device.openSession()).state.conflict).toBeNull();
  expect(await device.getServerHtml()).toBe('<p>one two three</p>');
  expect(device.records.size).toBe(0);
});

test('offers the second of two local drafts as a conflict', async ({
  device,
}) => {
  const tabs = [await device.openSession(), await device.openSession()];
  device.network = 'offline';
  for (const [index, tab] of tabs.entries()) {
    await saveText(tab, `tab ${index}`);
    tab.disposeSession();
  }
  device.network = 'online';
  const session = await device.openSession();
  await expect
    .poll(() => session.state.conflict?.bodyHtml)
    .toBe('<p>tab 1</p>');
  expect(session.getContent().bodyHtml).toBe('<p>tab 0</p>');

  await session.resolveConflict('server');
  expect(session.getContent().bodyHtml).toBe('<p>tab 1</p>');
  expect(device.records.size).toBe(0);
});

test("takes over another editor's save when it has no edits of its own", async ({
  device,
}) => {
  const session = await device.openSession();
  await saveText(await device.openSession(), 'elsewhere');
  await session.refreshDraft();
  expect(session.getContent().bodyHtml).toBe('<p>elsewhere</p>');
});

test('signs only the reviewed text, and continues after a lost response', async ({
  device,
}) => {
  const session = await device.openSession();
  const fields = {
    ...(await device.prepareSignature()),
    status: 'preliminary',
  };
  session.recordEdit(() => '<p>one two</p>');
  expect(await session.signReport('<p>one</p>', fields)).toBeNull();

  device.network = 'losesResponses';
  await expect(
    session.signReport('<p>one two</p>', fields),
  ).rejects.toMatchObject({ code: 'timeout' });
  device.network = 'online';
  await saveText(session, 'one two three');
  expect(await device.getServerHtml()).toBe('<p>one two three</p>');
});

test('offers both versions when a signature has a stale draftRevision', async ({
  device,
}) => {
  const session = await device.openSession();
  await saveText(session, 'here');
  await saveText(await device.openSession(), 'elsewhere');
  const fields = { ...(await device.prepareSignature()), status: 'final' };
  await expect(session.signReport('<p>here</p>', fields)).rejects.toMatchObject(
    { code: 'draft_conflict' },
  );
  await expect
    .poll(() => session.state.conflict?.bodyHtml)
    .toBe('<p>elsewhere</p>');
  expect(session.getContent().bodyHtml).toBe('<p>here</p>');
});

test("sends an open editor's local draft without causing it a conflict", async ({
  device,
}) => {
  const session = await device.openSession();
  device.network = 'offline';
  await saveText(session, 'one');
  device.network = 'online';
  await sendLocalDraft(device.api, ...device.records.values());
  expect(await device.getServerHtml()).toBe('<p>one</p>');
  await saveText(session, 'one two');
  expect(await device.getServerHtml()).toBe('<p>one two</p>');
});

test("sends a local draft over its own unconfirmed save, but not over another editor's", async ({
  device,
}) => {
  const first = await device.openSession();
  device.network = 'losesResponses';
  await saveText(first, 'one');
  first.disposeSession();
  device.network = 'offline';
  const second = await device.openSession();
  await saveText(second, 'one two');
  second.disposeSession();
  const [localDraft] = device.records.values();

  device.network = 'online';
  await sendLocalDraft(device.api, localDraft);
  expect(await device.getServerHtml()).toBe('<p>one two</p>');

  await saveText(await device.openSession(), 'elsewhere');
  await expect(sendLocalDraft(device.api, localDraft)).rejects.toMatchObject({
    code: 'draft_conflict',
  });
  expect(await device.getServerHtml()).toBe('<p>elsewhere</p>');
});
