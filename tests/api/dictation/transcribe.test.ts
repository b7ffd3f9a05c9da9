import { MAX_RECORDING_BYTES } from '@sagitta/core/dictation/limits.ts';
import { dictationRoutes } from '@sagitta/core/dictation/routes.ts';
import { ModelServerError } from '@sagitta/server/infrastructure/modelServer.ts';
import { afterEach, vi } from 'vitest';
import { expect, test } from '../../support/apiTest.ts';
import { TEST_RECORDING } from '../../support/modelServer.ts';

afterEach(() => vi.restoreAllMocks());

const postRecording = (tenant, rawBody = TEST_RECORDING) =>
  tenant.radiologist.api.callRoute(dictationRoutes.transcribeRecording, {
    rawBody,
  });

test('names the file by its content, and refuses other bodies', async ({
  server,
  tenant,
}) => {
  const transcribeAudio = vi.spyOn(
    server.services.transcriber,
    'transcribeAudio',
  );
  expect(await postRecording(tenant)).toEqual({
    text: expect.stringContaining('demo'),
  });
  await postRecording(tenant, Buffer.from('1a45dfa300', 'hex'));
  for (const [body, code] of [
    [Buffer.alloc(0), 'recording_unsupported'],
    [Buffer.from('#EXTM3U'), 'recording_unsupported'],
    [Buffer.alloc(MAX_RECORDING_BYTES + 1, TEST_RECORDING), 'body_too_large'],
  ]) {
    await expect(postRecording(tenant, body)).rejects.toMatchObject({ code });
  }
  expect(transcribeAudio.mock.calls.map(([{ name }]) => name)).toEqual([
    'recording.m4a',
    'recording.webm',
  ]);
});

test('tells a timeout, a failure, silence and a missing transcriber apart', async ({
  server,
  tenant,
}) => {
  vi.spyOn(server.services.transcriber, 'transcribeAudio')
    .mockRejectedValueOnce(new ModelServerError('timeout'))
    .mockRejectedValueOnce(new ModelServerError('status_401'))
    .mockResolvedValueOnce('');
  for (const code of [
    'transcription_timeout',
    'transcription_failed',
    'speech_not_recognized',
  ]) {
    await expect(postRecording(tenant)).rejects.toMatchObject({ code });
  }
  vi.spyOn(server.services, 'transcriber', 'get').mockReturnValue(null);
  await expect(postRecording(tenant)).rejects.toMatchObject({
    code: 'dictation_not_configured',
  });
});
