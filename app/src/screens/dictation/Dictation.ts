import { MAX_RECORDING_MS } from '@sagitta/core/dictation/limits.ts';
import { createStore } from 'zustand/vanilla';
import type { Recorder, Transcriber } from './Transcriber.ts';

const METER_INTERVAL_MS = 100;
const METER_LENGTH = 28;

export interface Recording {
  audio: Uint8Array;
  durationMs: number;
}

interface DictationState {
  phase: 'starting' | 'recording' | 'stopping' | 'transcribing' | 'failed';
  durationMs: number;
  /** The latest input levels, oldest first. */
  levels: number[];
  /** Whether the recording would survive a restart. */
  isStored: boolean;
  error?: unknown;
}

type DictationOutcome =
  'inserted' | 'discarded' | 'denied' | 'microphoneFailed';

interface DictationOptions {
  transcriber: Pick<Transcriber, 'transcribeRecording'>;
  tenantId: string | null;
  /** Resolves false if the text could not be inserted. */
  insertText: (text: string) => Promise<boolean>;
  onRecorded: (recording: Recording) => void;
  onLimit: () => void;
  onEnd: (outcome: DictationOutcome) => void;
}

/** One recording, from the first press until its text is in the report. It outlives the editor. */
export class Dictation {
  readonly store = createStore<DictationState>(() => ({
    phase: 'starting',
    durationMs: 0,
    isStored: false,
    levels: new Array<number>(METER_LENGTH).fill(0),
  }));
  readonly #options: DictationOptions;
  readonly #discardController = new AbortController();
  #meterTimer: ReturnType<typeof setInterval> | undefined;
  #recorder: Recorder | undefined;
  #audio: Uint8Array | undefined;

  constructor(options: DictationOptions) {
    this.#options = options;
  }

  get tenantId(): string | null {
    return this.#options.tenantId;
  }

  get usesMicrophone(): boolean {
    return this.#audio === undefined;
  }

  /** Offers an earlier session's recording for a retry. */
  restoreRecording({ audio, durationMs }: Recording): void {
    this.#audio = audio;
    this.store.setState({ phase: 'failed', durationMs, isStored: true });
  }

  async startRecording(recorder: Recorder): Promise<void> {
    const { onEnd } = this.#options;
    this.#recorder = recorder;
    try {
      if (!(await recorder.startRecording())) return onEnd('denied');
    } catch {
      return onEnd('microphoneFailed');
    }
    this.store.setState({ phase: 'recording' });
    if (this.#discardController.signal.aborted) return this.stopRecording();
    this.#meterTimer = setInterval(
      () => this.#updateMeter(recorder),
      METER_INTERVAL_MS,
    );
  }

  #updateMeter(recorder: Recorder): void {
    const { isRecording, durationMs, level } = recorder.getStatus();
    if (!isRecording) return void this.stopRecording();
    this.store.setState(({ levels }) => ({
      durationMs,
      levels: [...levels.slice(1), level],
    }));
    if (durationMs < MAX_RECORDING_MS) return;
    this.#options.onLimit();
    void this.stopRecording();
  }

  /** Transcribes what has been recorded. Does nothing once the recording has stopped. */
  async stopRecording(): Promise<void> {
    const { onEnd } = this.#options;
    const { phase, durationMs } = this.store.getState();
    if (phase === 'starting') this.#discardController.abort();
    if (phase !== 'recording') return;
    clearInterval(this.#meterTimer);
    this.store.setState({ phase: 'stopping' });
    this.#audio = await this.#recorder?.stopRecording().catch(() => undefined);
    if (this.#discardController.signal.aborted) return onEnd('discarded');
    if (!this.#audio) return onEnd('microphoneFailed');
    this.#options.onRecorded({ audio: this.#audio, durationMs });
    await this.transcribeAudio();
  }

  async fetchTranscript(): Promise<string> {
    const { transcriber, tenantId } = this.#options;
    const { signal } = this.#discardController;
    if (!this.#audio) throw new Error('recording has not stopped');
    return transcriber.transcribeRecording(this.#audio, { tenantId, signal });
  }

  async transcribeAudio(): Promise<void> {
    const { insertText, onEnd } = this.#options;
    const { signal } = this.#discardController;
    if (!this.#audio || this.store.getState().phase === 'transcribing') return;
    this.store.setState({ phase: 'transcribing', error: undefined });
    try {
      const text = await this.fetchTranscript();
      if (signal.aborted) return;
      if (await insertText(text)) return onEnd('inserted');
      this.store.setState({ phase: 'failed' });
    } catch (error) {
      this.store.setState({ phase: 'failed', error });
    }
  }

  discardRecording(): void {
    this.#discardController.abort();
    if (this.usesMicrophone) void this.stopRecording();
    else this.#options.onEnd('discarded');
  }
}
