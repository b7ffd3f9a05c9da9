import { screen, userEvent } from '@testing-library/react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { signTestReport } = requireDevModule('fixtures/reports.ts');
const { uploadTestStudy } = requireDevModule('fixtures/studies.ts');

test("shows a case's series and prior, and claims it", async () => {
  const { tenant } = fixtures;
  const { id: priorId, patientId } = await uploadTestStudy(tenant);
  await signTestReport(tenant.radiologist, priorId);
  const { id } = await uploadTestStudy(tenant, undefined, {
    patientId,
    history: 'Nodule follow-up',
  });
  await renderApp(tenant.radiologist, `cases/${id}`);
  expect(await screen.findByText('Nodule follow-up')).toBeVisible();
  expect(await screen.findAllByRole('button', { name: /Axial/ })).toHaveLength(
    3,
  );

  await userEvent.press(await screen.findByText('Show its report'));
  expect(await screen.findByText(/igned by Amara Okafor/)).toBeVisible();
  await userEvent.press(
    screen.getByRole('button', { name: 'Claim and report' }),
  );
  expect(await screen.findByText('Best match')).toBeVisible();
});
