import { HttpTranscriber } from '@sagitta/server/dictation/HttpTranscriber.ts';
import { expect, test } from 'vitest';
import {
  createJsonReply,
  FAILED_REPLIES,
  startModelServer,
  TEST_RECORDING,
} from '../../support/modelServer.ts';

const transcribeAudio = (settings) =>
  new HttpTranscriber(settings).transcribeAudio(
    new File([TEST_RECORDING], 'recording.m4a'),
    new AbortController().signal,
  );

test.each(['', '/', '/v1', '/v1/', '/v1/audio/transcriptions'])(
  'posts the recording to a URL that ends in "%s"',
  async (path) => {
    await using modelServer = await startModelServer();
    modelServer.sendReply = createJsonReply({
      text: ' Węzły <5 mm.\n No effusion.\n [BLANK_AUDIO]\n',
    });
    expect(
      await transcribeAudio({
        url: modelServer.url + path,
        model: 'whisper',
        apiKey: 'key',
      }),
    ).toBe('Węzły <5 mm. No effusion.');

    const [{ url, headers, body }] = modelServer.requests;
    expect([url, headers.authorization]).toEqual([
      '/v1/audio/transcriptions',
      'Bearer key',
    ]);
    const form = await new Response(body, { headers }).formData();
    expect([form.get('model'), form.get('file').name]).toEqual([
      'whisper',
      'recording.m4a',
    ]);
    expect(Buffer.from(await form.get('file').bytes())).toEqual(TEST_RECORDING);
  },
);

test.each(FAILED_REPLIES)('rejects %s', async (_title, sendReply, code) => {
  await using modelServer = await startModelServer();
  modelServer.sendReply = sendReply;
  const timeoutMs = code === 'timeout' ? 100 : 20_000;
  await expect(
    transcribeAudio({ url: modelServer.url, timeoutMs }),
  ).rejects.toMatchObject({ code });
});
