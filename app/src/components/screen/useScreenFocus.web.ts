import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import { findFocusTarget } from '../findFocusTarget.web.ts';

/** Focuses a screen's title when it opens, and the control that it was left by when the user comes back. */
export function useScreenFocus(containerRef: RefObject<unknown>): void {
  const lastFocusedRef = useRef<Element>(null);
  useFocusEffect(
    useCallback(() => {
      const container = containerRef.current;
      if (!(container instanceof HTMLElement)) return;
      const recordFocus = (): void => {
        lastFocusedRef.current = document.activeElement;
      };
      const keepsFocus =
        container.contains(document.activeElement) ||
        document.activeElement?.closest('[role=dialog]');
      if (!keepsFocus)
        findFocusTarget([lastFocusedRef.current], container)?.focus({
          preventScroll: true,
        });
      container.addEventListener('focusin', recordFocus);
      return () => container.removeEventListener('focusin', recordFocus);
    }, [containerRef]),
  );
}
