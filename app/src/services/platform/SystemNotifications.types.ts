import type { AlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import type {
  PushDestination,
  PushSettings,
} from '@sagitta/core/push/schemas.ts';

/** `default`: the system will still ask the user. */
export type AlertPermission = 'granted' | 'denied' | 'default' | 'unsupported';

export interface SystemNotifications {
  getPermission: () => Promise<AlertPermission>;
  requestPermission: () => Promise<unknown>;
  /** Absent in a browser, where a page can't open them. */
  openSettings?: () => Promise<void>;
  /** Resolves to null if the server has no keys for this platform. */
  subscribeToPush: (settings: PushSettings) => Promise<PushDestination | null>;
  /** Also removes the notifications on display. */
  unsubscribeFromPush: () => Promise<void>;
  showMessage: (message: AlertMessage) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that ends the subscription. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
