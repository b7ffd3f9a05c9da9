import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { BackHandler, Linking, Platform, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';
import { deleteLeftoverFiles } from '../../src/services/platform/deleteLeftoverFiles';
import { lockSession } from '../../src/services/session/userActivity.ts';
import {
  emitDeviceEvent,
  expectNoText,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createTestAppointment } = requireDevModule('fixtures/appointments.ts');
const { createAssignedCase, saveTestDraft } = requireDevModule(
  'fixtures/reports.ts',
);
const { TEST_PASSWORD } = requireDevModule('fixtures/users.ts');
const { createWaitingCase } = requireDevModule('fixtures/worklist.ts');

test("keeps a dialog above the report editor's keyboard, and blurs the editor for it and for the lock", async () => {
  const { server, tenant } = fixtures;
  const { id } = await createAssignedCase(server, tenant);
  await saveTestDraft(tenant.radiologist, id);
  await renderApp(tenant.radiologist, `cases/${id}/report`);
  await fireEvent(await screen.findByTestId('web-view'), 'load');
  const countBlurCommands = () =>
    WebView.postMessage.mock.calls.filter(
      ([json]) => JSON.parse(json).name === 'blur',
    ).length;

  const keyboardEvent = { endCoordinates: { screenY: 544, height: 300 } };
  await emitDeviceEvent('keyboardDidShow', keyboardEvent);
  await pressButton('Sign');
  const dialogLayer = (await screen.findByLabelText('Sign report')).children.at(
    -1,
  );
  expect(dialogLayer).toHaveStyle({ paddingBottom: 300 });
  expect(countBlurCommands()).toBe(1);
  await emitDeviceEvent('keyboardDidHide', keyboardEvent);
  expect(dialogLayer).toHaveStyle({ paddingBottom: 0 });

  lockSession();
  await expectText('Sagitta is locked');
  expect(countBlurCommands()).toBe(2);
});

test('deletes the photo that a killed process left in the cache', () => {
  const file = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  file.create({ intermediates: true });
  deleteLeftoverFiles();
  expect(file.exists).toBe(false);
});

async function openAppointmentInZone(timezone) {
  const { tenant } = fixtures;
  await tenant.admin.api.callRoute(tenantRoutes.updateLocation, {
    params: tenant.location,
    body: { timezone },
  });
  const { id } = await createTestAppointment(tenant, {
    start: '2026-01-15T08:00:00Z',
  });
  await renderApp(tenant.staff, `appointments/${id}`);
}

test("shows the time in a zone whose name is newer than the phone's data", async () => {
  await openAppointmentInZone('Europe/Kyiv');
  await expectText(/10:00/);
});

test('keeps the app open when a screen fails to render', async () => {
  await console.error.withImplementation(
    () => undefined,
    async () => {
      await openAppointmentInZone('America/Ciudad_Juarez');
      await expectText('Not loaded');
      // Another record opens in the same route.
      const url = `sagitta://app/appointments/${randomUUID()}`;
      for (const [, listener] of Linking.addEventListener.mock.calls)
        listener({ url });
      await expectText(/^This record doesn’t exist/);
      await pressButton('Back');
      await pressControl('tab', 'Patients');
      await expectText(/Lindqvist/);
    },
  );
});

if (Platform.OS === 'android') {
  const pressBackButton = () => emitDeviceEvent('hardwareBackPress');

  test('gives the back button to a sheet, then to the selection, and to neither behind the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await createWaitingCase(fixtures.server, fixtures.tenant);
    await renderApp(fixtures.tenant.admin, 'worklist');
    await userEvent.longPress(await screen.findByText(/^CT Chest/));
    await pressButton('Assign');
    await screen.findByText('Assign 1 case');

    lockSession();
    await fillField('Password', TEST_PASSWORD);
    await pressBackButton();
    await pressButton('Unlock');
    await screen.findByText('Assign 1 case');

    await pressBackButton();
    await expectNoText('Assign 1 case');
    await expectText('1 selected');
    await pressBackButton();
    await expectNoText('1 selected');
    await expectText(/^CT Chest/);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('goes back one step of a form, and asks before leaving it', async () => {
    await renderApp(fixtures.tenant.admin, 'organisations/new');
    await fillField('Organisation name', 'Baltic Radiology');
    await pressButton('Continue');
    await screen.findByLabelText('Location name');
    await pressBackButton();
    await screen.findByDisplayValue('Baltic Radiology');
    await pressBackButton();
    await pressButton('Discard');
    await expectText('Urgent waiting');
  });

  test('blocks screenshots with a new key in a recreated activity', async () => {
    await renderApp(null);
    await screen.unmount();
    await renderApp(null);
    expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
  });
}

test("moves to the next field on the keyboard's Next key, with its line selected", async () => {
  await renderApp(fixtures.tenant.staff, 'patients/form');
  await screen.findByDisplayValue('NG-000001');
  await fillField('Notes', 'Pacemaker');
  const labels = screen
    .getAllByDisplayValue(/.*/)
    .map(({ props }) => props['aria-label']);
  const getIndex = ({ props }) => labels.indexOf(props['aria-label']);
  const selections = [];
  // The preset's TextInput lacks these methods of the native element.
  Object.assign(TextInput.prototype, {
    compareDocumentPosition(other) {
      return getIndex(other) > getIndex(this) ? 4 : 2;
    },
    setSelection(...range) {
      selections.push([this.props['aria-label'], ...range]);
    },
  });
  for (const label of ['Date of birth', 'E-mail'])
    await fireEvent(screen.getByLabelText(label), 'submitEditing');
  expect(selections).toEqual([
    ['MRN', 0, 9],
    ['Notes', 9, 9],
  ]);
});
