import type { Viewer } from '../../../viewer/Viewer.ts';

export const HAS_SHORTCUTS: boolean = false;

/** The phone app has no key events outside text fields. */
export function useShortcuts(
  _viewer: Viewer,
  _isEnabled: boolean,
  _onHelp: () => void,
): void {}
