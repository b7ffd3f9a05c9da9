import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE = 30;

let previousTouch: NativeTouchEvent | undefined;

/** Call it for every press. Returns whether `event` is the second tap of a double tap. */
export function detectDoubleTap(event?: GestureResponderEvent): boolean {
  const firstTouch = previousTouch;
  // A press by a keyboard or a screen reader has no touch.
  const touch = event?.nativeEvent?.changedTouches?.[0];
  previousTouch = touch;
  if (!touch || !firstTouch) return false;
  const distance = Math.hypot(
    touch.pageX - firstTouch.pageX,
    touch.pageY - firstTouch.pageY,
  );
  return (
    touch.timestamp - firstTouch.timestamp < MAX_INTERVAL_MS &&
    distance < MAX_DISTANCE
  );
}
