import type { ViewerWindow } from './ViewerWindow.types.ts';

/** A phone app has one window. */
export const viewerWindow: ViewerWindow = {
  isSecondWindow: () => false,
  canOpen: () => false,
  openWindow: () => false,
  announceCase: () => undefined,
  forwardRequest: () => undefined,
  followCase: () => () => undefined,
};
