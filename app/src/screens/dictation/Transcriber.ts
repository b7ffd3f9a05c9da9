interface RecordingStatus {
  /** False after a phone call or an unplugged microphone has interrupted it. */
  isRecording: boolean;
  durationMs: number;
  /** From 0 for silence to 1 for full scale. */
  level: number;
}

/** Records speech, one recording at a time. */
export interface Recorder {
  /** Returns false if access to the microphone is denied. */
  startRecording: () => Promise<boolean>;
  getStatus: () => RecordingStatus;
  stopRecording: () => Promise<Uint8Array>;
}

/** Records speech and turns it into text. */
export interface Transcriber extends Recorder {
  transcribeRecording: (
    audio: Uint8Array,
    options: { tenantId: string | null; signal: AbortSignal },
  ) => Promise<string>;
}
