import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from '../../constants/theme.ts';

/** Makes the platform's own controls follow the app's preferences. */
export function applyAppearance(theme: Theme, _language: string): void {
  Appearance.setColorScheme(theme.isDark ? 'dark' : 'light');
  void setBackgroundColorAsync(theme.canvas);
}
