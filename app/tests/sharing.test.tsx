import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fixtures, renderApp, requireDevModule } from './support/renderApp.tsx';

const { createTestGrant, createTestLink } = requireDevModule(
  'fixtures/sharing.ts',
);
const { uploadTestStudy } = requireDevModule('fixtures/studies.ts');

test('hands only the link to the share sheet and the clipboard', async () => {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const { id } = await uploadTestStudy(fixtures.tenant);
  await renderApp(fixtures.tenant.staff, `cases/${id}/share`);
  await userEvent.press(await screen.findByText('Create link'));
  await userEvent.press(await screen.findByText('Other apps'));
  await userEvent.press(screen.getByText('Copy link'));

  const expectedMessage = expect.stringMatching(
    /^http:\/\/[\d.:]+\/s\/\w{43}$/,
  );
  expect(shareSpy).toHaveBeenCalledWith({ message: expectedMessage });
  expect(Clipboard.setString).toHaveBeenCalledWith(expectedMessage);
});

test('lists active links for an admin', async () => {
  const { tenant } = fixtures;
  await createTestLink(tenant.staff, (await uploadTestStudy(tenant)).id, {
    includeReport: true,
  });
  await renderApp(tenant.admin, 'admin/share-links');
  expect(await screen.findByText('Images and report')).toBeVisible();
});

test('lists the cases that were shared with a member', async () => {
  const { tenant } = fixtures;
  await createTestGrant(
    tenant.radiologist,
    (await uploadTestStudy(tenant)).id,
    tenant.otherStaff,
  );
  await renderApp(tenant.otherStaff, 'shared');
  expect(await screen.findByText(/^Shared by Amara Okafor/)).toBeVisible();
});
