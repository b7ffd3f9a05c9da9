import { MAX_RECORDING_BYTES } from '@sagitta/core/dictation/limits.ts';
import type { dictationRoutes } from '@sagitta/core/dictation/routes.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { RouteCall } from '../infrastructure/http/implementRoute.ts';
import { consumeAttempt } from '../infrastructure/http/rateLimits.ts';
import { readRawBody } from '../infrastructure/http/readRawBody.ts';
import { ModelServerError } from '../infrastructure/modelServer.ts';

const TRANSCRIPTION_LIMIT = {
  name: 'transcriptions',
  maxAttempts: 200,
  windowSeconds: 600,
};

/** Safari records MP4 where other browsers record WebM, so the content decides. */
const CONTAINERS = [
  {
    extension: 'webm',
    type: 'audio/webm',
    offset: 0,
    signature: '\x1a\x45\xdf\xa3',
  },
  { extension: 'm4a', type: 'audio/mp4', offset: 4, signature: 'ftyp' },
  { extension: 'ogg', type: 'audio/ogg', offset: 0, signature: 'OggS' },
  { extension: 'wav', type: 'audio/wav', offset: 8, signature: 'WAVE' },
];

function createAudioFile(bytes: Buffer<ArrayBuffer>): File {
  const container = CONTAINERS.find(
    ({ offset, signature }) =>
      bytes.toString('latin1', offset, offset + signature.length) === signature,
  );
  if (!container)
    throw new ApiError(
      'recording_unsupported',
      'body is not M4A, WebM, Ogg or WAV',
    );
  return new File([bytes], `recording.${container.extension}`, {
    type: container.type,
  });
}

export async function transcribeRecording(
  call: RouteCall<typeof dictationRoutes.transcribeRecording>,
): Promise<{ text: string }> {
  const { transcriber, database, logger } = call.services;
  if (!transcriber)
    throw new ApiError(
      'dictation_not_configured',
      'TRANSCRIBER_URL is not set',
    );
  const controller = new AbortController();
  call.response.once('close', () => controller.abort());
  await consumeAttempt(database, [[TRANSCRIPTION_LIMIT, call.member.userId]]);
  const audio = createAudioFile(await readRawBody(call, MAX_RECORDING_BYTES));

  const text = await transcriber
    .transcribeAudio(audio, controller.signal)
    .catch((error: unknown) => {
      if (!controller.signal.aborted)
        logger.warn({ error }, 'transcription failed');
      throw error instanceof ModelServerError && error.code === 'timeout'
        ? new ApiError(
            'transcription_timeout',
            'transcriber did not answer in time',
          )
        : new ApiError(
            'transcription_failed',
            'transcriber returned no transcript',
          );
    });
  if (!text) throw new ApiError('speech_not_recognized', 'transcript is empty');
  return { text };
}
