import { Asset } from 'expo-asset';
import alarmSound from '../../assets/alarm.wav';

let audio: HTMLAudioElement | undefined;

/** Rejects if the browser blocks sound, as it may before the first click or key press. */
export function playAlarm(): Promise<void> {
  audio ??= new Audio(Asset.fromModule(alarmSound).uri);
  return audio.play();
}
