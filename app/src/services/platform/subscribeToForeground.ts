import { AppState } from 'react-native';

/** Calls `listener` when the user leaves the app or returns to it. */
export function subscribeToForeground(
  listener: (isInForeground: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    listener(state === 'active');
  });
  return () => subscription.remove();
}
