import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler } from 'react-native';
import { useSessionStore } from '../../store/sessionStore.ts';

/** Gives an overlay the platform's dismiss key: Android's back button. */
export function useOverlayFocus(
  _containerRef: RefObject<unknown>,
  onDismiss: (() => void) | undefined,
): void {
  const dismissOverlay = useEffectEvent(() => onDismiss?.());
  const isLocked = useSessionStore((session) => session.isLocked);
  useEffect(() => {
    if (isLocked) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isLocked]);
}
