import { TRANSCRIPTION_TIMEOUT_MS } from '@sagitta/core/dictation/limits.ts';
import { z } from 'zod';
import {
  modelTextSchema,
  parseModelReply,
  postToModelServer,
  type ModelServerSettings,
} from '../infrastructure/modelServer.ts';
import type { Transcriber } from './Transcriber.ts';

/** Five minutes of fast speech have about 6,000 characters. */
const replySchema = z.object({ text: modelTextSchema.max(30_000) });

/** whisper.cpp's text for silence, which the editor would take for a field. */
const SILENCE_MARKER = / ?\[BLANK_AUDIO\]/g;

/** For whisper.cpp, speaches and vLLM. */
export class HttpTranscriber implements Transcriber {
  readonly #settings: ModelServerSettings;

  constructor(settings: ModelServerSettings) {
    this.#settings = settings;
  }

  async transcribeAudio(audio: File, signal: AbortSignal): Promise<string> {
    const settings = { timeoutMs: TRANSCRIPTION_TIMEOUT_MS, ...this.#settings };
    const form = new FormData();
    form.set('file', audio);
    form.set('response_format', 'json');
    if (settings.model) form.set('model', settings.model);
    const reply = await postToModelServer(
      settings,
      '/audio/transcriptions',
      form,
      signal,
    );
    return parseModelReply(reply, replySchema)
      .text.replace(SILENCE_MARKER, '')
      .trim();
  }
}
