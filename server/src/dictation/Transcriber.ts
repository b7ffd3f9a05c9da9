export interface Transcriber {
  /** Returns plain text, which is empty if no speech was recognized. */
  transcribeAudio: (audio: File, signal: AbortSignal) => Promise<string>;
}
