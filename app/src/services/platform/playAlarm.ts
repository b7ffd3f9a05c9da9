import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import alarmSound from '../../assets/alarm.wav';
import { setAudioMode } from './setAudioMode.ts';

let player: AudioPlayer | undefined;

// Setting the mode at an alarm would end a dictation.
void setAudioMode('playback');

export async function playAlarm(): Promise<void> {
  // Deactivating the audio session afterwards would end a dictation.
  player ??= createAudioPlayer(alarmSound, { keepAudioSessionActive: true });
  await player.seekTo(0);
  player.play();
}
