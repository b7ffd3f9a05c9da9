import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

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
 * Unlike KeyboardAvoidingView, it includes a keyboard that was open before the
 * caller mounted. On Android, the height excludes the navigation bar.
 */
export function useKeyboardHeight(): number {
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
  return height;
}
