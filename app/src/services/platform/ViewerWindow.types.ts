import type { DisplayRequest } from '../../viewer/state/viewerState.ts';

export interface ActiveCase {
  tenantId: string;
  caseId: string;
}

export interface ViewerWindowListener {
  onCaseChange: (activeCase: ActiveCase | null) => void;
  onDisplayRequest: (caseId: string, request: DisplayRequest) => void;
}

/** A second window for the images. Only ids pass between the windows. */
export interface ViewerWindow {
  isSecondWindow: () => boolean;
  canOpen: () => boolean;
  /** Returns false if the browser blocked it. */
  openWindow: () => boolean;
  announceCase: (activeCase: ActiveCase | null) => void;
  forwardRequest: (caseId: string, request: DisplayRequest) => void;
  /** Makes this window the second one, until the returned function is called. */
  followCase: (listener: ViewerWindowListener) => () => void;
}
