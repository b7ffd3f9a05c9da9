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
  void (Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(1)
    : preventScreenCaptureAsync());
}
