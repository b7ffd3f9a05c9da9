import { setAudioModeAsync } from 'expo-audio';

/**
 * `playback` ends a recording, and on iOS `recording` puts Bluetooth headphones in call quality.
 * By default, iOS would mute an alarm in silent mode, and an alarm would pause other apps' audio.
 */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}
