import { MINUTE_MS } from '../time/durations.ts';

export const MAX_RECORDING_MS = 5 * MINUTE_MS;
/** Twice the longest recording at 128 kbit/s. */
export const MAX_RECORDING_BYTES = 10 * 1024 * 1024;
/** How long the server waits for the transcriber. */
export const TRANSCRIPTION_TIMEOUT_MS = 90_000;
