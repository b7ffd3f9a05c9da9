import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  if (Platform.OS !== 'web') void EFFECTS[effect]();
}
