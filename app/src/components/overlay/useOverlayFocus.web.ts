import { createFocusTrap } from 'focus-trap';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useSessionStore } from '../../store/sessionStore.ts';

/** Keeps the keyboard focus inside an overlay, restores it afterwards, and dismisses on Escape. */
export function useOverlayFocus(
  containerRef: RefObject<unknown>,
  onDismiss: (() => void) | undefined,
): void {
  // Read during render, before a field with autoFocus takes the focus.
  const [opener] = useState(document.activeElement);
  const dismissOverlay = useEffectEvent(() => onDismiss?.());
  const isLocked = useSessionStore((session) => session.isLocked);
  useEffect(() => {
    if (isLocked) return;
    const container = containerRef.current;
    if (!(container instanceof HTMLElement)) return;
    const focusTrap = createFocusTrap(container, {
      initialFocus: () =>
        !container.contains(document.activeElement) && container,
      fallbackFocus: container,
      setReturnFocus: () =>
        document.activeElement === document.body &&
        opener instanceof HTMLElement &&
        opener,
      delayInitialFocus: false,
      preventScroll: true,
      allowOutsideClick: true,
      escapeDeactivates() {
        dismissOverlay();
        return false;
      },
    }).activate();
    return () => void focusTrap.deactivate();
  }, [containerRef, opener, isLocked]);
}
