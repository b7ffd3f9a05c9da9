import type { RefObject } from 'react';
import { useBackButton } from '../../services/platform/useBackButton';

/** Gives an overlay the platform's dismiss key: Android's back button. */
export function useOverlayFocus(
  _containerRef: RefObject<unknown>,
  onDismiss: (() => void) | undefined,
): void {
  useBackButton(() => onDismiss?.());
}
