import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const dismissalListeners = new Set<() => void>();

export function dismissKeyboard(): void {
  Keyboard.dismiss();
  for (const listener of dismissalListeners) listener();
}

/** For a WebView: `Keyboard.dismiss` blurs only a TextInput. Returns a function that ends the subscription. */
export function subscribeToKeyboardDismissal(listener: () => void): () => void {
  dismissalListeners.add(listener);
  return () => void dismissalListeners.delete(listener);
}

/**
 * The keyboard's height within the safe area. Unlike KeyboardAvoidingView, it
 * includes a keyboard that was open before the caller mounted.
 */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
        ({ endCoordinates }) => setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android's height already excludes the navigation bar.
  return Platform.OS === 'ios' ? Math.max(0, height - bottom) : height;
}
