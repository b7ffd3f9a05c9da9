import { BackHandler, Keyboard } from 'react-native';

/** Keeps the keyboard and Android's back button from a hidden app, until the returned function is called. */
export function blockAppInput(): () => void {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener(
    'hardwareBackPress',
    () => true,
  );
  return () => subscription.remove();
}
