import type { Transcriber } from '@sagitta/server/dictation/Transcriber.ts';

export const DEMO_TRANSCRIPT =
  'This is a demo transcript, not what was dictated.';

export class FakeTranscriber implements Transcriber {
  transcribeAudio(): Promise<string> {
    return Promise.resolve(DEMO_TRANSCRIPT);
  }
}
