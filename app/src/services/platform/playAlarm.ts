import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import alarmSound from '../../assets/alarm.wav';

let player: AudioPlayer | undefined;

// By default, iOS mutes the alarm in silent mode, and both systems pause other apps'
// audio for good. Setting the mode at an alarm would end a dictation.
void setAudioModeAsync({
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
});

export async function playAlarm(): Promise<void> {
  // Deactivating the audio session afterwards would end a dictation.
  player ??= createAudioPlayer(alarmSound, { keepAudioSessionActive: true });
  await player.seekTo(0);
  player.play();
}
