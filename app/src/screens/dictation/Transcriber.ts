/** Five minutes take 900 kB. */
export const BIT_RATE = 24_000;
const SILENCE_DBFS = -60;

export function computeLevel(dbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

interface RecordingStatus {
  /** False after a phone call or an unplugged microphone has interrupted it. */
  isRecording: boolean;
  durationMs: number;
  /** From 0 for silence to 1 for full scale. */
  level: number;
}

/** Records speech, one recording at a time, and turns it into text. */
export interface Transcriber {
  /** Returns false if access to the microphone is denied. */
  startRecording: () => Promise<boolean>;
  getStatus: () => RecordingStatus;
  stopRecording: () => Promise<Uint8Array>;
  transcribeRecording: (
    audio: Uint8Array,
    options: { tenantId: string | null; signal: AbortSignal },
  ) => Promise<string>;
}
