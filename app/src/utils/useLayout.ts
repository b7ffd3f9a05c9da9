import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from '../constants/tokens.ts';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function hasMinimumWidth(width: number): boolean {
  return Dimensions.get('window').width >= width;
}

function useMinimumWidth(width: number): boolean {
  return useSyncExternalStore(subscribeToDimensions, () =>
    hasMinimumWidth(width),
  );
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
