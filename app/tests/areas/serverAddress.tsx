import NetInfo from '@react-native-community/netinfo';
import { buildAlertPath } from '@sagitta/core/notifications/alertPath.ts';
import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Linking } from 'react-native';
import { signOut } from '../../src/services/authService.ts';
import { secureStorage } from '../../src/services/platform/secureStorage';
import {
  getServerUrl,
  restoreServerUrl,
  saveServerUrl,
} from '../../src/services/platform/serverUrl';
import {
  cacheStorage,
  draftStorage,
} from '../../src/services/session/encryptedStorage.ts';
import {
  updateSession,
  useSessionStore,
} from '../../src/store/sessionStore.ts';
import { fillField, pressButton } from '../support/actions.ts';
import {
  fixtures,
  installBuild,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { findMailedCode } = requireDevModule('fixtures/findMailedCode.ts');
const { renewSession, TEST_PASSWORD } = requireDevModule('fixtures/users.ts');
const { createProxyMiddleware } = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('http-proxy-middleware');

const EMPTY_WORKLIST = 'No cases yet — upload a study';
/** Read at import, because mocks are cleared before each test. */
const [netInfoConfiguration] = NetInfo.configure.mock.lastCall;

/** A second address, which records its requests and answers through `handleRequest`. */
let otherServer;

beforeEach(async () => {
  const httpServer = createServer((request, response) => {
    otherServer.requests.push(JSON.stringify([request.url, request.headers]));
    otherServer.handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  otherServer = {
    httpServer,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requests: [],
    // The same users and keys, as on a server restored from the first one's backup.
    handleRequest: createProxyMiddleware({ target: fixtures.server.url }),
  };
});

afterEach(() => otherServer.httpServer.close().closeAllConnections());

async function submitAddress(text) {
  await fillField('Server address', text);
  await pressButton('Connect');
}

async function signIn({ email }) {
  await fillField('E-mail', email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await screen.findByLabelText('Six-digit code');
  await fillField(
    'Six-digit code',
    findMailedCode(fixtures.server.mailer, email),
  );
  await screen.findAllByText('Worklist');
}

test('asks for the server on the first start, and saves only an address where Sagitta answers', async () => {
  await installBuild('');
  NetInfo.addEventListener.mockClear();
  await renderApp(null, 'settings');

  await submitAddress('anna@example.org');
  expect(await screen.findByText(/looks like an e-mail/)).toBeVisible();
  for (const [handleRequest, expectedMessage] of [
    [(_, response) => response.end('<html>'), /isn’t Sagitta/],
    [(_, response) => response.writeHead(502).end(), /isn’t available/],
    [(_, response) => response.end('{"status":"ok"}'), /isn’t Sagitta/],
    [
      (request, response) =>
        response
          .writeHead(302, { Location: fixtures.server.url + request.url })
          .end(),
      /leads to another address/,
    ],
    [(request) => request.socket.destroy(), /can’t be reached/],
  ]) {
    otherServer.handleRequest = handleRequest;
    await submitAddress(otherServer.url);
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  }
  expect(getServerUrl).toThrow();
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();

  await submitAddress(` ${fixtures.server.url.toUpperCase()}/app/worklist `);
  await signIn(fixtures.tenant.staff);
  expect(await screen.findByText(fixtures.server.url)).toBeVisible();
  await restoreServerUrl();
  expect(getServerUrl()).toBe(fixtures.server.url);
});

test("disables NetInfo's probe, which goes to a third party by default", () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

test('is online when its server answers, even on a network without internet access', async () => {
  await installBuild('');
  await saveServerUrl(otherServer.url);
  const [handleNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  const proxyRequest = otherServer.handleRequest;

  otherServer.handleRequest = (_, response) => response.end('<html>');
  handleNetworkChange({ isConnected: true, isInternetReachable: true });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));

  otherServer.handleRequest = proxyRequest;
  handleNetworkChange({ isConnected: true, isInternetReachable: false });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test("keeps one server's token, cache and drafts from another, and finds the drafts on return", async () => {
  const { radiologist } = fixtures.tenant;
  await renderApp(radiologist, 'worklist');
  await screen.findAllByText('Worklist');
  await draftStorage.writeItem('note', 'No acute findings');
  await cacheStorage.writeItem('case', 'Cached case');

  updateSession({ isLocked: true, isExpired: true });
  await pressButton(/^Change server/);
  await submitAddress(otherServer.url);
  await screen.findByText(otherServer.url);
  expect(useSessionStore.getState().token).toBeNull();
  await signIn(radiologist);
  expect(await draftStorage.listNames()).toEqual([]);
  expect(await cacheStorage.readItem('case')).toBeNull();
  const requestLog = otherServer.requests.join();
  expect(requestLog).toContain(useSessionStore.getState().token);
  expect(requestLog).not.toContain(radiologist.api.token);

  await signOut();
  await saveServerUrl(fixtures.server.url);
  await screen.unmount();
  await renewSession(fixtures.server, radiologist);
  await renderApp(radiologist, 'worklist');
  await screen.findAllByText('Worklist');
  expect(await draftStorage.readItem('note')).toBe('No acute findings');
});

test('hides the stored session from an update that is built for another server', async () => {
  await renderApp(fixtures.tenant.staff, 'worklist');
  await screen.findByText(EMPTY_WORKLIST);
  await screen.unmount();
  expect(await secureStorage.getItem('sagitta.session')).toContain(
    fixtures.tenant.staff.api.token,
  );

  process.env.EXPO_PUBLIC_SERVER_URL = otherServer.url;
  await restoreServerUrl();
  expect(getServerUrl()).toBe(otherServer.url);
  expect(await secureStorage.getItem('sagitta.session')).toBeNull();
});

test("opens its own server's links, and sends nothing for another server's", async () => {
  await renderApp(fixtures.tenant.staff, 'worklist');
  await screen.findByText(EMPTY_WORKLIST);
  function openLink(url) {
    for (const [, listener] of Linking.addEventListener.mock.calls) {
      listener({ url });
    }
  }

  openLink(`${otherServer.url}/app/settings`);
  expect(await screen.findByText(/This link is for 127/)).toBeOnTheScreen();
  expect(screen.queryByText('Lock now')).toBeNull();

  openLink(`${fixtures.server.url}/app/settings`);
  expect(await screen.findByText('Lock now')).toBeVisible();

  const { tenantId } = fixtures.tenant;
  const { id: caseId } = await createTestCase(fixtures.tenant, {
    history: 'Chest pain',
  });
  openLink(
    fixtures.server.url +
      buildAlertPath({ tenantId, caseId, notificationId: randomUUID() }),
  );
  expect(await screen.findByText('Chest pain')).toBeVisible();
  expect(otherServer.requests).toEqual([]);
});
