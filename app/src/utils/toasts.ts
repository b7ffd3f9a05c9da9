import type { AlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import i18next from 'i18next';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { hasErrorCode, isTransientError } from '../services/api/ApiError.ts';
import { playHaptic } from '../services/platform/haptics.ts';
import { subscribeToScopeChange } from '../store/sessionStore.ts';
import { getErrorMessage } from './errorMessages.ts';

const ACTION_VISIBILITY_MS = 10_000;

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

subscribeToScopeChange(() => Toast.hide());

let visibleAlert: AlertMessage | undefined;

/** A toast that replaces another doesn't call the other's `onHide`. */
function showToast(params: ToastShowParams, alert?: AlertMessage): void {
  visibleAlert = alert;
  Toast.show({ ...params, onHide: () => (visibleAlert = undefined) });
}

export function showSuccessToast(message: string): void {
  playHaptic('success');
  showToast({ type: 'success', text1: message });
}

export function showInfoToast(message: string): void {
  showToast({ type: 'info', text1: message });
}

/** Of the alerts, only an alarm replaces an alarm. */
export function showAlertToast(alert: AlertMessage, onOpen: () => void): void {
  if (visibleAlert?.isAlarm && !alert.isAlarm) return;
  showToast(
    {
      type: alert.isAlarm ? 'error' : 'info',
      text1: alert.title,
      props: {
        action: { label: i18next.t('notifications.open'), onPress: onOpen },
      },
      visibilityTime: ACTION_VISIBILITY_MS,
    },
    alert,
  );
}

export function hideAlertToast(): void {
  if (visibleAlert) Toast.hide();
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  // The sign-in and lock screens answer these two.
  if (hasErrorCode(error, 'unauthenticated', 'session_locked')) return;
  const text1 = getErrorMessage(error);
  showToast(
    onRetry && isTransientError(error)
      ? {
          type: 'error',
          text1,
          props: {
            action: { label: i18next.t('common.retry'), onPress: onRetry },
          },
          visibilityTime: ACTION_VISIBILITY_MS,
        }
      : { type: 'error', text1 },
  );
}
