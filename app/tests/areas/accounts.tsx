import AsyncStorage from '@react-native-async-storage/async-storage';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { getItemAsync } from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { signOut, unlockWithPassword } from '../../src/services/authService.ts';
import {
  cacheStorage,
  draftStorage,
} from '../../src/services/session/encryptedStorage.ts';
import {
  subscribeToKeyErasure,
  updateSession,
  useSessionStore,
} from '../../src/store/sessionStore.ts';
import { fillField, pressButton } from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { ApiClient } = requireDevModule('ApiClient.ts');
const { findMailedCode } = requireDevModule('fixtures/findMailedCode.ts');
const { createTestInvitation } = requireDevModule('fixtures/tenants.ts');
const { TEST_PASSWORD } = requireDevModule('fixtures/users.ts');

const EMPTY_WORKLIST = 'No cases yet — upload a study';

async function enterMailedCode(email) {
  await screen.findByLabelText('Six-digit code');
  await fillField(
    'Six-digit code',
    findMailedCode(fixtures.server.mailer, email),
  );
}

test('signs in to a deep link, and unlocks by local authentication, also offline', async () => {
  const { server, tenant } = fixtures;
  await renderApp(null, 'worklist');
  expect(
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync,
  ).toHaveBeenCalled();
  await fillField('E-mail', tenant.staff.email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await enterMailedCode(tenant.staff.email);
  expect(await screen.findByText(EMPTY_WORKLIST)).toBeVisible();

  const api = new ApiClient(server.url, useSessionStore.getState().token);
  await api.callRoute(authRoutes.lockSession);
  authenticateAsync.mockResolvedValueOnce({ success: false });
  await pressButton('Use biometrics or passcode');
  expect((await api.fetchRoute(authRoutes.getSession)).status).toBe(423);
  expect(screen.queryByText(EMPTY_WORKLIST)).toBeNull();
  await pressButton('Use biometrics or passcode');
  expect(await screen.findByText(EMPTY_WORKLIST)).toBeVisible();

  await api.callRoute(authRoutes.lockSession);
  await screen.findByText('Sagitta is locked');
  await server.restartServer(async () => {
    await pressButton('Use biometrics or passcode');
    expect(await screen.findByText(EMPTY_WORKLIST)).toBeVisible();
    await draftStorage.writeItem('offline', 'No acute findings');
    expect(await draftStorage.readItem('offline')).toBe('No acute findings');
  });
});

test("registers from an invitation's link, accepts the disclaimer and starts to create a tenant", async () => {
  const email = 'nora+ct@sagitta.test';
  await createTestInvitation(fixtures.tenant, { email });
  await renderApp(null);
  await screen.findByText('Create an account');
  const [url] = /http\S+/.exec(fixtures.server.mailer.messages[0].text);
  await act(() => {
    for (const [, listener] of Linking.addEventListener.mock.calls)
      listener({ url });
  });
  await fillField('Full name', 'Nora Quinn');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');
  await enterMailedCode(email);
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Continue');
  await pressButton(/^Create an organisation/);
  expect(await screen.findByLabelText('Organisation name')).toBeVisible();
});

test('resets a password', async () => {
  const { email } = fixtures.tenant.staff;
  await renderApp(null);
  await pressButton('Forgot your password?');
  await fillField('E-mail', email);
  await pressButton('Send code');
  await enterMailedCode(email);
  await fillField('New password', 'coronal reformat 42');
  await pressButton('Reset password');
  expect(await screen.findByText(/^Password changed/)).toBeVisible();
});

describe('encrypted storage', () => {
  const TEXT = 'Guzek płuca <5 mm 🫁';

  async function openSession(user) {
    await requireDevModule('fixtures/users.ts').renewSession(
      fixtures.server,
      user,
    );
    const session = await user.api.callRoute(authRoutes.getSession);
    updateSession({ ...session, token: user.api.token });
  }

  test('keeps a draft as ciphertext for its author, and clears the cache and key on sign-out', async () => {
    const { radiologist, staff } = fixtures.tenant;
    await openSession(radiologist);
    await cacheStorage.writeItem('worklist', TEXT);
    const unsubscribe = subscribeToKeyErasure(() =>
      draftStorage.writeItem('report', TEXT),
    );
    await signOut();
    unsubscribe();
    await waitFor(async () =>
      expect(await getItemAsync('sagitta.window')).toBeNull(),
    );
    const storedText = JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
    expect(storedText).not.toMatch(/Guzek|sagitta\.cache/);

    await openSession(staff);
    expect(await draftStorage.listNames()).toEqual([]);
    await AsyncStorage.setItem(
      `sagitta.drafts.${staff.userId}.report`,
      await AsyncStorage.getItem(`sagitta.drafts.${radiologist.userId}.report`),
    );
    expect(await draftStorage.readItem('report')).toBeNull();

    await openSession(radiologist);
    expect(await draftStorage.listNames('rep')).toEqual(['report']);
    expect(await draftStorage.readItem('report')).toBe(TEXT);
  });

  test('saves before a lock, and applies later writes in order after the unlock', async () => {
    await openSession(fixtures.tenant.radiologist);
    const unsubscribe = subscribeToKeyErasure(() =>
      draftStorage.writeItem('before', TEXT),
    );
    updateSession({ isLocked: true });
    unsubscribe();
    const writes = [
      draftStorage.writeItem('during', 'first'),
      draftStorage.writeItem('during', 'second'),
      draftStorage.writeItem('removed', TEXT),
      draftStorage.removeItem('removed'),
    ];
    expect(await draftStorage.listNames()).toEqual(['before']);

    await unlockWithPassword(TEST_PASSWORD);
    await Promise.all(writes);
    expect(await draftStorage.listNames()).toEqual(['before', 'during']);
    expect(await draftStorage.readItem('during')).toBe('second');
  });
});
