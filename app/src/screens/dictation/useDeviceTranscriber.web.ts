// expo-audio's web recorder collects its audio only after a call of stop(), so it
// loses a recording that the browser ends because the microphone was unplugged.
import { transcribeRecording } from '../../services/dictationService.ts';
import { keepDeviceAwake } from '../../services/platform/keepDeviceAwake.ts';
import { BIT_RATE, computeLevel, type Transcriber } from './Transcriber.ts';

type Capture = Pick<Transcriber, 'getStatus' | 'stopRecording'>;

function measureDbfs(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
}

function startCapture(stream: MediaStream): Capture {
  // The server accepts the default container of each browser.
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BIT_RATE });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  recorder.start();
  const startTime = Date.now();
  const allowSleep = keepDeviceAwake();
  // Without a timeslice, the event fires once, however the recording ends.
  const recording = new Promise<Blob>((resolve) =>
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data)),
  );
  return {
    getStatus: () => ({
      isRecording: recorder.state === 'recording' && stream.active,
      durationMs: Date.now() - startTime,
      level: computeLevel(measureDbfs(analyser)),
    }),
    async stopRecording() {
      recorder.stop();
      releaseMicrophone(stream);
      allowSleep();
      void audioContext.close();
      return new Uint8Array(await (await recording).arrayBuffer());
    },
  };
}

function releaseMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

let capture: Capture;

const transcriber: Transcriber = {
  async startRecording() {
    let stream: MediaStream | undefined;
    try {
      stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      capture = startCapture(stream);
      return true;
    } catch (error) {
      if (stream) releaseMicrophone(stream);
      if (error instanceof DOMException && error.name === 'NotAllowedError')
        return false;
      throw error;
    }
  },
  getStatus: () => capture.getStatus(),
  stopRecording: () => capture.stopRecording(),
  transcribeRecording,
};

export function useDeviceTranscriber(): Transcriber {
  return transcriber;
}
