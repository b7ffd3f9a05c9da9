import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure, render } from '@testing-library/react-native';
import { format } from 'node:util';
import { Linking } from 'react-native';
import { App } from '../../App.tsx';
import { queryClient } from '../../src/services/api/queryClient.ts';
import { restoreServerUrl } from '../../src/services/platform/serverUrl';
import { usePreferencesStore } from '../../src/store/preferencesStore.ts';
import { clearSession, useSessionStore } from '../../src/store/sessionStore.ts';

const requireOutsideJest = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);

/** Loads a file of dev/ with Node's own loader, so that the real server runs untransformed. */
export function requireDevModule(relativePath) {
  return requireOutsideJest(`../../../dev/${relativePath}`);
}

/** `server` is shared by all tests; `tenant` is new for each test. */
export const fixtures = { server: undefined, tenant: undefined };

configure({ asyncUtilTimeout: 20_000 });

/** The test renderer gives the bottom sheet no native handle. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";
const consoleMessages = [];
for (const methodName of ['error', 'warn']) {
  jest.spyOn(console, methodName).mockImplementation((...values) => {
    if (values[0] !== EXPECTED_WARNING) consoleMessages.push(format(...values));
  });
}

/** Acts as the first start of a build for `serverUrl`, which may be empty. */
export async function installBuild(serverUrl) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  await AsyncStorage.clear();
  await restoreServerUrl();
}

beforeAll(async () => {
  const { startTestServer } = requireDevModule('startTestServer.ts');
  fixtures.server = await startTestServer();
  // Responses and socket events arrive on their own, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(async () => {
  const { createTestTenant } = requireDevModule('fixtures/tenants.ts');
  fixtures.tenant = await createTestTenant(fixtures.server);
  await installBuild(fixtures.server.url);
});

afterEach(async () => {
  await cleanup();
  clearSession();
  queryClient.clear();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  expect(consoleMessages.splice(0)).toEqual([]);
});

afterAll(() => fixtures.server.closeServer());

/** Renders the whole app as `user`, or signed out, opened by a deep link to `path`. */
export function renderApp(user, path = '') {
  const { token = null, tenantId = null } = user?.api ?? {};
  clearSession();
  useSessionStore.setState({ token, tenantId });
  Linking.getInitialURL.mockResolvedValue(`sagitta://app/${path}`);
  return render(<App />);
}
