import { createFocusTrap } from 'focus-trap';
import {
  useEffectEvent,
  useLayoutEffect,
  useState,
  type RefObject,
} from 'react';
import { useSessionStore } from '../../store/sessionStore.ts';
import { findFocusTarget } from '../findFocusTarget.web.ts';

const openersByOverlay = new WeakMap<Element, (Element | null)[]>();

/** The focused control, then the controls that opened the overlays which led to it. */
function listOpeners(): (Element | null)[] {
  const overlay = document.activeElement?.closest('[role=dialog]');
  const earlierOpeners = overlay && openersByOverlay.get(overlay);
  return [document.activeElement, ...(earlierOpeners ?? [])];
}

/** Keeps the keyboard focus inside an overlay, restores it afterwards, and dismisses on Escape. */
export function useOverlayFocus(
  containerRef: RefObject<unknown>,
  onDismiss: (() => void) | undefined,
): void {
  // Read during render, before a field with autoFocus takes the focus.
  const [openers] = useState(listOpeners);
  const dismissOverlay = useEffectEvent(() => onDismiss?.());
  const isLocked = useSessionStore((session) => session.isLocked);
  // Released before the next overlay's field takes the focus, whose event the trap would stop.
  useLayoutEffect(() => {
    if (isLocked) return;
    const container = containerRef.current;
    if (!(container instanceof HTMLElement)) return;
    openersByOverlay.set(container, openers);
    const focusTrap = createFocusTrap(container, {
      initialFocus: () =>
        !container.contains(document.activeElement) && container,
      fallbackFocus: container,
      setReturnFocus() {
        const target = findFocusTarget(openers);
        // Otherwise a control has taken the focus since the overlay closed.
        return target && document.activeElement?.contains(target)
          ? target
          : false;
      },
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
  }, [containerRef, openers, isLocked]);
}
