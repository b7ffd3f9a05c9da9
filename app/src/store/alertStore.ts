import {
  alertTargetSchema,
  type AlertTarget,
} from '@sagitta/core/notifications/schemas.ts';
import { create } from 'zustand';
import type { AlertPermission } from '../services/platform/SystemNotifications.types.ts';

interface AlertState {
  /** Null until the system has been queried. */
  permission: AlertPermission | null;
  /** The server pushes to this device, so the app raises no local notification. */
  isPushActive: boolean;
  /** A tapped notification, kept through a sign-in, an unlock and a change of tenant. */
  requestedTarget: AlertTarget | null;
}

export const useAlertStore = create<AlertState>()(() => ({
  permission: null,
  isPushActive: false,
  requestedTarget: null,
}));

/** Opens the notification's case as soon as the session allows. Ignores anything but an AlertTarget. */
export function openAlert(target: unknown): void {
  const { data: requestedTarget } = alertTargetSchema.safeParse(target);
  if (requestedTarget) useAlertStore.setState({ requestedTarget });
}

export function clearRequestedTarget(): void {
  useAlertStore.setState({ requestedTarget: null });
}
