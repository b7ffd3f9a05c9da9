import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof IOS_EFFECTS;

/** On Android, the calls above run the vibrator even if the user has turned touch feedback off. */
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  press: Haptics.AndroidHaptics.Virtual_Key,
  selection: Haptics.AndroidHaptics.Clock_Tick,
  // `Confirm` is rejected before Android 11.
  success: Haptics.AndroidHaptics.Long_Press,
};

export function playHaptic(effect: HapticEffect): void {
  if (Platform.OS === 'ios') void IOS_EFFECTS[effect]();
  if (Platform.OS === 'android')
    void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
}
