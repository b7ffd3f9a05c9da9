import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  expectText,
  fillField,
  pressButton,
  pressText,
} from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { uploadTestStudy } = requireDevModule('fixtures/studies.ts');
const { flagTestResult, TEST_FINDING } = requireDevModule(
  'fixtures/communication.ts',
);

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

test('records a call to the referrer without typing their name', async () => {
  const { tenant } = fixtures;
  const { id } = await uploadTestStudy(tenant, undefined, {
    referrerName: 'Dr Owen Hale',
  });
  await renderApp(tenant.radiologist, `cases/${id}`);
  await pressButton('Flag critical result');
  await fillField('Finding', TEST_FINDING);
  await pressButton('Referrer');
  await pressButton('Save the call');
  await pressText('Critical result');
  await expectText(/^Dr Owen Hale was told by phone/);
});
