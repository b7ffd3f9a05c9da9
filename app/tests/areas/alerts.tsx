import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { createSecondTenant } = requireDevModule('fixtures/tenants.ts');

afterEach(() => {
  fixtures.server.pushSender.settings.platforms = [];
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
});

test('asks for permission on request, then alerts locally behind the lock', async () => {
  await renderApp(fixtures.tenant.radiologist, 'settings');
  const enableButton = await screen.findByRole('button', { name: 'Turn on' });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
  await userEvent.press(enableButton);
  await screen.findByText('On, only while Sagitta is open');
  await userEvent.press(screen.getByText('Lock now'));
  await screen.findByText('Sagitta is locked');

  const { id } = await createTestCase(fixtures.tenant, { priority: 'stat' });
  expect(await screen.findByText('STAT case: images to follow')).toBeVisible();
  await waitFor(() =>
    expect(createAudioPlayer().play).toHaveBeenCalledTimes(1),
  );
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: {
          title: 'STAT case: images to follow',
          sound: 'alarm.wav',
          data: { caseId: id },
        },
      },
    ],
  ]);
});

test('registers the device, and a tap on its push opens the case in another organisation', async () => {
  const { server, tenant } = fixtures;
  server.pushSender.settings.platforms = ['ios', 'android'];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  const secondTenant = await createSecondTenant(server, tenant.radiologist);
  await renderApp(tenant.radiologist, 'settings');
  await screen.findByText('On, even when Sagitta is closed');

  await createTestCase(secondTenant, {
    priority: 'urgent',
    history: 'Fell from a ladder',
  });
  await waitFor(() => expect(server.pushSender.pushes).toHaveLength(1));
  const data = server.pushSender.pushes[0].message.target;
  const [handleResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse({ notification: { request: { content: { data } } } });
  expect(await screen.findByText('Fell from a ladder')).toBeVisible();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
