import { TRANSCRIPTION_TIMEOUT_MS } from '@sagitta/core/dictation/limits.ts';
import { dictationRoutes } from '@sagitta/core/dictation/routes.ts';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';
import { postBytes } from './api/postBytes.ts';

/** The longest recording takes this long at 90 kbit/s. */
const UPLOAD_TIMEOUT_MS = 80_000;

export function useDictationStatusQuery(): ApiQuery<
  typeof dictationRoutes.getDictationStatus
> {
  return useApiQuery(
    dictationRoutes.getDictationStatus,
    {},
    { staleTime: 300_000 },
  );
}

export async function transcribeRecording(
  audio: Uint8Array,
  options: { tenantId: string | null; signal: AbortSignal },
): Promise<string> {
  const { text } = await postBytes(dictationRoutes.transcribeRecording, audio, {
    ...options,
    timeout: UPLOAD_TIMEOUT_MS + TRANSCRIPTION_TIMEOUT_MS,
  });
  return text;
}
