import type { ViewerWindow } from './ViewerWindow.types.ts';

/** A phone app has one window. */
export const viewerWindow: ViewerWindow = {
  canOpen: () => false,
  openWindow: () => false,
  announceCase: () => undefined,
  forwardRequest: () => undefined,
  followCase: () => () => undefined,
};
