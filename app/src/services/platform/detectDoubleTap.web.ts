import type { GestureResponderEvent } from 'react-native';

export function detectDoubleTap(event?: GestureResponderEvent): boolean {
  // `detail` is the browser's count of consecutive clicks at one position.
  return (
    event?.nativeEvent instanceof MouseEvent && event.nativeEvent.detail > 1
  );
}
