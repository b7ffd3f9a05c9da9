import { useEffect, useEffectEvent } from 'react';
import { bindShortcuts } from '../../../viewer/dom/bindShortcuts.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';

export const HAS_SHORTCUTS: boolean = true;

export function useShortcuts(
  viewer: Viewer,
  isEnabled: boolean,
  onHelp: () => void,
): void {
  const showHelp = useEffectEvent(onHelp);
  useEffect(
    () => (isEnabled ? bindShortcuts(viewer, () => showHelp()) : undefined),
    [viewer, isEnabled],
  );
}
