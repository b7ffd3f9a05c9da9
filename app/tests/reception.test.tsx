import Clipboard from '@react-native-clipboard/clipboard';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { screen, userEvent } from '@testing-library/react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { ApiClient } = requireDevModule('ApiClient.ts');
const { buildTestStudy } = requireDevModule('dicom/buildTestStudy.ts');
const { createTestCase } = requireDevModule('fixtures/cases.ts');
const { forwardStudy } = requireDevModule('fixtures/reception.ts');

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('creates an API key, and reviews a study that was sent with it', async () => {
  const { server, tenant } = fixtures;
  await renderApp(tenant.admin, `admin/scanners/${tenant.location.id}`);
  await pressButton(/^Create key/);
  await userEvent.paste(await screen.findByLabelText('Name'), 'CT room');
  await pressButton('Create key');
  await pressButton('Copy key');
  const [secret] = Clipboard.setString.mock.lastCall;
  await screen.unmount();

  const order = await createTestCase(tenant, { accessionNumber: 'A100' });
  await forwardStudy(
    { api: new ApiClient(server.url, secret) },
    buildTestStudy({
      patient: { patientId: 'P-1', lastName: 'Lindgren' },
      attributes: { AccessionNumber: 'A100' },
    }),
  );
  await renderApp(tenant.staff, 'worklist');
  await pressButton('1 study needs review');
  await pressButton(/^Ada Lindgren/);
  await userEvent.press(
    await screen.findByRole('radio', { name: /Open order/, checked: false }),
  );
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Add to the order');
  expect(await screen.findByText('Sent by a scanner')).toBeVisible();
  expect(
    await tenant.staff.api.callRoute(caseRoutes.getCase, { params: order }),
  ).toMatchObject({ status: 'unassigned' });
});
