import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from '../constants/tokens.ts';
import { browserFontScale } from '../services/platform/browserFontScale';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function getFontScale(): number {
  return Math.max(Dimensions.get('window').fontScale, browserFontScale);
}

/** The user's text size as a multiple of the default, and at least 1. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, getFontScale);
}

/** `width` grows with the text, like a media query in em. */
function hasMinimumWidth(width: number): boolean {
  return Dimensions.get('window').width >= width * getFontScale();
}

function useMinimumWidth(width: number): boolean {
  return useSyncExternalStore(subscribeToDimensions, () =>
    hasMinimumWidth(width),
  );
}

/** The smallest phones, or any phone with large text. Controls go below their text instead of beside it. */
export function useIsNarrow(): boolean {
  return !useMinimumWidth(breakpoints.phone);
}

/** A tablet or anything wider. Cards and fields stand side by side. */
export function useIsTablet(): boolean {
  return useMinimumWidth(breakpoints.tablet);
}

/** Tabs become a side rail, sheets become dialogs and lists become tables. */
export function useIsDesktop(): boolean {
  return useMinimumWidth(breakpoints.desktop);
}

/** A case opens as one workspace, and a list has room for a detail pane. */
export function useIsWorkspace(): boolean {
  return useMinimumWidth(breakpoints.workspace);
}

export function isWorkspaceWidth(): boolean {
  return hasMinimumWidth(breakpoints.workspace);
}
