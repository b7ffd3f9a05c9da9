import { screen, waitFor } from '@testing-library/react-native';
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder as getRecorder,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { queryClient } from '../../src/services/api/queryClient.ts';
import { getRecordAddress } from '../../src/services/offline/recordKeys.ts';
import {
  cacheStorage,
  draftStorage,
} from '../../src/services/session/encryptedStorage.ts';
import { emitDeviceEvent, pressButton } from '../support/actions.ts';
import {
  fixtures,
  renderApp,
  requireDevModule,
} from '../support/renderApp.tsx';

const { createAssignedCase, saveTestDraft } = requireDevModule(
  'fixtures/reports.ts',
);
const { uploadTestStudy } = requireDevModule('fixtures/studies.ts');
const { TEST_RECORDING } = requireDevModule('../tests/support/modelServer.ts');

async function createRecordingFile() {
  const file = new File(Paths.cache, 'recording.m4a');
  await file.write(new Uint8Array(TEST_RECORDING));
  getRecorder().uri = file.uri;
  return file;
}

async function openEditor() {
  const { server, tenant } = fixtures;
  const { id } = await createAssignedCase(server, tenant);
  await saveTestDraft(tenant.radiologist, id);
  await renderApp(tenant.radiologist, `cases/${id}/report`);
}

test('posts a recording, and after a failure keeps it only encrypted', async () => {
  const transcribeAudio = jest
    .spyOn(fixtures.server.services.transcriber, 'transcribeAudio')
    .mockResolvedValueOnce('');
  const file = await createRecordingFile();
  await openEditor();
  await pressButton('Dictate');
  expect(await screen.findByText('0:07 / 5:00')).toBeVisible();
  await pressButton('Stop dictating');

  expect(await screen.findByText('No speech was recognised.')).toBeVisible();
  expect(transcribeAudio.mock.calls[0][0].size).toBe(TEST_RECORDING.length);
  expect(file.exists).toBe(false);
  expect(await draftStorage.listNames('dictation.')).toHaveLength(1);
  expect(setAudioModeAsync.mock.calls.flat()).toMatchObject([
    { allowsRecording: true, playsInSilentMode: true },
    { allowsRecording: false, playsInSilentMode: true },
  ]);
});

test('leaves the recording mode when the recorder fails to start', async () => {
  getRecorder().prepareToRecordAsync.mockRejectedValueOnce(new Error('busy'));
  await openEditor();
  await pressButton('Dictate');
  await screen.findByText(/^Nothing was recorded/);
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { allowsRecording: false },
  ]);
});

test('stops a recording in the background, and covers the preview on iOS', async () => {
  const file = await createRecordingFile();
  await openEditor();
  await pressButton('Dictate');
  await screen.findByText('0:07 / 5:00');
  await emitDeviceEvent('appStateDidChange', 'background');
  await waitFor(() => expect(file.exists).toBe(false));
  expect(screen.queryAllByText('Radiology, read anywhere')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
  await emitDeviceEvent('appStateDidChange', 'active');
  expect(screen.queryByText('Radiology, read anywhere')).toBeNull();
});

test("offers dictation after Android's one-time grant has expired, and hides it once denied", async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openEditor();
  await pressButton('Dictate');
  await waitFor(() => expect(screen.queryByLabelText('Dictate')).toBeNull());
});

test('shows the AI panel, and again from storage while the server is down', async () => {
  const { server, tenant } = fixtures;
  const { id } = await uploadTestStudy(tenant);
  await renderApp(tenant.radiologist, `cases/${id}`);
  expect(await screen.findByText('Looked at 9 of 12 images')).toBeVisible();
  const recordKeys = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.status === 'success' })
    .flatMap(({ queryKey }) => getRecordAddress(queryKey)?.key ?? []);
  for (const key of recordKeys) {
    await waitFor(async () =>
      expect(await cacheStorage.listNames(key)).not.toEqual([]),
    );
  }

  await server.restartServer(async () => {
    await queryClient.resetQueries();
    expect(await screen.findByText(/You’re offline/)).toBeVisible();
    expect(await screen.findByText(/^Demo finding/)).toBeVisible();
  });
});
