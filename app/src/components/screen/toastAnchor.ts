import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';

type AnchorRef = RefObject<ComponentRef<typeof View> | null>;

let activeAnchorRef: AnchorRef | undefined;

/** In window coordinates, as last measured. 0 without an anchor. */
export const useToastAnchorBottom = create<number>()(() => 0);

export function measureToastAnchor(): void {
  const anchor = activeAnchorRef?.current;
  if (!anchor) return useToastAnchorBottom.setState(0);
  anchor.measureInWindow((_x, y, _width, height) =>
    useToastAnchorBottom.setState(y + height),
  );
}

/** Returns a ref for the view that toasts appear below while its screen has the focus. */
export function useToastAnchor(): AnchorRef {
  const anchorRef: AnchorRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      activeAnchorRef = anchorRef;
      measureToastAnchor();
    }, []),
  );
  return anchorRef;
}
