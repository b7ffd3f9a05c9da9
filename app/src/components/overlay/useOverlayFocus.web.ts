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
    // TextInput stops its key events before they reach the trap's listener on the document.
    const handleFieldKey = ({
      key,
      isComposing,
      target,
    }: KeyboardEvent): void => {
      const isTextField =
        target instanceof Element &&
        target.matches('input:read-write, textarea');
      if (key === 'Escape' && isTextField && !isComposing) dismissOverlay();
    };
    container.addEventListener('keydown', handleFieldKey);
    return () => {
      container.removeEventListener('keydown', handleFieldKey);
      focusTrap.deactivate();
    };
  }, [containerRef, opener, isLocked]);
}
