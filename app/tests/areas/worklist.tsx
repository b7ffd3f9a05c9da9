import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createTestCase, setCaseColumns } =
  requireDevModule('fixtures/cases.ts');
const { signTestReport } = requireDevModule('fixtures/reports.ts');
const { createWaitingCase } = requireDevModule('fixtures/worklist.ts');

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

/** Swipeable gives its gesture no test id, so it is found among the element's ancestors. */
function findPanGesture({ unstable_fiber: fiber }) {
  while (!fiber.memoizedProps?.gesture?.config.onUpdate) fiber = fiber.return;
  return fiber.memoizedProps.gesture.config;
}

test('assigns a case by the action that a swipe reveals', async () => {
  await createWaitingCase(fixtures.server, fixtures.tenant);
  await renderApp(fixtures.tenant.admin, 'worklist');
  const row = await screen.findByText(/^CT Chest/);
  expect(screen.queryByText('Assign')).toBeNull();
  findPanGesture(row).onUpdate({ translationX: -90 });
  // Without a layout, the action has no width and takes no touch. A screen reader sends this event.
  await fireEvent(await screen.findByText('Assign'), 'click', {});
  await userEvent.press(await screen.findByText('Amara Okafor'));
  expect(
    await screen.findByText('Northgate Imaging · Amara Okafor'),
  ).toBeVisible();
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
