// Synthesizes the alarm: five pulses in the three-plus-two rhythm of medical high-priority alarms.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ALARM_SOUND_FILE } from '@sagitta/core/notifications/alertMessage.ts';
import { PROJECT_DIRECTORY } from './config.ts';

const SAMPLE_RATE_HZ = 16_000;
const DURATION_SECONDS = 1.4;
const PULSE_SECONDS = 0.16;
const RAMP_SECONDS = 0.02;
const HARMONIC_AMPLITUDES = [0.5, 0.25, 0.15, 0.08];
const PULSES = [
  { startSeconds: 0, frequencyHz: 659 },
  { startSeconds: 0.22, frequencyHz: 831 },
  { startSeconds: 0.44, frequencyHz: 988 },
  { startSeconds: 0.92, frequencyHz: 831 },
  { startSeconds: 1.14, frequencyHz: 988 },
];

function computeSample(timeSeconds: number): number {
  const pulse = PULSES.findLast((item) => item.startSeconds <= timeSeconds);
  if (!pulse) return 0;
  const elapsedSeconds = timeSeconds - pulse.startSeconds;
  const edgeSeconds = Math.min(elapsedSeconds, PULSE_SECONDS - elapsedSeconds);
  const gain = Math.max(0, Math.min(1, edgeSeconds / RAMP_SECONDS));
  const phase = 2 * Math.PI * pulse.frequencyHz * elapsedSeconds;
  return HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) =>
      sum + gain * amplitude * Math.sin(phase * (index + 1)),
    0,
  );
}

/** The RIFF header of 16-bit mono PCM. */
function buildWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Chunk size
  header.writeUInt16LE(1, 20); // Format: PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Int16Array.from(
  { length: Math.round(SAMPLE_RATE_HZ * DURATION_SECONDS) },
  (_, index) => computeSample(index / SAMPLE_RATE_HZ) * 0x7fff,
);
await writeFile(
  path.join(PROJECT_DIRECTORY, 'app/src/assets', ALARM_SOUND_FILE),
  [buildWavHeader(samples.byteLength), Buffer.from(samples.buffer)],
);
