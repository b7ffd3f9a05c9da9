import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import alarmSound from '../../assets/alarm.wav';

let player: AudioPlayer | undefined;

export async function playAlarm(): Promise<void> {
  // Deactivating the audio session afterwards would end a dictation.
  player ??= createAudioPlayer(alarmSound, { keepAudioSessionActive: true });
  await player.seekTo(0);
  player.play();
}
