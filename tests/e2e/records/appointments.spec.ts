import {
  createTestAppointment,
  TEST_APPOINTMENT_DATE,
} from '../../../dev/fixtures/appointments.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';

const DAY_PATH = `appointments?date=${TEST_APPOINTMENT_DATE}`;

const getButton = (page, name) => page.getByRole('button', { name });

async function startBooking(page, slotName) {
  await getButton(page, slotName).click();
  await getButton(page, /^Patient:/).click();
  await getButton(page.getByRole('dialog'), 'Ada Lindqvist').click();
}

test('refuses 10:15 for 20 minutes after 10:00 to 10:30, and offers the next free time', async ({
  page,
  tenant,
}) => {
  await createTestAppointment(tenant);
  await openApp(page, tenant.staff, DAY_PATH);
  await startBooking(page, 'Book 11:00 with Dr Priya Raman');
  await page.getByLabel('Time', { exact: true }).fill('10:15');
  await page.getByLabel('Duration').fill('20');
  await getButton(page, 'Book appointment').click();
  await expect(page.getByText('This time overlaps')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Book 10:30 instead').click();
  await expect(
    getButton(page, 'Ada Lindqvist, 10:30–10:50, Booked'),
  ).toBeInViewport();
});

test('focuses the first empty picker, and replaces the time after Enter in the date @desktop', async ({
  page,
  tenant,
}) => {
  await createTestDoctor(tenant);
  await openApp(page, tenant.staff, 'appointments/form');
  await expect(getButton(page, 'Doctor: Dr Priya Raman')).toBeVisible();
  await getButton(page, 'Book appointment').click();
  await expect(getButton(page, /^Patient:/)).toBeFocused();

  const timeField = page.getByLabel('Time', { exact: true });
  await timeField.fill('23:30');
  await page.getByRole('textbox', { name: 'Date' }).press('Enter');
  await page.keyboard.type('0930');
  await expect(timeField).toHaveValue('09:30');
});

test('reschedules across midnight, then leads from the arrival to the visit @desktop', async ({
  page,
  tenant,
}) => {
  await createTestAppointment(tenant);
  await openApp(page, tenant.staff, DAY_PATH);
  await getButton(page, '10:00–10:30').click();
  await getButton(page, 'Reschedule').click();
  const timeField = page.getByLabel('Time', { exact: true });
  for (const [keys, expected] of [
    ['930', '09:30'],
    ['2 pm', '14:00'],
    ['230 PM', '14:30'],
    ['1145p', '23:45'],
  ]) {
    await timeField.clear();
    await timeField.pressSequentially(keys);
    await timeField.blur();
    await expect(timeField).toHaveValue(expected);
  }
  await getButton(page, /^Save$/).click();
  const block = getButton(page, /23:45–0?0:15/);
  await expect(block).toBeInViewport();

  await getButton(page, '16 January 2035').click();
  await expect(getButton(page, /^Book 0?0:15/)).toBeInViewport();
  await block.click();
  await getButton(page, 'Mark arrived').click();
  await getButton(page, 'Record the visit').click();
  await expect(getButton(page, 'Patient: Ada Lindqvist')).toBeVisible();
  await expect(getButton(page, 'Doctor: Dr Priya Raman')).toBeVisible();
});

test(
  "shows a colleague's booking of a cancelled slot, and restores it at a free time",
  { tag: '@phone' },
  async ({ page, tenant }) => {
    const { doctorId } = await createTestAppointment(tenant);
    await openApp(page, tenant.staff, DAY_PATH);
    await getButton(page, '10:00–10:30').click();
    await getButton(page, 'Cancel appointment').click();
    await expect(getButton(page, 'Restore appointment')).toBeVisible();
    await getButton(page, 'Close').click();

    await createTestAppointment(tenant, { doctorId, durationMin: 5 });
    await expect(getButton(page, '10:00–10:05')).toBeVisible();
    await getButton(page, 'Cancelled').click();
    await getButton(page, 'Restore appointment').click();
    await getButton(page, 'Book 10:05 instead').click();
    await expect(page.getByRole('dialog')).toContainText('10:05–10:35Booked');
  },
);

test(
  'moves through the grid with the keyboard',
  { tag: '@desktop' },
  async ({ page, tenant }) => {
    await createTestDoctor(tenant, { name: 'Dr Owen Hale' });
    await createTestAppointment(tenant);
    await openApp(page, tenant.staff, DAY_PATH);
    await getButton(page, '10:00–10:30').focus();
    for (const [key, expectedName] of [
      ['Tab', 'Book 10:30 with Dr Priya Raman'],
      ['ArrowDown', 'Book 11:00 with Dr Priya Raman'],
      ['ArrowLeft', 'Book 11:00 with Dr Owen Hale'],
    ]) {
      await page.keyboard.press(key);
      await expect(getButton(page, expectedName)).toBeFocused();
    }
    await page.keyboard.press('Enter');
    await expect(getButton(page, 'Doctor: Dr Owen Hale')).toBeVisible();
  },
);

for (const timezoneId of [
  'Pacific/Kiritimati',
  'America/Los_Angeles',
  'Asia/Kolkata',
]) {
  test.describe(`in ${timezoneId}`, { tag: '@phone' }, () => {
    test.use({ timezoneId });

    test("books by London's clock on the days when it changes", async ({
      page,
      server,
      tenant,
    }) => {
      const { doctorId } = await createTestAppointment(tenant, {
        start: '2035-10-28T00:00:00Z',
      });
      await openApp(page, tenant.staff, 'appointments?date=2035-10-28');
      await expect(getButton(page, /, 0?1:00 BST–0?1:30 BST/)).toBeVisible();
      await expect(getButton(page, /^Book \d/)).toHaveCount(49);
      await startBooking(page, /^Book 0?1:30 BST/);
      await expect(page.getByLabel('Time', { exact: true })).toHaveValue(
        '01:30',
      );

      const dateInput = page.getByLabel('Date', { exact: true });
      await dateInput.fill('2035-03-25');
      await expect(page.getByText('this time doesn’t exist')).toBeVisible();
      await dateInput.fill('2035-10-28');
      await page.getByRole('radio', { name: 'Second' }).click();
      await getButton(page, 'Book appointment').click();
      await expect(getButton(page, /, 0?1:30 GMT–0?2:00/)).toBeVisible();
      expect(
        await server.ownerDb
          .selectFrom('appointments')
          .select('start')
          .where('doctorId', '=', doctorId)
          .execute(),
      ).toContainEqual({ start: '2035-10-28T01:30:00.000Z' });
    });
  });
}
