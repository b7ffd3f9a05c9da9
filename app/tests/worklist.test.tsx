import { screen, userEvent } from '@testing-library/react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestCase } = requireDevModule('fixtures/cases.ts');

test('shows the dashboard, the worklist with its filters, and alerts', async () => {
  await createTestCase(fixtures.tenant, { priority: 'stat' });
  await renderApp(fixtures.tenant.radiologist);
  expect(
    await screen.findByRole('button', { name: 'Uploading: 1' }),
  ).toBeVisible();

  await userEvent.press(screen.getByRole('tab', { name: 'Worklist' }));
  expect(await screen.findByText(/^CT Chest · A\.L\./)).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await userEvent.press(await screen.findByText('Only my cases'));
  await userEvent.press(screen.getByText('Show cases'));
  expect(
    await screen.findByText('No cases match these filters.'),
  ).toBeVisible();

  await userEvent.press(screen.getByRole('tab', { name: 'Alerts, 1 unread' }));
  expect(await screen.findByText('STAT case waiting')).toBeVisible();
});

test('opens the empty worklist from a deep link', async () => {
  await renderApp(fixtures.tenant.staff, 'worklist');
  expect(
    await screen.findByText('No cases yet — upload a study'),
  ).toBeVisible();
});
