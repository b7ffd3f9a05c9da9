import { BackHandler } from 'react-native';
import { dismissKeyboard } from './keyboard';

/** Keeps the keyboard and Android's back button from a hidden app, until the returned function is called. */
export function blockAppInput(): () => void {
  dismissKeyboard();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    // The system's default action, which returns to the home screen.
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}
