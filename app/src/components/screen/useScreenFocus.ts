import type { RefObject } from 'react';

/** The native navigators move a screen reader's focus by themselves. */
export function useScreenFocus(_containerRef: RefObject<unknown>): void {}
