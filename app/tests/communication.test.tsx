import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { flagTestResult, sendTestMessage, TEST_FINDING } = requireDevModule(
  'fixtures/communication.ts',
);

test('sends a message, and shows the answer live', async () => {
  const { tenant } = fixtures;
  const { id } = await createTestCase(tenant);
  await renderApp(tenant.staff, `cases/${id}/chat`);
  await userEvent.paste(await screen.findByLabelText('Message'), 'Any news?');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText('Any news?')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());

  const answer = await sendTestMessage(
    tenant.radiologist,
    id,
    'Reading it now',
  );
  expect(answer.sequence).toBe(2);
  expect(await screen.findByText('Reading it now')).toBeVisible();
});

test('shows a critical result until it is acknowledged', async () => {
  const { tenant } = fixtures;
  await flagTestResult(tenant.radiologist, (await createTestCase(tenant)).id);
  await renderApp(tenant.staff);
  expect(await screen.findByText(TEST_FINDING)).toBeVisible();
  await userEvent.press(
    await screen.findByRole('button', { name: 'Acknowledge', disabled: false }),
  );
  await waitFor(() => expect(screen.queryByText(TEST_FINDING)).toBeNull());
  expect(screen.queryByText('A critical result is waiting')).toBeNull();
});
