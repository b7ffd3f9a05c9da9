import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestAppointment, TEST_APPOINTMENT_DATE } = requireDevModule(
  'fixtures/appointments.ts',
);
const { createTestInvoice } = requireDevModule('fixtures/invoices.ts');

const pressText = async (text) =>
  userEvent.press(await screen.findByText(text));
const pressLabel = async (label) =>
  userEvent.press(await screen.findByLabelText(label));

/** Answers the platform's picker, which runs in UTC. */
async function pickTime(fieldLabel, time) {
  const date = new Date(`2000-01-01T${time}:00Z`);
  await pressLabel(fieldLabel);
  await fireEvent(
    await screen.findByTestId('platform-picker'),
    'valueChange',
    {},
    date,
  );
  if (Platform.OS === 'ios') await pressText('Done');
}

test("reschedules from the day view with the platform's time picker", async () => {
  const { tenant } = fixtures;
  await createTestAppointment(tenant, { locationId: tenant.otherLocation.id });
  await renderApp(
    tenant.otherStaff,
    `appointments?date=${TEST_APPOINTMENT_DATE}`,
  );
  await pressLabel(/^11:00.*Ada Lindqvist/);
  await pressText('Reschedule');
  await pickTime(/^Time: 11:00/, '09:15');
  await pressText('Save');
  expect(await screen.findByLabelText(/^0?9:15.*Ada Lindqvist/)).toBeVisible();
});

test('marks an arrival and offers the visit', async () => {
  const { id } = await createTestAppointment(fixtures.tenant);
  await renderApp(fixtures.tenant.staff, `appointments/${id}`);
  await pressText('Mark arrived');
  expect(await screen.findByText('Record the visit')).toBeVisible();
});

test('adds a doctor', async () => {
  await renderApp(fixtures.tenant.admin, 'doctors');
  await pressText('Add doctor');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Dr Owen Hale');
  await pressText('Northgate Imaging');
  await pressText('Save');
  expect(await screen.findByText('Dr Owen Hale')).toBeVisible();
});

test('edits a draft and saves it as paid', async () => {
  await createTestInvoice(fixtures.tenant);
  await renderApp(fixtures.tenant.staff, 'billing');
  await pressText('Ada Lindqvist');
  await pressLabel('Edit invoice');
  await userEvent.paste(await screen.findByLabelText('Tax (%)'), '7,5');
  expect(await screen.findByText(/139\.75/)).toBeVisible();
  await pressText('Paid');
  await pressText('Cash');
  await pressText('Save');
  expect(await screen.findByText(/^This invoice is locked/)).toBeVisible();
});
