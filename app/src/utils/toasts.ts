import i18next from 'i18next';
import Toast from 'react-native-toast-message';
import { hasErrorCode, isTransientError } from '../services/api/ApiError.ts';
import { playHaptic } from '../services/platform/haptics.ts';
import { subscribeToScopeChange } from '../store/sessionStore.ts';
import { getErrorMessage } from './errorMessages.ts';

const ACTION_VISIBILITY_MS = 10_000;

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

subscribeToScopeChange(() => Toast.hide());

export function showSuccessToast(message: string): void {
  playHaptic('success');
  Toast.show({ type: 'success', text1: message });
}

export function showInfoToast(message: string): void {
  Toast.show({ type: 'info', text1: message });
}

let isAlarmVisible = false;

export function showAlarmToast(title: string, onOpen: () => void): void {
  isAlarmVisible = true;
  Toast.show({
    type: 'error',
    text1: title,
    props: {
      action: { label: i18next.t('notifications.open'), onPress: onOpen },
    },
    visibilityTime: ACTION_VISIBILITY_MS,
    onHide: () => (isAlarmVisible = false),
  });
}

export function hideAlarmToast(): void {
  if (isAlarmVisible) Toast.hide();
  isAlarmVisible = false;
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  // The sign-in and lock screens answer these two.
  if (hasErrorCode(error, 'unauthenticated', 'session_locked')) return;
  const text1 = getErrorMessage(error);
  Toast.show(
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
