import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestUser } = requireDevModule('fixtures/users.ts');

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));
const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

async function createTenant(name) {
  await fillField('Organisation name', name);
  await pressButton('Continue');
  await fillField('Location name', 'Main centre');
  await pressButton('Continue');
  await pressButton(/^Country/);
  await fillField('Search', 'Poland');
  await pressButton('Poland');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Time zone: Europe/Warsaw' });
  await pressButton('Continue');
  await pressButton('Create organisation');
  await screen.findByText(name);
}

test('creates two tenants and switches between them', async () => {
  await renderApp(await createTestUser(fixtures.server));
  await pressButton(/^Create an organisation/);
  await createTenant('Baltic Radiology');
  expect(await screen.findByText('0 of 5 done')).toBeVisible();

  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton(/^Settings/);
  await pressButton('Create another organisation');
  await createTenant('Harbour Imaging');

  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton(/^Settings/);
  await pressButton(/^Switch organisation/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Baltic/ }));
  expect(await screen.findByText('0 of 5 done')).toBeVisible();
  expect(screen.getByText('Baltic Radiology')).toBeVisible();
});

test('invites a person and changes a role', async () => {
  await renderApp(fixtures.tenant.admin, 'admin/team');
  await pressButton('Invite someone');
  await fillField('E-mail', 'new@sagitta.test');
  await pressButton('Send invitation');
  expect(await screen.findByText('Invited')).toBeVisible();

  await pressButton(/^Tom Ellery/);
  await userEvent.press(await screen.findByRole('radio', { name: /^Admin/ }));
  await userEvent.press(
    await screen.findByRole('checkbox', { name: /^Reads and signs/ }),
  );
  await pressButton('Save');
  expect(
    await screen.findByText('Admin, signs reports · All locations'),
  ).toBeVisible();
});

test('edits the settings and a location', async () => {
  await renderApp(fixtures.tenant.admin, 'admin');
  await pressButton(/^Organisation settings/);
  await fillField('Organisation name', 'Meridian Group');
  await pressButton('Save');
  expect(await screen.findByText('Meridian Group')).toBeVisible();

  await pressButton(/^Locations/);
  await pressButton(/^Northgate Imaging/);
  await fillField('After-hours phone', '020 7946 0958');
  await pressButton('Save');
  expect(await screen.findByText('+44 20 7946 0958')).toBeVisible();
});

test('shares the audit log, then deletes the file', async () => {
  // Skips the minute that Android leaves the receiving app to read the file.
  // Testing Library would take a Jest spy on setTimeout for fake timers.
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...rest) =>
    setTimeout(
      callback,
      delayMs === 60_000 && sharedFile?.exists ? 0 : delayMs,
      ...rest,
    );
  let sharedFile, sharedText;
  shareAsync.mockImplementationOnce(async (uri) => {
    sharedFile = new File(uri);
    sharedText = await sharedFile.text();
  });
  await renderApp(fixtures.tenant.admin, 'admin/audit');
  expect(await screen.findByText('Created the organisation')).toBeVisible();
  await pressButton('Export CSV');
  await waitFor(() => expect(sharedText).toContain('tenant_created'));
  await waitFor(() => expect(sharedFile.exists).toBe(false));
  globalThis.setTimeout = setTimeout;
});
