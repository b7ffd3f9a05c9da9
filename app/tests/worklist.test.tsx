import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestCase, setCaseColumns } =
  requireDevModule('fixtures/cases.ts');
const { signTestReport } = requireDevModule('fixtures/reports.ts');
const { createWaitingCase } = requireDevModule('fixtures/worklist.ts');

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

test('shows the last of more changes than a list refetches at once', async () => {
  await renderApp(fixtures.tenant.staff, 'worklist');
  const { id } = await createTestCase(fixtures.tenant);
  for (let changeCount = 1; changeCount <= 12; changeCount++) {
    const bodyPart = `Rib ${changeCount}`;
    await setCaseColumns(fixtures.server, id, { bodyPart });
    await createTestCase(fixtures.tenant);
    expect(await screen.findByText(RegExp(`^CT ${bodyPart} `))).toBeVisible();
  }
});

test('assigns a case that was selected by a long press', async () => {
  await createWaitingCase(fixtures.server, fixtures.tenant);
  await renderApp(fixtures.tenant.admin, 'worklist');
  await userEvent.longPress(await screen.findByText(/^CT Chest/));
  await userEvent.press(screen.getByRole('button', { name: 'Assign' }));
  await userEvent.press(await screen.findByText('Amara Okafor'));
  expect(
    await screen.findByText('Northgate Imaging · Amara Okafor'),
  ).toBeVisible();
});

test('takes a reader off duty, and names the location left without one', async () => {
  await renderApp(fixtures.tenant.admin, 'admin/duty');
  await userEvent.press(await screen.findByText('Amara Okafor'));
  await userEvent.press(await screen.findByText('Go off duty now'));
  expect(await screen.findByText('Nobody is on duty to read')).toBeVisible();
});

test('draws the daily volume', async () => {
  const { server, tenant } = fixtures;
  await signTestReport(
    tenant.radiologist,
    await createWaitingCase(server, tenant),
  );
  await renderApp(tenant.radiologist);
  await fireEvent(
    await screen.findByLabelText(/^Final reports\. .*: 1$/),
    'layout',
    { nativeEvent: { layout: { width: 320 } } },
  );
  expect(await screen.findByText('4')).toBeVisible();
});
