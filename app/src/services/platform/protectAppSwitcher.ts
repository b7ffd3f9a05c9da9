import { randomUUID } from 'expo-crypto';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Hides the app's preview natively, because the system may take it before
 * JavaScript runs. Android's FLAG_SECURE blocks screenshots as well.
 */
export function protectAppSwitcher(): void {
  // A recreated activity has a new window, and the library skips a key that it has seen.
  void (Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(1)
    : preventScreenCaptureAsync(randomUUID()));
}
